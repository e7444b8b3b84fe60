export const nativePhotos = {};
