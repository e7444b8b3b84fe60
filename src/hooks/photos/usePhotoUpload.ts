import { useRef, useState } from 'react';
import { useRuntime } from '../../contexts/RuntimeContext';
import type { Photo } from '../../services/api/generated';
import type { LocalPhoto } from '../../services/photos/PhotoService';
import { uploadPhoto } from '../../services/photos/uploadPhoto';

interface PhotoUpload {
  /** Call it inside a `mutationFn`, which retries and shows errors. A retry does not upload twice. */
  upload: (photo: LocalPhoto) => Promise<Photo>;
  /** From 0 to 1 during an upload, else null. */
  progress: number | null;
}

export function usePhotoUpload(): PhotoUpload {
  const { client, services } = useRuntime();
  const [progress, setProgress] = useState<number | null>(null);
  const uploadedPhotos = useRef(new WeakMap<LocalPhoto, Photo>());

  async function upload(photo: LocalPhoto): Promise<Photo> {
    const earlierUpload = uploadedPhotos.current.get(photo);
    if (earlierUpload) return earlierUpload;
    setProgress(0);
    try {
      const { photos } = services;
      const uploadedPhoto = await uploadPhoto({ client, photos, photo, onProgress: setProgress });
      uploadedPhotos.current.set(photo, uploadedPhoto);
      return uploadedPhoto;
    } finally {
      setProgress(null);
    }
  }

  return { upload, progress };
}
