import type { LocalPhoto } from '../photos/PhotoService';

/** What the player entered, before it is hashed or uploaded. */
export type EnteredAnswer = { optionIndex: number } | { text: string } | { photo: LocalPhoto };

export function isAnswerComplete(answer: EnteredAnswer | null): boolean {
  return answer !== null && !('text' in answer && answer.text.trim() === '');
}
