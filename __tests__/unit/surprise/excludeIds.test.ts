import { buildNextExcludeIds } from '../../../src/services/surprise/excludeIds';

function createSuggestion({ isRepeat = false } = {}) {
  return { place: { id: 'c' }, isRepeat };
}

describe('buildNextExcludeIds', () => {
  it('appends the suggested place', () => {
    expect(buildNextExcludeIds(['a', 'b'], createSuggestion(), 100)).toEqual(['a', 'b', 'c']);
  });

  it('drops the oldest id beyond maxCount', () => {
    expect(buildNextExcludeIds(['a', 'b'], createSuggestion(), 2)).toEqual(['b', 'c']);
  });

  it('restarts the list after a repeat', () => {
    expect(buildNextExcludeIds(['c', 'a'], createSuggestion({ isRepeat: true }), 100)).toEqual([
      'c',
    ]);
  });
});
