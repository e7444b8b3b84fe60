import { deletePin, getPin, updatePin } from '../api/generated';
import type { Client } from '../api/generated/client';
import type { LocalPhoto, PhotoService } from '../photos/PhotoService';
import { uploadPhoto } from '../photos/uploadPhoto';

/** A stored request that outlives its draft. */
export type PinFollowUp =
  /** The pin was posted without its photo. */
  | { type: 'attachPhoto'; pinId: string; photo: LocalPhoto }
  /** The draft was discarded, and an attempt whose response was lost may have posted it. */
  | { type: 'deletePin'; pinId: string; photo: null };

interface FollowUpOptions {
  client: Client;
  photos: Pick<PhotoService, 'createUploadPart'>;
  signal: AbortSignal;
}

export async function sendFollowUp(
  followUp: PinFollowUp,
  { client, photos, signal }: FollowUpOptions,
): Promise<void> {
  const request = { client, signal, path: { id: followUp.pinId } };
  if (followUp.type === 'deletePin') {
    await deletePin(request);
    return;
  }
  // An earlier attempt, or the author in Edit Pin, may have attached a photo since.
  if ((await getPin(request)).data.photoId !== null) return;
  const { id: photoId } = await uploadPhoto({ client, photos, signal, photo: followUp.photo });
  await updatePin({ ...request, body: { photoId } });
}
