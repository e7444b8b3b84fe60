import type { Locale, PuzzleType } from '../services/api/generated';
import type { Point } from './geo';

/**
 * A checkpoint as typed. It holds the fields of every puzzle type and of the reward, so that
 * switching the type, or the reward off and on, loses nothing.
 */
export interface CheckpointDraft extends Point {
  id: string;
  radiusM: number;
  title: string;
  story: string;
  hint: string;
  puzzleType: PuzzleType;
  prompt: string;
  options: string[];
  correctIndex: number;
  answers: string[];
  /** Accepted answers whose text this phone does not have. The server stores only hashes. */
  hiddenAnswerHashes: string[];
  hasReward: boolean;
  shopName: string;
  offer: string;
  quantity: string;
  validUntil: string;
}

export interface WorldDraft {
  id: string;
  title: string;
  description: string;
  epilogue: string;
  locale: Locale;
  coverPhotoId: string | null;
  coverUrl: string | null;
  checkpoints: CheckpointDraft[];
}
