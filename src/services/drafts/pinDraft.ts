import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import type { Point } from '../../models/geo';
import type { Refusal } from '../api/errors';
import type { AppConfig, FloodDepth, PinCategory } from '../api/generated';
import type { LocalPhoto } from '../photos/PhotoService';

export const MAX_DRAFT_COUNT = 20;
const MAX_HAZARD_AGE_MS = minutesToMilliseconds(30);

/** A pin that the server has not acknowledged yet. */
export interface PinDraft {
  /** The pin's id too, so that a repeated request creates one pin. */
  id: string;
  category: PinCategory;
  title: string;
  body: string;
  point: Point;
  eventAt: string | null;
  communityId: string | null;
  floodDepth: FloodDepth | null;
  photo: LocalPhoto | null;
  /** The id of `photo` once it is uploaded, so that a retry does not upload it again. */
  photoId: string | null;
  /** When the user last stated that the content is true, in epoch milliseconds. */
  savedAt: number;
  /** The content changed after an attempt that the server may have committed. */
  isEdited: boolean;
  refusal: Refusal | null;
}

/** Only a `pending` draft is sent without an answer from the user. */
export type DraftStatus = 'pending' | 'stale' | 'refused';

export function getDraftStatus(draft: PinDraft, config: AppConfig, now: number): DraftStatus {
  if (draft.refusal) return 'refused';
  const maxAgeMs = config.hazardCategories.includes(draft.category)
    ? MAX_HAZARD_AGE_MS
    : config.pinBaseSpanMs[draft.category];
  return now - draft.savedAt > maxAgeMs ? 'stale' : 'pending';
}
