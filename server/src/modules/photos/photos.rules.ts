export const PHOTO_RULES = { maxBytes: 5 * 1024 * 1024, maxEdgePx: 1600 };

export const PHOTO_SIZES = ['full', 'thumbnail'] as const;

export type PhotoSize = (typeof PHOTO_SIZES)[number];

/** Time to attach an upload to content before the purge job removes it. */
export const UNATTACHED_PHOTO_LIFETIME_HOURS = 24;

export function buildPhotoFileName(photoId: string, size: PhotoSize): string {
  return `${photoId}.${size}.jpg`;
}
