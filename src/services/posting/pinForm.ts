import type { Point } from '../../models/geo';
import type { FloodDepth, Pin, PinCategory } from '../api/generated';
import type { PinDraft } from '../drafts/pinDraft';
import type { LocalPhoto } from '../photos/PhotoService';

export interface PinFormValues {
  category: PinCategory | null;
  title: string;
  body: string;
  /** Null stands for the device's position. */
  point: Point | null;
  eventAt: string | null;
  communityId: string | null;
  floodDepth: FloodDepth | null;
  photo: LocalPhoto | null;
  /** The photo that a posted pin already has. */
  photoUrl: string | null;
}

/** The values of a form that is ready to send. */
export type PinContent = PinFormValues & { category: PinCategory; point: Point };

export const EMPTY_PIN_FORM: PinFormValues = {
  category: null,
  title: '',
  body: '',
  point: null,
  eventAt: null,
  communityId: null,
  floodDepth: null,
  photo: null,
  photoUrl: null,
};

export function convertDraftToForm(draft: PinDraft): PinFormValues {
  const { category, title, body, point, eventAt, communityId, floodDepth, photo } = draft;
  return { category, title, body, point, eventAt, communityId, floodDepth, photo, photoUrl: null };
}

export function convertPinToForm({
  category,
  title,
  body,
  lat,
  lng,
  eventAt,
  photoUrl,
}: Pin): PinFormValues {
  return { ...EMPTY_PIN_FORM, category, title, body, point: { lat, lng }, eventAt, photoUrl };
}

/** The title field is multiline so that it wraps, and therefore accepts pasted line breaks. */
export function normalizeTitle(title: string): string {
  return title.trim().replace(/\s+/g, ' ');
}

/** `previousDraft` is the stored version of the same draft, if there is one. */
export function buildDraft(
  content: PinContent,
  { id, savedAt, previousDraft }: { id: string; savedAt: number; previousDraft?: PinDraft },
): PinDraft {
  const { category, title, body, point, eventAt, communityId, floodDepth, photo } = content;
  const isSamePhoto = previousDraft !== undefined && previousDraft.photo?.uri === photo?.uri;
  return {
    id,
    category,
    title: normalizeTitle(title),
    body: body.trim(),
    point,
    eventAt,
    communityId,
    floodDepth: category === 'flooding' ? floodDepth : null,
    photo,
    photoId: isSamePhoto ? previousDraft.photoId : null,
    savedAt,
    isEdited: previousDraft !== undefined,
    refusal: null,
  };
}
