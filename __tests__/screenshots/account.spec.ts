import { updateMe } from '../../src/services/api/generated';
import { delayRequests, expectSkeleton } from '../support/loadingStates';
import { readSignInMail } from '../support/mail';
import { expect, test } from '../support/screenshots';

const NEW_EMAIL = 'thu.ha@quanh.test';
const LONG_NAME = 'Công Tằng Tôn Nữ Hoàng Phương';
const SUSPENDED_EMAIL = 'tickets@quanh.test';

test('onboarding and sign-up', async ({ app, api, captureScreen }) => {
  await app.open({
    preferences: { isOnboarded: false },
    device: { locationAccess: 'undetermined' },
  });
  await expect(app.getText(app.t('onboarding.welcome.tagline'))).toBeVisible();
  await captureScreen('account-onboarding-1-welcome');
  await app.pressButton(app.t('onboarding.welcome.start'));
  await captureScreen('account-onboarding-2-tour');
  await app.pressButton(app.t('common.continue'));
  await captureScreen('account-onboarding-3-location');
  await app.pressButton(app.t('onboarding.location.chooseCity'));
  await captureScreen('account-onboarding-4-city');
  await app.pressButton(app.t('common.continue'));
  await expect(app.getButton('Apple')).toBeVisible();
  await captureScreen('account-sign-in-1-method');
  await app.fillField(app.t('auth.email'), NEW_EMAIL);
  await app.setDevice({ isConnected: false });
  await app.pressButton(app.t('auth.sendCode'));
  await expect(app.getText(app.t('errors.network_unavailable'))).toBeVisible();
  await captureScreen('account-sign-in-1-method-offline');
  await app.setDevice({ isConnected: true });

  await app.pressButton(app.t('auth.sendCode'));
  await expect(app.getButton(app.t('auth.enterCode'))).toBeVisible();
  await captureScreen('account-sign-in-2-code');
  await app.fillField(app.t('auth.code'), 'K7MQ2XWD');
  await app.pressButton(app.t('common.continue'));
  await expect(app.getText(app.t('errors.code_invalid'))).toBeVisible();
  await captureScreen('account-sign-in-2-code-refused');
  await app.fillField(app.t('auth.code'), (await readSignInMail(api, NEW_EMAIL)).code);
  await app.pressButton(app.t('common.continue'));
  await app.fillField(app.t('account.displayName'), 'Thu Hà');
  await captureScreen('account-sign-in-3-create-account');
  await app.pressButton(app.t('auth.createAccount'));
  await expect(app.getText(app.t('account.visibility.title'))).toBeVisible();
  await captureScreen('account-sign-in-4-visibility');
});

test('location help, the Me tab and the settings of a guest', async ({ app, captureScreen }) => {
  await app.open({ device: { locationAccess: 'denied' } });
  await app.pressButton(app.t('map.dropPin'));
  for (const locationAccess of ['denied', 'approximate', 'disabled', 'undetermined']) {
    await app.setDevice({ locationAccess });
    await expect(app.getText(app.t(`location.titles.${locationAccess}`))).toBeVisible();
    await captureScreen(`account-location-${locationAccess}`);
  }
  await app.pressButton(app.t('common.back'));
  await app.pressTab(app.t('tabs.Me'));
  await captureScreen('account-me-guest');
  await app.pressButton(app.t('settings.title'));
  await captureScreen('account-settings-guest');
  const failRequests = await delayRequests(app.page, '/legal/privacy');
  await app.pressButton(app.t('settings.legal.privacy'));
  await expectSkeleton(app);
  await captureScreen('account-settings-privacy-notice-loading');
  failRequests();
  await app.pressButton(app.t('common.back'));
  await app.setDevice({ isConnected: false });
  await app.pressButton(app.t('settings.legal.terms'));
  await expect(app.getButton(app.t('common.retry'))).toBeVisible();
  await captureScreen('account-settings-terms-offline');
});

