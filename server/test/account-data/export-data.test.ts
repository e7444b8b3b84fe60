import { describe, expect } from 'vitest';
import { insertCheckpointRow, insertWorldRow } from '../support/content-rows.js';
import { insertTestPin } from '../support/pin-factory.js';
import { it } from '../support/test-server.js';

async function getSection(user, key) {
  const { body } = await user.api.get('/me/data').expect(200);
  return body.sections.find((section) => section.key === key);
}

describe('GET /me/data', () => {
  it('holds the profile', async ({ server }) => {
    const user = await server.createUser({ email: 'lan@example.com' });

    const { items } = await getSection(user, 'profile');

    expect(items).toMatchObject([{ email: 'lan@example.com', displayName: 'Minh Anh' }]);
  });

  it('holds the pins of the user alone', async ({ server }) => {
    const user = await server.createUser();
    await insertTestPin(server, { authorId: user.id, title: 'Mine' });
    await insertTestPin(server, { authorId: (await server.createUser()).id });

    expect(await getSection(user, 'pins')).toMatchObject({
      itemCount: 1,
      items: [{ title: 'Mine' }],
    });
  });

  it('holds the checkpoints of the Worlds of the user alone', async ({ server }) => {
    const user = await server.createUser();
    const world = await insertWorldRow(server, { creatorId: user.id });
    await insertCheckpointRow(server, { worldId: world.id, title: 'Mine' });
    await insertCheckpointRow(server, { worldId: (await insertWorldRow(server, {})).id });

    expect((await getSection(user, 'checkpoints')).items).toMatchObject([{ title: 'Mine' }]);
  });

  it('lists a session without its token hash', async ({ server }) => {
    const { items } = await getSection(await server.createUser(), 'sessions');

    expect(Object.keys(items[0])).toEqual(['userId', 'expiresAt', 'createdAt']);
  });
});
