import { expect, test } from '../support/screenshots';

test('live map', async ({ app, api, captureScreen }) => {
  await app.open({ session: await api.createSeededSession('commuter') });
  await expect.poll(() => app.getMapFeatures('pins')).not.toEqual([]);
  await captureScreen('map-live');

  await app.toggleSheetHeight();
  await expect(app.getText('Lê Lợi is under water at Pasteur')).toBeVisible();
  await captureScreen('map-list');
});
