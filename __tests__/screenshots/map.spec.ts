import { expect, test } from '../support/screenshots';

test('live map', async ({ app, api, captureScreen }) => {
  await app.open({ session: await api.createSeededSession('commuter') });
  await expect.poll(() => app.getMapFeatures('pins')).not.toEqual([]);
  await captureScreen('map-live');

  await app.toggleSheetHeight();
  await expect(app.getText('Lê Lợi is under water at Pasteur')).toBeVisible();
  await captureScreen('map-list');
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
  await slider.click({ position: { x: 120, y: 22 } });
  await expect(app.getText(app.t('timeMachine.viewingPast'))).toBeVisible();
  await captureScreen('map-past');
  await slider.click({ position: { x: 180, y: 22 } });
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

  await app.page.route('**/basemap/**', (route) => route.abort());
  await app.setDevice({ isConnected: true });
  await app.restart();
  await expect(app.getText(app.t('map.basemapFailed'))).toBeVisible();
  await captureScreen('map-no-basemap');
});

test('empty map', async ({ app, api, captureScreen }) => {
  await api.reset({ isSeeded: false });
  await app.open({ device: { locationAccess: 'denied' } });
  await expect(app.getText(app.t('map.emptyTitle'))).toBeVisible();
  await captureScreen('map-empty-without-location');
  await app.pressButton(app.t('map.tools.pulse'));
  await expect(app.getText(app.t('map.emptyMessage'))).toBeVisible();
  await captureScreen('map-pulse-empty');
});