test('profile and settings', async ({ app, api, captureScreen }) => {
  await app.open({ session: await api.createSeededSession('commuter') });
  await app.pressTab(app.t('tabs.Me'));
  await captureScreen('account-me');
  await app.pressButton(app.t('account.editProfile'));
  await captureScreen('account-me-edit-profile');
  await app.pressButton(app.t('account.addPhoto'));
  await app.pressButton(app.t('photos.chooseFromGallery'));
  await expect(app.getButton(app.t('account.changePhoto'))).toBeVisible();
  await captureScreen('account-me-edit-profile-photo');
  await app.pressButton(app.t('common.save'));
  await expect(app.page.getByRole('textbox')).toHaveCount(0);
  await app.pressButton(app.t('settings.title'));
  await captureScreen('account-settings');
  await app.getText(app.t('settings.version', { appVersion: '' })).scrollIntoViewIfNeeded();
  await captureScreen('account-settings-end');
  await app.pressButton(app.t('settings.legal.privacy'));
  await expect(app.getText(app.t('settings.legal.updated', { date: '' }))).toBeVisible();
  await captureScreen('account-settings-privacy-notice');
  await app.pressButton(app.t('common.back'));
  await app.pressButton(app.t('settings.licenses.title'));
  await captureScreen('account-settings-licenses');
  await app.pressButton('Be Vietnam Pro');
  await captureScreen('account-settings-license-text');
  // Without the anchors, "Back" would match the row of expo-background-task.
  const backName = new RegExp(`^${app.t('common.back')}$`);
  await app.pressButton(backName);
  await app.pressButton(backName);
  await app.pressButton(app.t('settings.signOut'));
  await app.getButton(app.t('common.cancel')).click({ trial: true });
  await captureScreen('account-settings-sign-out');
  await app.pressButton(app.t('common.cancel'));
  await app.pressButton(app.t('account.deletion.title'));
  await captureScreen('account-settings-delete-account');
  const word = app.t('account.deletion.word');
  await app.page.getByRole('switch', { name: app.t('account.deletion.deleteContent') }).click();
  await app.fillField(app.t('account.deletion.typeWord', { word }), word);
  await app.setDevice({ isConnected: false });
  await app.pressButton(app.t('account.deletion.submit'));
  await expect(app.getText(app.t('errors.network_unavailable'))).toBeVisible();
  await captureScreen('account-settings-delete-account-offline');
});

test('stored data', async ({ app, api, captureScreen }) => {
  await app.open({ session: await api.createSeededSession('commuter') });
  await app.pressTab(app.t('tabs.Me'));
  await app.pressButton(app.t('settings.title'));
  await app.setDevice({ isConnected: false });
  await app.pressButton(app.t('settings.destinations.MyData'));
  await expect(app.getButton(app.t('common.retry'))).toBeVisible();
  await captureScreen('account-my-data-offline');
  await app.pressButton(app.t('common.back'));
  await app.setDevice({ isConnected: true });

  await app.pressButton(app.t('settings.destinations.MyData'));
  await app.pressButton(app.t('myData.sections.follows.title'));
  await captureScreen('account-my-data');
  await app.getText(app.t('myData.phone.footer')).scrollIntoViewIfNeeded();
  await captureScreen('account-my-data-phone');
});

test('a moderator with a long name', async ({ app, api, captureScreen }) => {
  const session = await api.createSeededSession('moderator');
  await updateMe({ client: session.client, body: { displayName: LONG_NAME, invisible: true } });
  await app.open({ session });
  await app.pressTab(app.t('tabs.Me'));
  await expect(app.getText(LONG_NAME)).toBeVisible();
  await captureScreen('account-me-moderator');
});

test('a suspended account', async ({ app, api, captureScreen }) => {
  await app.open({ session: await api.createSession({ email: SUSPENDED_EMAIL }) });
  await app.pressTab(app.t('tabs.Me'));
  await expect(app.getText(app.t('account.suspended.contact'))).toBeVisible();
  await captureScreen('account-me-suspended');
});

test('the crash screen', async ({ app, api, captureScreen, page }) => {
  // A response without its fields makes the Following tab throw while it renders.
  await page.route(`${api.url}/follows`, (route) => route.fulfill({ json: { items: [{}] } }));
  await app.open({ session: await api.createSession() });
  await app.pressTab(app.t('tabs.Following'));
  await expect(app.getText(app.t('settings.crash.title'))).toBeVisible();
  await captureScreen('account-crash');
});
