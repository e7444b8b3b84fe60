import { toSearchQuery } from '../../../src/services/search/searchQuery';

describe('toSearchQuery', () => {
  it('returns an empty query for whitespace', () => {
    expect(toSearchQuery('   ', 100)).toBe('');
  });

  it('keeps the diacritics of the last character when it truncates NFD text', () => {
    expect(toSearchQuery('Chợ Lớn'.normalize('NFD'), 3)).toBe('Chợ');
  });
});
