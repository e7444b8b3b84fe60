import { readdir } from 'node:fs/promises';
import { range } from 'es-toolkit';
import sharp from 'sharp';
import { describe, expect, vi } from 'vitest';
import { photos } from '../../src/db/schema/users.js';
import { countStatuses, createImage, postPhoto } from '../support/account-helpers.js';
import { it } from '../support/test-server.js';

/** Uploads `content` and returns the metadata of the served photo. */
async function readServedMetadata(server, content, query = {}) {
  const user = await server.createUser();
  const { body } = await postPhoto(user, content).expect(201);
  return sharp((await user.api.get(`/photos/${body.id}`).query(query)).body).metadata();
}

/** Lets the first of the two files through, as a disk that fills up during an upload does. */
function fillPhotoDirectory({ photoStore }) {
  const { write } = photoStore;
  vi.spyOn(photoStore, 'write')
    .mockImplementationOnce(write)
    .mockRejectedValue(Object.assign(new Error('No space left on device'), { code: 'ENOSPC' }));
}

describe('POST /photos', () => {
  it('returns the id and the URL', async ({ server }) => {
    const { body } = await postPhoto(
      await server.createUser(),
      await createImage().png().toBuffer(),
    );

    expect(body.url).toBe(`https://quanh.test/photos/${body.id}`);
  });

  it('removes GPS tags', async ({ server }) => {
    const gpsTags = { GPSLatitudeRef: 'N', GPSLatitude: '10/1 46/1 21/1' };
    const content = await createImage().withExif({ IFD3: gpsTags }).jpeg().toBuffer();

    expect(await readServedMetadata(server, content)).not.toHaveProperty('exif');
  });

  it('turns 4000×3000 with orientation 6 into an upright 1200×1600', async ({ server }) => {
    const content = await createImage(4000, 3000)
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();

    expect(await readServedMetadata(server, content)).toMatchObject({ width: 1200, height: 1600 });
  });

  it('makes a 480 px thumbnail', async ({ server }) => {
    const content = await createImage(800, 600).jpeg().toBuffer();

    const metadata = await readServedMetadata(server, content, { size: 'thumbnail' });

    expect(metadata).toMatchObject({ format: 'jpeg', width: 480, height: 360 });
  });

  it.for([
    ['text', () => Buffer.from('not a photo')],
    ['an empty file', () => Buffer.alloc(0)],
    ['SVG', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
    ['HEIC', () => Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic')],
    ['half a JPEG', async () => (await createImage(800, 600).jpeg().toBuffer()).subarray(0, 1500)],
  ])('returns 415 for %s named a.jpg', async ([, createContent], { server }) => {
    const response = await postPhoto(await server.createUser(), await createContent());

    expect(response.status).toBe(415);
  });

  it('returns 415 for a JSON body', async ({ server }) => {
    const user = await server.createUser();

    expect((await user.api.post('/photos').send({ photo: 'a.jpg' })).status).toBe(415);
  });

  it('returns 400 for a file in another field', async ({ server }) => {
    const user = await server.createUser();

    const response = await user.api.post('/photos').attach('image', Buffer.from('a'), 'a.jpg');

    expect(response.status).toBe(400);
  });

  it.for([
    [5_242_880, 201],
    [5_242_881, 413],
  ])('answers a file of %i bytes with %i', async ([byteCount, expectedStatus], { server }) => {
    const content = Buffer.concat([await createImage().jpeg().toBuffer()], byteCount);

    expect((await postPhoto(await server.createUser(), content)).status).toBe(expectedStatus);
  });

  it('returns 413 for a small file with over 25 million pixels', async ({ server }) => {
    const content = await createImage(5001, 5000).jpeg().toBuffer();

    const { body } = await postPhoto(await server.createUser(), content);

    expect(body).toMatchObject({ status: 413, detail: expect.stringContaining('pixelCount') });
  });

  it('accepts 60 uploads an hour', async ({ server }) => {
    const user = await server.createUser();
    const content = await createImage().jpeg().toBuffer();

    const responses = await Promise.all(range(61).map(() => postPhoto(user, content)));

    expect(countStatuses(responses)).toEqual({ 201: 60, 429: 1 });
  });

  it('returns 503 and leaves no row or file when the directory is full', async ({ server }) => {
    fillPhotoDirectory(server);

    await postPhoto(await server.createUser(), await createImage().jpeg().toBuffer()).expect(503);

    expect(await readdir(server.settings.PHOTO_DIRECTORY)).toEqual([]);
    expect(await server.database.$count(photos)).toBe(0);
  });
});
