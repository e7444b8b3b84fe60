import { readdir } from 'node:fs/promises';
import { hoursToMilliseconds } from 'date-fns';
import { describe, expect } from 'vitest';
import { purgePhotos } from '../../src/modules/photos/photo-files.service.js';
import { PHOTO_REFERENCES } from '../../src/modules/photos/photo-references.repository.js';
import { uploadTestPhoto } from '../support/account-helpers.js';
import { insertMemoryRow, insertUnlockRow, insertWorldRow } from '../support/content-rows.js';
import { formatColumnName, selectReferences } from '../support/foreign-keys.js';
import { insertTestPin } from '../support/pin-factory.js';
import { it } from '../support/test-server.js';

const PUBLIC = { guest: 200, otherUser: 200, moderator: 200, uploader: 200 };
const RESTRICTED = { guest: 404, otherUser: 404, moderator: 200, uploader: 200 };
const PRIVATE = { guest: 404, otherUser: 404, moderator: 404, uploader: 200 };

const ATTACHMENTS = [
  ['a live pin', PUBLIC, (server, photoId) => insertTestPin(server, { photoId })],
  [
    'an expired pin',
    PUBLIC,
    (server, photoId) => insertTestPin(server, { photoId, status: 'expired' }),
  ],
  [
    'a hidden pin',
    RESTRICTED,
    (server, photoId) => insertTestPin(server, { photoId, status: 'hidden' }),
  ],
  ['a memory', PUBLIC, (server, photoId) => insertMemoryRow(server, { photoId })],
  [
    'a hidden memory',
    RESTRICTED,
    (server, photoId) => insertMemoryRow(server, { photoId, status: 'hidden' }),
  ],
  [
    'a memory of a hidden place',
    RESTRICTED,
    (server, photoId) => insertMemoryRow(server, { photoId }, { status: 'hidden' }),
  ],
  ['a published World', PUBLIC, (server, coverPhotoId) => insertWorldRow(server, { coverPhotoId })],
  [
    'a draft World',
    RESTRICTED,
    (server, coverPhotoId) => insertWorldRow(server, { coverPhotoId, status: 'draft' }),
  ],
  [
    'a hidden World',
    RESTRICTED,
    (server, coverPhotoId) => insertWorldRow(server, { coverPhotoId, status: 'hidden' }),
  ],
  [
    'a puzzle answer',
    PRIVATE,
    (server, photoId, userId) => insertUnlockRow(server, { photoId, userId }),
  ],
];

async function getStatusesByViewer(server, uploader, photoId) {
  const getStatus = async (client) => (await client.get(`/photos/${photoId}`)).status;
  return {
    guest: await getStatus(server.guest),
    otherUser: await getStatus((await server.createUser()).api),
    moderator: await getStatus((await server.createUser({ role: 'moderator' })).api),
    uploader: await getStatus(uploader.api),
  };
}

async function countFilesAfterPurge(server, elapsedHours) {
  server.clock.advance(hoursToMilliseconds(elapsedHours));
  await purgePhotos(server.context);
  return (await readdir(server.settings.PHOTO_DIRECTORY)).length;
}

it('lists every column that refers to photos in PHOTO_REFERENCES', async ({ server }) => {
  const listedNames = PHOTO_REFERENCES.map(({ column }) => formatColumnName(column));

  const references = await selectReferences(server, 'photos');

  expect(listedNames.sort()).toEqual(Object.keys(references).sort());
});

describe.for(ATTACHMENTS)('the photo of %s', ([, expectedStatuses, attachPhoto]) => {
  it('is served to those who may see it', async ({ server }) => {
    const uploader = await server.createUser();
    const photoId = await uploadTestPhoto(uploader);
    await attachPhoto(server, photoId, uploader.id);

    expect(await getStatusesByViewer(server, uploader, photoId)).toEqual(expectedStatuses);
  });

  it('survives the purge job', async ({ server }) => {
    const uploader = await server.createUser();
    await attachPhoto(server, await uploadTestPhoto(uploader), uploader.id);

    expect(await countFilesAfterPurge(server, 24)).toBe(2);
  });
});

describe('an unattached photo', () => {
  it('is served to its uploader alone', async ({ server }) => {
    const uploader = await server.createUser();
    const photoId = await uploadTestPhoto(uploader);

    expect(await getStatusesByViewer(server, uploader, photoId)).toEqual(PRIVATE);
  });

  it.for([
    [23, 2],
    [24, 0],
  ])('after %i hours has %i files left', async ([elapsedHours, expectedCount], { server }) => {
    await uploadTestPhoto(await server.createUser());

    expect(await countFilesAfterPurge(server, elapsedHours)).toBe(expectedCount);
  });
});

it('answers the revalidation of a cached photo with 404 after its pin is deleted', async ({
  server,
}) => {
  const author = await server.createUser();
  const photoId = await uploadTestPhoto(author);
  const pin = await insertTestPin(server, { photoId, authorId: author.id });
  const { headers } = await server.guest.get(`/photos/${photoId}`).expect(200);
  await author.api.delete(`/pins/${pin.id}`).expect(204);

  const response = await server.guest.get(`/photos/${photoId}`).set('If-None-Match', headers.etag);

  expect(response.status).toBe(404);
});
