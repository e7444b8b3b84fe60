import { uploadPhoto as postPhoto, type Photo } from '../api/generated';
import type { Client } from '../api/generated/client';
import type { LocalPhoto, PhotoService } from './PhotoService';

/** A few hundred kilobytes on one bar of signal take longer than the usual request timeout. */
const UPLOAD_TIMEOUT_MS = 60_000;

interface UploadOptions {
  client: Client;
  photos: Pick<PhotoService, 'createUploadPart'>;
  photo: LocalPhoto;
  timeoutMs?: number;
  signal?: AbortSignal;
  /** Receives values from 0 to 1. */
  onProgress?: (progress: number) => void;
}

export async function uploadPhoto({
  client,
  photos,
  photo,
  timeoutMs = UPLOAD_TIMEOUT_MS,
  signal,
  onProgress,
}: UploadOptions): Promise<Photo> {
  // The OpenAPI types know only the standard `FormData`.
  const part = (await photos.createUploadPart(photo)) as Blob;
  const { data } = await postPhoto({
    client,
    body: { photo: part },
    // The generated serializer would turn a phone's file reference into JSON text.
    bodySerializer: () => {
      const formData = new FormData();
      formData.append('photo', part);
      return formData;
    },
    // Android refuses a multipart body under axios's default type. The platform adds the boundary.
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: timeoutMs,
    signal,
    onUploadProgress: ({ progress }) => onProgress?.(Math.min(1, progress ?? 0)),
  });
  return data;
}
