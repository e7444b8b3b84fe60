import type { Settings } from '../../settings.js';

export interface PhotoUrls {
  photoUrl: string | null;
  thumbnailUrl: string | null;
}

export function buildPhotoUrls({ PUBLIC_URL }: Settings, photoId: string | null): PhotoUrls {
  if (!photoId) return { photoUrl: null, thumbnailUrl: null };
  const photoUrl = `${PUBLIC_URL}/photos/${photoId}`;
  return { photoUrl, thumbnailUrl: `${photoUrl}?size=thumbnail` };
}
