import { readdir } from 'node:fs/promises';
import { describe, expect } from 'vitest';
import { reports } from '../../src/db/schema/moderation.js';
import { comments, confirmations, pins } from '../../src/db/schema/pins.js';
import { memories } from '../../src/db/schema/places.js';
import { walletItems } from '../../src/db/schema/wallet.js';
import { worlds } from '../../src/db/schema/worlds.js';
import { EMAIL, requestCode, uploadTestPhoto, verifyCode } from '../support/account-helpers.js';
import {
  insertCommentRow,
  insertMemoryRow,
  insertRow,
  insertUnlockRow,
  insertWorldRow,
} from '../support/content-rows.js';
import { insertTestPin } from '../support/pin-factory.js';
import { BEN_THANH, toDevicePosition } from '../support/points.js';
import { it, START_TIME } from '../support/test-server.js';

/** The zoom 16 tile that holds `BEN_THANH`. */
const TILE_PATH = '/tiles/16/52191/30795';

async function createAuthor(server) {
  const author = await server.createUser();
  const pin = await insertTestPin(server, { authorId: author.id });
  await insertCommentRow(server, { pinId: (await insertTestPin(server)).id, authorId: author.id });
  await insertMemoryRow(server, { authorId: author.id });
  await insertWorldRow(server, { creatorId: author.id });
  return { ...author, pin };
}

async function countContent({ database }) {
  return {
    pins: await database.$count(pins),
    comments: await database.$count(comments),
    memories: await database.$count(memories),
    worlds: await database.$count(worlds),
  };
}

describe('DELETE /me', () => {
  it('makes signing in fail', async ({ server }) => {
    const user = await server.createUser({ email: EMAIL });

    await user.api.delete('/me').expect(204);

    const { body } = await verifyCode(server, { code: await requestCode(server) });
    expect(body.code).toBe('account_not_found');
  });

  it('invalidates unused codes', async ({ server }) => {
    const user = await server.createUser({ email: EMAIL });
    const code = await requestCode(server);

    await user.api.delete('/me');

    expect((await verifyCode(server, { code })).body.code).toBe('code_invalid');
  });

  it('is open to a suspended user', async ({ server }) => {
    const user = await server.createUser({ suspendedAt: START_TIME });

    expect((await user.api.delete('/me')).status).toBe(204);
  });

  it('shows a pin without its author', async ({ server }) => {
    const author = await createAuthor(server);

    await author.api.delete('/me');

    const { body } = await server.guest.get(`/pins/${author.pin.id}`).expect(200);
    expect(body).toMatchObject({ authorId: null, author: null });
  });

  it.for([
    ['', { pins: 2, comments: 1, memories: 1, worlds: 1 }],
    ['?deleteContent=false', { pins: 2, comments: 1, memories: 1, worlds: 1 }],
    ['?deleteContent=true', { pins: 1, comments: 0, memories: 0, worlds: 0 }],
  ])('with the query %j leaves %j', async ([query, expectedCounts], { server }) => {
    const author = await createAuthor(server);

    await author.api.delete(`/me${query}`).expect(204);

    expect(await countContent(server)).toEqual(expectedCounts);
  });

  it('returns 400 for a deleteContent that is not a boolean', async ({ server }) => {
    const user = await server.createUser();

    expect((await user.api.delete('/me?deleteContent=maybe')).status).toBe(400);
  });

  it('removes a deleted pin from a cached tile', async ({ server }) => {
    const author = await server.createUser();
    await insertTestPin(server, { authorId: author.id });
    const countTilePins = async () => (await server.guest.get(TILE_PATH)).body.pins.length;
    expect(await countTilePins()).toBe(1);

    await author.api.delete('/me?deleteContent=true');

    await expect.poll(countTilePins, { timeout: 10_000 }).toBe(0);
  });

  it('empties the Wallet', async ({ server }) => {
    const user = await server.createUser();
    const world = await insertWorldRow(server, {});
    await insertRow(server, walletItems, {
      userId: user.id,
      kind: 'badge',
      refId: world.id,
      worldTitle: world.title,
      earnedAt: START_TIME,
    });

    await user.api.delete('/me');

    expect(await server.database.$count(walletItems)).toBe(0);
  });

  it('deletes a draft World that nobody started', async ({ server }) => {
    const creator = await server.createUser();
    await insertWorldRow(server, { creatorId: creator.id, status: 'draft' });

    await creator.api.delete('/me');

    expect(await server.database.$count(worlds)).toBe(0);
  });

  it('keeps a confirmation without its user and position', async ({ server }) => {
    const user = await server.createUser();
    const pin = await insertTestPin(server);
    await user.api
      .post(`/pins/${pin.id}/confirmations`)
      .send({ devicePosition: toDevicePosition(BEN_THANH) });

    await user.api.delete('/me');

    expect(await server.database.select().from(confirmations)).toMatchObject([
      { userId: null, lat: null, lng: null },
    ]);
  });

  it('deletes the reports of the user and of the deleted content', async ({ server }) => {
    const author = await createAuthor(server);
    await insertRow(server, reports, { targetType: 'user', targetId: author.id, reason: 'spam' });
    await insertRow(server, reports, {
      targetType: 'pin',
      targetId: author.pin.id,
      reason: 'spam',
    });

    await author.api.delete('/me?deleteContent=true');

    expect(await server.database.$count(reports)).toBe(0);
  });

  it('deletes the files of the avatar and of puzzle photos, and keeps those of pins', async ({
    server,
  }) => {
    const user = await server.createUser();
    await user.api.patch('/me').send({ avatarPhotoId: await uploadTestPhoto(user) });
    await insertUnlockRow(server, { userId: user.id, photoId: await uploadTestPhoto(user) });
    const pin = await insertTestPin(server, {
      authorId: user.id,
      photoId: await uploadTestPhoto(user),
    });

    await user.api.delete('/me');
    await server.runQueuedJobs();

    expect((await readdir(server.settings.PHOTO_DIRECTORY)).sort()).toEqual([
      `${pin.photoId}.full.jpg`,
      `${pin.photoId}.thumbnail.jpg`,
    ]);
  });
});
