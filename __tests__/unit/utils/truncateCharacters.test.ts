import { truncateCharacters } from '../../../src/utils/text';

describe('truncateCharacters', () => {
  it('returns an empty string for whitespace', () => {
    expect(truncateCharacters('   ', 100)).toBe('');
  });

  it('keeps the diacritics of the last character when it truncates NFD text', () => {
    expect(truncateCharacters('Chợ Lớn'.normalize('NFD'), 3)).toBe('Chợ');
  });
});
