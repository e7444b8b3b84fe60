import { getMe, requestSignInCode, signOut } from '../../src/services/api/generated';
import { expect, test } from '../support/e2e';
import { readSignInMail } from '../support/mail';
import { COFFEE_REWARD, createPublishedWorld, unlockCheckpoints } from '../support/worlds';

const EMAIL = 'thu.ha@quanh.test';

async function submitMailedCode(app, api) {
  await app.fillField('E-mail', EMAIL);
  await app.pressButton('Send me a code');
  await app.fillField('Code', (await readSignInMail(api, EMAIL)).code.toLowerCase());
  await app.pressButton('Continue');
}

async function createAccount(app) {
  await app.fillField('Display name', 'Thu Hà');
  await app.pressButton('Create account');
  await app.pressButton('Stay invisible');
}

async function openSettings(app) {
  await app.pressTab('Me');
  await app.pressButton('Settings');
}

test('a new user goes through onboarding and signs up with a typed code', async ({ app, api }) => {
  await app.open({
    preferences: { isOnboarded: false },
    device: { locationAccess: 'undetermined' },
  });

  await app.pressButton('Get started');
  await app.pressButton('Continue');
  await app.pressButton('Use my location');
  await submitMailedCode(app, api);
  await createAccount(app);

  await app.pressTab('Me');
  await expect(app.page.getByRole('heading', { name: 'Thu Hà' })).toBeVisible();
  await expect(app.getText('Invisible mode')).toBeVisible();
});

test('the mailed link signs up a user from a first launch', async ({ app, api }) => {
  await requestSignInCode({ client: api.guest, body: { email: EMAIL } });

  await app.open({
    path: (await readSignInMail(api, EMAIL)).path,
    preferences: { isOnboarded: false },
  });
  await createAccount(app);

  await app.pressTab('Me');
  await expect(app.page.getByRole('heading', { name: 'Thu Hà' })).toBeVisible();
});

test('a pin link opens Pin detail on a first launch', async ({ app, api }) => {
  const pin = await api.createPin(await api.createSession());

  await app.open({ path: `/p/${pin.id}`, preferences: { isOnboarded: false } });

  await expect(app.getText('Lê Lợi is under water')).toBeVisible();
});

test('a guest who taps "+" signs up with Apple and arrives at Drop Pin', async ({ app }) => {
  await app.open();

  await app.pressButton('Drop a pin');
  await app.pressButton('Continue with Apple');
  await createAccount(app);

  await expect(app.page.getByRole('heading', { name: 'Drop a pin' })).toBeVisible();
});

test('a refused token returns to sign-in', async ({ app, api }) => {
  const session = await api.createSession();
  await signOut({ client: session.client });

  await app.open({ session });

  await expect(app.getButton('Send me a code')).toBeVisible();
});

test('a photo from the gallery becomes the avatar', async ({ app, api }) => {
  const session = await api.createSession();
  await app.open({ session });
  await app.pressTab('Me');
  await app.pressButton('Edit profile');
  await app.pressButton('Add a photo');
  await app.pressButton('Choose from gallery');
  await expect(app.getButton('Change photo')).toBeVisible();

  await app.pressButton('Save');

  await expect
    .poll(async () => (await getMe({ client: session.client })).data.avatarUrl)
    .toContain('/photos/');
});

test('a sign-out while offline revokes the token on reconnect', async ({ app, api }) => {
  const session = await api.createSession();
  await app.open({ session });
  await openSettings(app);
  await app.setDevice({ isConnected: false });
  await app.pressButton('Sign out');
  await expect(app.getText(/^Sign out of/)).toBeVisible();
  await app.pressButton('Sign out');
  await expect(app.getText("You're browsing as a guest")).toBeVisible();

  await app.setDevice({ isConnected: true });

  await expect
    .poll(async () => (await getMe({ client: session.client, throwOnError: false })).error?.code)
    .toBe('unauthenticated');
});

test('acceptance 10: "+" explains a denied location and opens settings', async ({ app, api }) => {
  await app.open({ session: await api.createSession(), device: { locationAccess: 'denied' } });

  await app.pressButton('Drop a pin');
  await expect(app.getText('Location is off for Quanh')).toBeVisible();
  await app.pressButton('Open settings');

  expect(await app.getSystemCalls()).toEqual([{ method: 'openSettings', argument: '' }]);
});

test('acceptance 11: switching to Vietnamese changes the labels without a restart', async ({
  app,
  api,
}) => {
  const session = await api.createSession();
  await app.open({ session });
  await openSettings(app);

  await app.pressTab('Tiếng Việt');

  await expect(app.page.getByRole('heading', { name: 'Cài đặt' })).toBeVisible();
  await app.pressButton('Quay lại');
  await expect(app.getText('Thế giới của tôi')).toBeVisible();
  await app.pressTab('Bản đồ');
  await expect(app.getButton('Thả ghim')).toBeVisible();
  await expect.poll(async () => (await getMe({ client: session.client })).data.locale).toBe('vi');
});

test('acceptance 12: a deleted account has no sign-in, no name on its pins and no Wallet', async ({
  app,
  api,
}) => {
  const session = await api.createSession({ email: EMAIL });
  const pin = await api.createPin(session);
  const world = await createPublishedWorld(await api.createSession(), {
    first: { reward: COFFEE_REWARD },
  });
  await unlockCheckpoints(session, world.id, [{ optionIndex: 1 }]);
  await app.open({ session });
  await app.pressTab('Wallet');
  await expect(app.getText(COFFEE_REWARD.offer)).toBeVisible();

  await openSettings(app);
  await app.pressButton('Delete account');
  await app.fillField('Type DELETE to confirm', 'DELETE');
  await app.pressButton('Delete my account');
  await expect(app.getText("You're browsing as a guest")).toBeVisible();

  await app.pressButton('Sign in');
  await submitMailedCode(app, api);
  await expect(app.getText(`${EMAIL} has no account yet.`)).toBeVisible();
  await createAccount(app);
  await app.pressTab('Wallet');
  await expect(app.getText('No rewards to use')).toBeVisible();
  await app.restart(`/p/${pin.id}`);
  await expect(app.getText('Former explorer')).toBeVisible();
});
