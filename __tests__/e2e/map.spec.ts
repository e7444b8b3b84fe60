import { hoursToMilliseconds } from 'date-fns';
import { expect, test } from '../support/e2e';
import { moveNorth } from '../support/positions';

const countPins = async (app) =>
  (await app.getMapFeatures('pins')).reduce((sum, { pinCount }) => sum + pinCount, 0);

test("another user's pin appears on an open map", async ({ app, api }) => {
  const streamResponse = app.page.waitForResponse(/\/events\?tiles=./);
  await app.open();
  await streamResponse;

  await api.createPin(await api.createSession(), moveNorth(100));

  await expect(app.getText('Live · 1 pin here')).toBeVisible();
  await expect.poll(() => countPins(app)).toBe(1);
});

test('acceptance 4: an expired pin leaves the map and Time Machine shows it 1 h ago', async ({
  app,
  api,
}) => {
  await api.createPin(await api.createSession(), { category: 'traffic', ...moveNorth(100) });
  await app.open();
  await expect(app.getText('Live · 1 pin here')).toBeVisible();

  await api.setClockOffset(hoursToMilliseconds(2.5));
  await app.restart();
  await expect(app.getText('Live · All quiet here')).toBeVisible();
  await app.pressButton('Time Machine');
  await app.pressButton('−1 h');

  await expect(app.getText('1 h ago · 1 pin was active')).toBeVisible();
  await expect.poll(() => app.getMapFeatures('pins')).toMatchObject([{ category: 'traffic' }]);
});

test('a cluster of five pins at one point opens a list of five', async ({ app, api }) => {
  const author = await api.createSession();
  for (const number of [1, 2, 3, 4, 5])
    await api.createPin(author, { title: `Stall ${number}`, ...moveNorth(100) });
  await app.open();

  await app.pressMapFeature('pins', moveNorth(100));

  await expect(app.page.getByRole('button', { name: /^Stall \d/ })).toHaveCount(5);
});

test('a category chip hides the pins of other categories', async ({ app, api }) => {
  const author = await api.createSession();
  await api.createPin(author, { category: 'traffic', ...moveNorth(150) });
  await api.createPin(author, { category: 'flooding', ...moveNorth(-150) });
  await app.open();

  await app.page.getByRole('checkbox', { name: 'Traffic' }).click();

  await expect.poll(() => app.getMapFeatures('pins')).toMatchObject([{ category: 'traffic' }]);
});

test('a category chip returns from the heatmap to the pins', async ({ app, api }) => {
  await api.createPin(await api.createSession(), { category: 'traffic', ...moveNorth(150) });
  await app.open();
  await app.page.getByRole('switch', { name: 'Heatmap' }).click();

  await app.page.getByRole('checkbox', { name: 'Traffic' }).click();

  await expect(app.getText('Live · 1 pin here')).toBeVisible();
});

test('a pin that was opened in Time Machine can be confirmed after one tap', async ({
  app,
  api,
}) => {
  const pin = await api.createPin(await api.createSession(), moveNorth(100));
  await api.setClockOffset(hoursToMilliseconds(1.5));
  await app.open();
  await app.pressButton('Time Machine');
  await app.pressButton('−1 h');
  // The live marker, with a quarter of its lifetime left, is still drawn for a moment.
  await expect
    .poll(async () => (await app.getMapFeatures('pins'))[0]?.freshness)
    .toBeGreaterThan(0.5);
  await app.pressMapFeature('pins', pin);

  await app.pressButton("You're in Time Machine");

  await expect(app.getButton('I see it too')).toBeEnabled();
});

test('a launch without a connection draws the cached pins under the banner', async ({
  app,
  api,
}) => {
  await api.createPin(await api.createSession(), moveNorth(100));
  await app.open();
  await app.page.waitForFunction(() =>
    localStorage.getItem('queries')?.includes('"category":"flooding"'),
  );
  await app.setDevice({ isConnected: false });

  await app.restart();

  await expect(app.getText('Pins updated just now')).toBeVisible();
  await expect.poll(() => countPins(app)).toBe(1);
});

test('a failed load says so and loads on a tap', async ({ app, api }) => {
  await api.createPin(await api.createSession(), moveNorth(100));
  const headers = { 'Access-Control-Allow-Origin': '*' };
  await app.page.route('**/tiles/**', (route) => route.fulfill({ status: 429, headers }));
  await app.page.route(/\/events/, (route) => route.abort());
  await app.open();
  await expect(app.getText("The latest pins didn't load")).toBeVisible();

  await app.page.unroute('**/tiles/**');
  await app.pressButton('Tap to try again');

  await expect(app.getText('Live · 1 pin here')).toBeVisible();
});
