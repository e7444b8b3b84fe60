import { MOODS, type Mood } from '../../constants/moods';

/** A score halfway between two moods takes the lower one. */
export function findNearestMood(moodScore: number): Mood {
  return MOODS.reduce((nearest, mood) =>
    Math.abs(mood.value - moodScore) < Math.abs(nearest.value - moodScore) ? mood : nearest,
  );
}
