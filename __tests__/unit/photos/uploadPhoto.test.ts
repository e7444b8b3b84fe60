import '../../support/installNativeFormData';
import { uploadPhoto } from '../../../src/services/photos/uploadPhoto';
import { createTestRuntime } from '../../support/renderWithApp';

const PART = { uri: 'file:///cache/a.jpg', name: 'photo.jpg', type: 'image/jpeg' };

/** Uploads a photo and returns the request as the HTTP adapter received it. */
async function captureUploadRequest(onProgress = undefined) {
  const httpAdapter = jest.fn(async (config) => ({ status: 201, headers: {}, config, data: {} }));
  const { client } = createTestRuntime({ httpAdapter });
  const photos = { createUploadPart: async () => PART };
  await uploadPhoto({ client, photos, photo: { uri: PART.uri }, onProgress });
  return httpAdapter.mock.calls[0][0];
}

describe('uploadPhoto', () => {
  it('sends the file reference as the part "photo"', async () => {
    const { data } = await captureUploadRequest();

    expect(data.getParts()).toMatchObject([{ ...PART, fieldName: 'photo' }]);
  });

  it('declares a multipart body', async () => {
    const { headers } = await captureUploadRequest();

    expect(headers['Content-Type']).toBe('multipart/form-data');
  });

  it('allows the upload 60 s', async () => {
    expect((await captureUploadRequest()).timeout).toBe(60_000);
  });

  it('reports the progress', async () => {
    const onProgress = jest.fn();
    const request = await captureUploadRequest(onProgress);

    request.onUploadProgress({ progress: 0.4 });

    expect(onProgress).toHaveBeenCalledWith(0.4);
  });
});
