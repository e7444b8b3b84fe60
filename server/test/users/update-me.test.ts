import { describe, expect } from 'vitest';
import { presences } from '../../src/db/schema/exploration.js';
import { uploadTestPhoto } from '../support/account-helpers.js';
import { BEN_THANH } from '../support/points.js';
import { it, START_TIME } from '../support/test-server.js';

describe('PATCH /me', () => {
  it('changes only the given fields', async ({ server }) => {
    const user = await server.createUser({ displayName: 'Huy' });

    const { body } = await user.api.patch('/me').send({ locale: 'vi' });

    expect(body).toMatchObject({ displayName: 'Huy', locale: 'vi' });
  });

  it('ignores fields that the user may not set', async ({ server }) => {
    const user = await server.createUser({ visibilityChosenAt: null });

    const { body } = await user.api.patch('/me').send({ role: 'moderator', xp: 900 });

    expect(body).toMatchObject({ role: 'user', xp: 0, hasChosenVisibility: false });
  });

  it.for([
    [' A ', 'validation_failed'],
    ['a'.repeat(31), 'validation_failed'],
    ['Lừa đảo', 'text_not_allowed'],
  ])('refuses the display name %j with %s', async ([displayName, expectedCode], { server }) => {
    const user = await server.createUser();

    const { body } = await user.api.patch('/me').send({ displayName });

    expect(body).toMatchObject({ code: expectedCode, fields: ['displayName'] });
  });

  it('sets an avatar that guests can load', async ({ server }) => {
    const user = await server.createUser();

    const { body } = await user.api
      .patch('/me')
      .send({ avatarPhotoId: await uploadTestPhoto(user) });

    expect((await server.guest.get(new URL(body.avatarUrl).pathname)).status).toBe(200);
  });

  it('refuses the photo of another user as the avatar', async ({ server }) => {
    const user = await server.createUser();
    const avatarPhotoId = await uploadTestPhoto(await server.createUser());

    const { body } = await user.api.patch('/me').send({ avatarPhotoId });

    expect(body.code).toBe('photo_invalid');
  });

  it('records the choice to be visible', async ({ server }) => {
    const user = await server.createUser({ visibilityChosenAt: null });

    const { body } = await user.api.patch('/me').send({ invisible: false });

    expect(body.hasChosenVisibility).toBe(true);
  });

  it('deletes the Presence on the switch to Invisible', async ({ server }) => {
    const user = await server.createUser();
    await user.api.put('/me/presence').send(BEN_THANH).expect(204);

    await user.api.patch('/me').send({ invisible: true });

    expect(await server.database.$count(presences)).toBe(0);
  });

  it('leaves no Presence when a write races the switch to Invisible', async ({ server }) => {
    const user = await server.createUser();

    await Promise.all([
      user.api.put('/me/presence').send(BEN_THANH),
      user.api.patch('/me').send({ invisible: true }),
      user.api.put('/me/presence').send(BEN_THANH),
    ]);

    expect(await server.database.$count(presences)).toBe(0);
  });

  it.for([
    [{ invisible: true }, 200],
    [{ displayName: 'Huy' }, 403],
  ])('answers %j from a suspended user with %i', async ([changes, expectedStatus], { server }) => {
    const user = await server.createUser({ suspendedAt: START_TIME });

    expect((await user.api.patch('/me').send(changes)).status).toBe(expectedStatus);
  });
});
