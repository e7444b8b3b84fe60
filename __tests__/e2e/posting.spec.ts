import { DEFAULT_POSITION } from '../../dev/fakes/FakeDevice';
import { getMe, getPin, listMyPins } from '../../src/services/api/generated';
import { expect, test } from '../support/e2e';
import { moveNorth } from '../support/positions';
import { attachPhoto, openDropPin, queueDraft, writeFloodReport } from '../support/posting';

async function listOwnPins({ client }) {
  return (await listMyPins({ client })).data.items;
}

test('acceptance 1: a flooding pin appears on the map and in Pulse with a 2 h expiry', async ({
  app,
  api,
}) => {
  const session = await api.createSession();
  await app.open({ session });
  await openDropPin(app, 'flooding');
  await app.fillField('Title', 'Lê Lợi is under water');
  await expect(app.getText('Stays on the map for 2 h')).toBeVisible();

  await app.pressButton('Post pin');

  await expect
    .poll(() => app.getMapFeatures('selected-pin'))
    .toMatchObject([{ category: 'flooding', isSelected: true }]);
  await app.pressButton('Pulse');
  await expect(app.getButton(/Lê Lợi is under water/)).toBeVisible();
  const [pin] = await listOwnPins(session);
  expect(Date.parse(pin.expiresAt) - Date.parse(pin.createdAt)).toBe(7_200_000);
});

test('acceptance 9: an offline pin is pending, survives a restart with its photo and posts on reconnect', async ({
  app,
  api,
}) => {
  const session = await api.createSession();
  await app.open({ session, device: { isConnected: false } });
  await writeFloodReport(app);
  await attachPhoto(app);
  await app.pressButton('Post pin');
  await expect.poll(() => app.getMapFeatures('drafts')).toMatchObject([{ variant: 'pending' }]);
  await app.restart();
  await app.pressMapFeature('drafts', DEFAULT_POSITION);
  await expect(app.getText('Pending')).toBeVisible();

  await app.setDevice({ isConnected: true });

  await expect(app.getText('Nothing waiting')).toBeVisible();
  await expect
    .poll(() => listOwnPins(session))
    .toMatchObject([{ title: 'Street is flooded', photoId: expect.any(String) }]);
});

test('a pin whose photo upload stalls is posted first and gets the photo later', async ({
  app,
  api,
  page,
}) => {
  const session = await api.createSession();
  // The first upload gets no response.
  await page.route(`${api.url}/photos`, () => undefined, { times: 1 });
  await app.open({ session });
  await writeFloodReport(app);
  await attachPhoto(app);

  await app.pressButton('Post pin');

  await expect(app.getText('The photo will follow.')).toBeVisible();
  await expect.poll(() => listOwnPins(session)).toMatchObject([{ photoId: expect.any(String) }]);
});

test('a flood with its depth takes four taps from the map', async ({ app, api }) => {
  const session = await api.createSession();
  await app.open({ session });

  await app.pressButton('Drop a pin');
  await app.page.getByRole('radio', { name: 'Flooding' }).click();
  await app.page.getByRole('radio', { name: 'Up to the seat' }).click();
  await app.pressButton('Post pin');

  await expect
    .poll(() => listOwnPins(session))
    .toMatchObject([{ title: 'Street is flooded', floodDepth: 'seat' }]);
});

test('a live pin within 100 m is confirmed instead of posted again', async ({ app, api }) => {
  const { lat, lng } = moveNorth(60);
  const pin = await api.createPin(await api.createSession(), { lat, lng });
  const session = await api.createSession();
  await app.open({ session });
  await writeFloodReport(app);

  await app.pressButton('I see it too');

  await expect.poll(() => app.getMapFeatures('selected-pin')).toMatchObject([{ pinId: pin.id }]);
  const { data } = await getPin({ client: session.client, path: { id: pin.id } });
  expect(data).toMatchObject({ confirmCount: 1, floodDepth: 'exhaust' });
  expect(await listOwnPins(session)).toEqual([]);
});

test('a pin whose response is lost twice is posted once and earns 10 XP', async ({
  app,
  api,
  page,
}) => {
  const session = await api.createSession();
  const statuses = [];
  await page.route(`${api.url}/pins`, async (route) => {
    const response = await route.fetch();
    statuses.push(response.status());
    await (statuses.length <= 2 ? route.abort() : route.fulfill({ response }));
  });
  // Poor accuracy keeps the XP of an explored cell out of the total.
  await app.open({ session, device: { position: { ...DEFAULT_POSITION, accuracyM: 80 } } });
  await writeFloodReport(app);

  await app.pressButton('Post pin');

  await expect(app.getText('“Street is flooded” is on the map')).toBeVisible();
  expect(statuses).toEqual([201, 200, 200]);
  expect(await listOwnPins(session)).toHaveLength(1);
  expect((await getMe({ client: session.client })).data.xp).toBe(10);
});

test('a draft refused for distance is moved and posted', async ({ app, api }) => {
  const session = await api.createSession();
  await app.open({ session, device: { isConnected: false } });
  await writeFloodReport(app);
  await queueDraft(app);
  await app.pressMapFeature('drafts', DEFAULT_POSITION);
  await app.setDevice({ position: moveNorth(2500), isConnected: true });
  await expect(app.getText('more than 2 km from this spot')).toBeVisible();

  await app.pressButton('Edit');
  await app.pressButton('Move');
  await expect(app.getButton('Use this spot')).toBeDisabled();
  await app.panMap(moveNorth(1000));
  await app.pressButton('Use this spot');
  await app.pressButton('Post pin');

  await expect
    .poll(() => listOwnPins(session))
    .toMatchObject([{ lat: expect.closeTo(10.7835, 3) }]);
});

test.describe('on a phone set to Paris', () => {
  test.use({ timezoneId: 'Europe/Paris' });

  test('an event at 00:30 in Saigon keeps its time through two edits', async ({
    app,
    api,
    page,
  }) => {
    const session = await api.createSession();
    const eventAt = new Date();
    eventAt.setUTCHours(48 + 17, 30, 0, 0);
    const pin = await api.createPin(session, { category: 'event', eventAt: eventAt.toISOString() });
    await app.open({ session, path: `/p/${pin.id}` });

    for (const title of ['Midnight concert', 'Midnight concert by the river']) {
      await app.pressButton('Edit');
      await expect(page.getByLabel('Starts')).toHaveValue(/T00:30$/);
      await app.fillField('Title', title);
      await app.pressButton('Save');
      await expect(page.getByRole('heading', { name: title })).toBeVisible();
    }

    expect(await listOwnPins(session)).toMatchObject([{ eventAt: eventAt.toISOString() }]);
  });
});
