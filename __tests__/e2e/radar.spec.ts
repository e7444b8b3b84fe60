import { DEFAULT_POSITION } from '../../dev/fakes/FakeDevice';
import { updateMe, updatePresence } from '../../src/services/api/generated';
import { expect, test } from '../support/e2e';

async function createPresentSession(api) {
  const session = await api.createSession();
  const { lat, lng } = DEFAULT_POSITION;
  await updatePresence({ client: session.client, body: { lat, lng } });
  return session;
}

test('acceptance 7: Radar counts three users in a cell and excludes the invisible one', async ({
  app,
  api,
}) => {
  const userA = await createPresentSession(api);
  await updateMe({ client: userA.client, body: { invisible: true } });
  const userB = await api.createSession();
  await Promise.all([createPresentSession(api), createPresentSession(api)]);
  await app.open({ session: userB });

  await app.pressButton('Radar');

  await expect(app.getText(/^3people around you$/)).toBeVisible();
  await expect
    .poll(() => app.getMapFeatures('radar'))
    .toContainEqual(expect.objectContaining({ kind: 'cell', userCount: 3 }));
});

test('the notice of Invisible mode leads to its switch', async ({ app, api }) => {
  const session = await api.createSession();
  await updateMe({ client: session.client, body: { invisible: true } });
  await app.open({ session });
  await app.pressButton('Radar');

  await app.pressButton('Invisible mode is on');

  await expect(app.page.getByRole('switch', { name: 'Invisible mode' })).toBeChecked();
});
