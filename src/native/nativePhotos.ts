import { Camera } from 'expo-camera';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import type { LocalPhoto, PhotoService } from '../services/photos/PhotoService';
import { NativeCameraPreview } from './NativeCameraPreview';

const PHOTO_DIRECTORY_NAME = 'photos';
/** Tried in order until the file is small enough. */
const JPEG_QUALITIES = [0.8, 0.5];

function getFile({ uri, persistedName }: LocalPhoto): File {
  return persistedName
    ? new File(Paths.document, PHOTO_DIRECTORY_NAME, persistedName)
    : new File(uri);
}

async function renderWithinEdge(uri: string, maxEdgePx: number): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(uri);
  // The size is read after decoding, because a picker can report it before EXIF rotation.
  const original = await context.renderAsync();
  const { width, height } = original;
  if (Math.max(width, height) <= maxEdgePx) return original;
  original.release();
  return context
    .resize(width >= height ? { width: maxEdgePx } : { height: maxEdgePx })
    .renderAsync();
}

export const nativePhotos: PhotoService = {
  CameraPreview: NativeCameraPreview,
  async requestCameraAccess() {
    return (await Camera.requestCameraPermissionsAsync()).granted;
  },
  // The system's picker runs outside the app and needs no permission.
  async pickFromGallery() {
    const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
    return assets?.[0]?.uri ?? null;
  },
  async preparePhoto(sourceUri, { maxEdgePx, maxBytes }) {
    const image = await renderWithinEdge(sourceUri, maxEdgePx);
    for (const compress of JPEG_QUALITIES) {
      const { uri, width, height } = await image.saveAsync({ format: SaveFormat.JPEG, compress });
      if (new File(uri).size <= maxBytes) return { uri, width, height };
    }
    throw new Error(`The JPEG exceeds maxBytes=${maxBytes} at every quality`);
  },
  async persistPhoto(photo) {
    if (photo.persistedName) return photo;
    const directory = new Directory(Paths.document, PHOTO_DIRECTORY_NAME);
    directory.create({ idempotent: true });
    const source = getFile(photo);
    const destination = new File(directory, source.name);
    await source.copy(destination, { overwrite: true });
    return { ...photo, uri: destination.uri, persistedName: source.name };
  },
  getUri: (photo) => getFile(photo).uri,

  deletePhoto(photo) {
    const file = getFile(photo);
    if (file.exists) file.delete();
    return Promise.resolve();
  },
  createUploadPart(photo) {
    return Promise.resolve({ uri: getFile(photo).uri, name: 'photo.jpg', type: 'image/jpeg' });
  },
};
