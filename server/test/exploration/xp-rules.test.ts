import { describe, expect, it } from 'vitest';
import { calculateLevel, calculateLevelStartXp } from '../../src/modules/xp/xp.rules.js';

describe('calculateLevel', () => {
  it.for([
    [0, 1],
    [49, 1],
    [50, 2],
    [199, 2],
    [200, 3],
    [799, 4],
    [800, 5],
  ])('gives xp=%i level %i', ([xp, expectedLevel]) => {
    expect(calculateLevel(xp)).toBe(expectedLevel);
  });
});

describe('calculateLevelStartXp', () => {
  it.for([
    [1, 0],
    [2, 50],
    [5, 800],
  ])('starts level %i at xp=%i', ([level, expectedXp]) => {
    expect(calculateLevelStartXp(level)).toBe(expectedXp);
  });
});
