import { HttpStatusCode } from 'axios';
import { createPin, updatePin, type DevicePosition, type Pin } from '../api/generated';
import type { Client } from '../api/generated/client';
import type { PinDraft } from './pinDraft';

interface PublishOptions {
  client: Client;
  devicePosition: DevicePosition;
  signal: AbortSignal;
}

/**
 * The server applies the 2 km rule to `devicePosition`. The app does not check first, because a
 * replay of a committed pin must succeed wherever the device is by now.
 */
export async function publishDraft(
  draft: PinDraft,
  { client, devicePosition, signal }: PublishOptions,
): Promise<Pin> {
  const { id, category, title, body, point, eventAt, photoId, communityId, floodDepth } = draft;
  const fields = {
    category,
    title,
    body,
    ...point,
    eventAt,
    photoId,
    communityId,
    floodDepth: floodDepth ?? undefined,
    devicePosition,
  };
  const response = await createPin({
    client,
    signal,
    body: { ...fields, id },
  });
  // A replay returns the pin as the first request stored it, without the later edits.
  const isReplay = response.status === Number(HttpStatusCode.Ok);
  if (!isReplay || !draft.isEdited || response.data.status !== 'active') return response.data;
  return (await updatePin({ client, signal, path: { id }, body: fields })).data;
}
