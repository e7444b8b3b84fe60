import { requestSignInCode, verifySignInCode } from '../../src/services/api/generated';
import { delayRequests, expectSkeleton } from '../support/loadingStates';
import { readSignInMail } from '../support/mail';
import { moveNorth } from '../support/positions';
import { expect, test } from '../support/screenshots';
import { openFromMeTab } from '../support/studio';

async function openRadar(app, options) {
  await app.open(options);
  await app.pressButton(app.t('map.tools.radar'));
}

/** A new account has not chosen between visible and Invisible. */
async function signUp(api) {
  const email = 'lan@quanh.test';
  await requestSignInCode({ client: api.guest, body: { email, locale: 'en' } });
  const { code } = await readSignInMail(api, email);
  const body = { email, code, signUp: { displayName: 'Lan' } };
  return (await verifySignInCode({ client: api.guest, body })).data;
}

test('Radar', async ({ app, api, captureScreen, page }) => {
  await openRadar(app, { session: await api.createSeededSession('commuter') });
  await page.getByRole('radio', { name: app.t('radar.moods.upbeat') }).click();
  await captureScreen('radar-live');

  await app.setDevice({ isConnected: false });
  await expect(app.getText(app.t('radar.offlineMessage'))).toBeVisible();
  await captureScreen('radar-offline');

  await app.setDevice({ isConnected: true, position: moveNorth(1800) });
  await expect(app.getText(app.t('radar.quietTitle'))).toBeVisible();
  await captureScreen('radar-quiet');
});

test('Radar before and after choosing Invisible', async ({ app, api, captureScreen }) => {
  await openRadar(app, { session: await signUp(api) });
  await expect(app.getText(app.t('account.visibility.title'))).toBeVisible();
  await captureScreen('radar-choice');

  await app.pressButton(app.t('account.visibility.invisible.title'));
  await expect(app.getText(app.t('radar.invisibleTitle'))).toBeVisible();
  await captureScreen('radar-invisible');
});

test('Radar that fails to load', async ({ app, api, page, captureScreen }) => {
  const failRequests = await delayRequests(page, '/radar');
  await openRadar(app, { session: await api.createSession() });
  await expectSkeleton(app);
  await captureScreen('radar-loading');

  failRequests();
  await expect(app.getButton(app.t('common.retry'))).toBeVisible();
  await captureScreen('radar-error');
});

test('Radar in a private zone', async ({ app, api, captureScreen }) => {
  await app.open({ session: await api.createSession() });
  await openFromMeTab(app, 'settings.title');
  await app.pressButton(app.t('privateZones.title'));
  await app.pressButton(app.t('privateZones.add'));
  await app.pressButton(app.t('privateZones.save'));
  await expect(app.getButton(app.t('privateZones.defaultName'))).toBeVisible();
  await app.restart();
  await app.pressButton(app.t('map.tools.radar'));
  await expect(app.getText(app.t('radar.privateZoneTitle'))).toBeVisible();
  await captureScreen('radar-private-zone');
});

test('Radar for a guest', async ({ app, captureScreen }) => {
  await openRadar(app);
  await expect(app.getText(app.t('radar.guestTitle'))).toBeVisible();
  await captureScreen('radar-guest');
});

test('Radar without location', async ({ app, captureScreen }) => {
  await openRadar(app, { device: { locationAccess: 'denied' } });
  await expect(app.getText(app.t('radar.noLocationTitle'))).toBeVisible();
  await captureScreen('radar-location-denied');
});
