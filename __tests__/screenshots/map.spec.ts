import { delayRequests, expectSkeleton } from '../support/loadingStates';
import { moveNorth } from '../support/positions';
import { expect, test } from '../support/screenshots';

/** The tile under the device's default position, at the map's first zoom. */
const HOME_TILE_PATH = '/tiles/15/26096/15397';

test('live map', async ({ app, api, captureScreen }) => {
  await app.open({ session: await api.createSeededSession('commuter') });
  await expect.poll(() => app.getMapFeatures('pins')).not.toEqual([]);
  await captureScreen('map-live');

  await app.toggleSheetHeight();
  await expect(app.getText('Lê Lợi is under water at Pasteur')).toBeVisible();
  await captureScreen('map-list');

  await app.pressButton('Lê Lợi is under water at Pasteur');
  await expect(app.getButton(app.t('common.share'))).toBeVisible();
  await captureScreen('map-selected-pin');

  await app.setDevice({ isConnected: false });
  await expect(app.getText(app.t('common.offlineTitle'))).toBeVisible();
  await captureScreen('map-selected-pin-offline');
});

test('pulse, heatmap and time machine', async ({ app, api, captureScreen }) => {
  await app.open({ session: await api.createSeededSession('commuter') });
  await app.pressButton(app.t('map.tools.pulse'));
  await expect(app.getText(app.t('pulse.lastHour'))).toBeVisible();
  await captureScreen('map-pulse');
  await app.pressButton(app.t('common.close'));

  await app.page.getByRole('switch', { name: app.t('map.tools.heatmap') }).click();
  await app.panMap({ lat: 10.772, lng: 106.698 }, 13.6);
  await expect(app.getText(app.t('heatmap.quiet'))).toBeVisible();
  await captureScreen('map-heatmap');

  await app.pressButton(app.t('map.tools.timeMachine'));
  const slider = app.page.getByRole('slider');
  await expect(app.getText(app.t('timeMachine.hint'))).toBeVisible();
  await captureScreen('map-time-machine');
  const { width } = await slider.boundingBox();
  await slider.click({ position: { x: width * 0.38, y: 22 } });
  await expect(app.getText(app.t('timeMachine.viewingPast'))).toBeVisible();
  await captureScreen('map-past');
  await slider.click({ position: { x: width * 0.56, y: 22 } });
  await expect(app.getText(app.t('timeMachine.viewingFuture'))).toBeVisible();
  await captureScreen('map-future');
});

test('offline and failed map', async ({ app, captureScreen }) => {
  await app.open();
  await expect.poll(() => app.getMapFeatures('pins')).not.toEqual([]);
  await app.setDevice({ isConnected: false });
  await expect(app.getText(app.t('common.offlineTitle'))).toBeVisible();
  await captureScreen('map-offline');

  await app.pressButton(app.t('map.tools.pulse'));
  await expect(app.getButton(app.t('common.retry'))).toBeVisible();
  await captureScreen('map-pulse-offline');

  await app.pressButton(app.t('common.close'));
  await app.pressButton(app.t('map.search'));
  await expect(app.getButton(app.t('common.retry'))).toBeVisible();
  await captureScreen('search-offline');

  await app.page.route('**/basemap/**', (route) => route.abort());
  await app.setDevice({ isConnected: true });
  await app.restart();
  await expect(app.getText(app.t('map.basemapFailed'))).toBeVisible();
  await captureScreen('map-no-basemap');
});

test('loading and failed pins', async ({ app, captureScreen, page }) => {
  const failTileRequests = await delayRequests(page, HOME_TILE_PATH);
  await delayRequests(page, '/pulse');
  await app.open();
  await expect(app.getText(app.t('map.loadingPins'))).toBeVisible();
  await captureScreen('map-loading');

  await app.pressButton(app.t('map.tools.pulse'));
  await expectSkeleton(app);
  await captureScreen('map-pulse-loading');

  failTileRequests();
  await app.pressButton(app.t('common.close'));
  await expect(app.getText(app.t('map.pinsFailed'))).toBeVisible();
  await captureScreen('map-failed');
});

test('pins at one point', async ({ app, api, captureScreen }) => {
  await api.reset({ isSeeded: false });
  const author = await api.createSession();
  for (const title of ['Bánh tráng nướng', 'Bắp xào bơ', 'Trà tắc khổng lồ'])
    await api.createPin(author, { category: 'food', title, ...moveNorth(100) });
  await app.open();
  await app.pressMapFeature('pins', moveNorth(100));
  await expect(app.getText('Bắp xào bơ')).toBeVisible();
  await captureScreen('map-pin-group');
});

test('empty map', async ({ app, api, captureScreen }) => {
  await api.reset({ isSeeded: false });
  await app.open({ device: { locationAccess: 'denied' } });
  await expect(app.getText(app.t('map.noPinsHere'))).toBeVisible();
  await captureScreen('map-empty-without-location');

  await app.page.getByRole('switch', { name: app.t('map.tools.heatmap') }).click();
  await expect(app.getText(app.t('heatmap.empty'))).toBeVisible();
  await captureScreen('map-heatmap-empty');

  await app.pressButton(app.t('map.tools.pulse'));
  await expect(app.getText(app.t('map.emptyMessage'))).toBeVisible();
  await captureScreen('map-pulse-empty');
});
