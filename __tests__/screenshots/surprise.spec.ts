import { delayRequests, expectSkeleton } from '../support/loadingStates';
import { expect, test } from '../support/screenshots';

test('Surprise Me', async ({ app, api, captureScreen }) => {
  await app.open({ session: await api.createSeededSession('visitor') });
  await app.pressButton(app.t('map.tools.surprise'));
  await expect.poll(() => app.getMapFeatures('suggested-place')).toHaveLength(1);
  await captureScreen('surprise-card');
});

test('Surprise Me with nothing nearby', async ({ app, api, captureScreen }) => {
  await api.reset({ isSeeded: false });
  await app.open();
  await app.pressButton(app.t('map.tools.surprise'));
  await expect(app.getText(app.t('surprise.empty'))).toBeVisible();
  await captureScreen('surprise-empty');
});

test('Surprise Me that loads and fails, without location', async ({ app, page, captureScreen }) => {
  const failRequests = await delayRequests(page, '/surprise');
  await app.open({ device: { locationAccess: 'denied' } });
  await app.pressButton(app.t('map.tools.surprise'));
  await expectSkeleton(app);
  await captureScreen('surprise-loading');

  failRequests();
  await expect(app.getButton(app.t('common.retry'))).toBeVisible();
  await captureScreen('surprise-error');
});
