import { Camera } from 'expo-camera';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { nativePhotos } from '../../../src/native/nativePhotos';

/** File sizes by URI. */
const mockFiles = new Map();

jest.mock('expo-camera', () => ({ Camera: { requestCameraPermissionsAsync: jest.fn() } }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-file-system', () => {
  const createEntry = (...segments) => {
    const uri = segments.map((segment) => segment.uri ?? segment).join('/');
    return {
      uri,
      name: uri.split('/').at(-1),
      exists: mockFiles.has(uri),
      size: mockFiles.get(uri),
      create: jest.fn(),
      copy: async (destination) => mockFiles.set(destination.uri, mockFiles.get(uri)),
      delete: () => mockFiles.delete(uri),
    };
  };
  return {
    Paths: { document: 'file:///documents' },
    File: jest.fn(createEntry),
    Directory: jest.fn(createEntry),
  };
});

const LIMITS = { maxEdgePx: 1600, maxBytes: 5_000_000 };
const CACHED_PHOTO = { uri: 'file:///cache/a.jpg', width: 1600, height: 1200 };

/** Makes the next picture decode to `size`, and encode to `quality * fullQualityBytes` bytes. */
function mockPicture(size, fullQualityBytes = 1_000_000) {
  let { width, height } = size;
  const saveAsync = async ({ format, compress }) => {
    const uri = `file:///cache/${compress}.${format}`;
    mockFiles.set(uri, fullQualityBytes * compress);
    return { uri, width, height };
  };
  const context = {
    resize(target) {
      const ratio = target.width ? target.width / width : target.height / height;
      [width, height] = [width * ratio, height * ratio];
      return context;
    },
    renderAsync: async () => ({ width, height, saveAsync, release: jest.fn() }),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
}

beforeEach(() => mockFiles.clear());

describe('preparePhoto', () => {
  it.each([
    [
      { width: 4000, height: 3000 },
      { width: 1600, height: 1200 },
    ],
    [
      { width: 3000, height: 4000 },
      { width: 1200, height: 1600 },
    ],
    [
      { width: 800, height: 600 },
      { width: 800, height: 600 },
    ],
  ])('turns a picture of %j into %j', async (size, expectedSize) => {
    mockPicture(size);

    expect(await nativePhotos.preparePhoto('file:///a.jpg', LIMITS)).toMatchObject(expectedSize);
  });

  it('converts a HEIC picture that needs no resizing to JPEG', async () => {
    mockPicture({ width: 800, height: 600 });

    const { uri } = await nativePhotos.preparePhoto('file:///a.heic', LIMITS);

    expect(uri).toBe('file:///cache/0.8.jpeg');
  });

  it('lowers the quality of a file over maxBytes', async () => {
    mockPicture({ width: 1600, height: 1600 }, 8_000_000);

    const { uri } = await nativePhotos.preparePhoto('file:///a.jpg', LIMITS);

    expect(uri).toBe('file:///cache/0.5.jpeg');
  });

  it('rejects a picture that exceeds maxBytes at every quality', async () => {
    mockPicture({ width: 1600, height: 1600 }, 20_000_000);

    await expect(nativePhotos.preparePhoto('file:///a.jpg', LIMITS)).rejects.toThrow(
      'maxBytes=5000000',
    );
  });
});

describe('draft files', () => {
  it('copies a persisted photo to the document directory', async () => {
    mockFiles.set(CACHED_PHOTO.uri, 100);

    const { uri } = await nativePhotos.persistPhoto(CACHED_PHOTO);

    expect([uri, mockFiles.get(uri)]).toEqual(['file:///documents/photos/a.jpg', 100]);
  });

  it('uploads a persisted photo from the current document directory', async () => {
    const photo = { uri: 'file:///old-container/photos/a.jpg', persistedName: 'a.jpg' };

    expect(await nativePhotos.createUploadPart(photo)).toEqual({
      uri: 'file:///documents/photos/a.jpg',
      name: 'photo.jpg',
      type: 'image/jpeg',
    });
  });

  it('locates a persisted photo in the current document directory', () => {
    const photo = { uri: 'file:///old-container/photos/a.jpg', persistedName: 'a.jpg' };

    expect(nativePhotos.getUri(photo)).toBe('file:///documents/photos/a.jpg');
  });

  it('deletes the file of a photo', async () => {
    mockFiles.set(CACHED_PHOTO.uri, 100);

    await nativePhotos.deletePhoto(CACHED_PHOTO);

    expect(mockFiles.size).toBe(0);
  });
});

describe('sources', () => {
  it('returns null when the gallery is cancelled', async () => {
    launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await nativePhotos.pickFromGallery()).toBeNull();
  });

  it('reports a denied camera permission', async () => {
    Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await nativePhotos.requestCameraAccess()).toBe(false);
  });
});
