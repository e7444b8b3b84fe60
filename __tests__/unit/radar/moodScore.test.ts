import { findNearestMood } from '../../../src/services/radar/moodScore';

describe('findNearestMood', () => {
  it.each([
    [-2, 'tense'],
    [-0.6, 'low'],
    [0.5, 'calm'],
    [0.9, 'upbeat'],
    [1.6, 'joyful'],
  ])('names the score %d %s', (moodScore, expectedName) => {
    expect(findNearestMood(moodScore).name).toBe(expectedName);
  });
});
