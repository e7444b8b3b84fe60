export const browserPhotos = {};
