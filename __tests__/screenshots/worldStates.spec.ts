import { randomUUID } from 'node:crypto';
import { createModerationAction } from '../../src/services/api/generated';
import { delayRequests, expectSkeleton } from '../support/loadingStates';
import { expect, test } from '../support/screenshots';
import { createCreatorWorld, openFromMeTab } from '../support/studio';
import { createPublishedWorld } from '../support/worlds';

test('Worlds, the Wallet and My World of a new city', async ({ app, api, captureScreen }) => {
  await api.reset({ isSeeded: false });
  await app.open({ session: await api.createSession() });
  await app.pressTab(app.t('tabs.Worlds'));
  await expect(app.getText(app.t('worlds.emptyTitle'))).toBeVisible();
  await captureScreen('worlds-empty');

  await app.pressTab(app.t('tabs.Wallet'));
  await expect(app.getText(app.t('wallet.noRewardsTitle'))).toBeVisible();
  await captureScreen('wallet-empty');
  await app.pressTab(app.t('wallet.badges'));
  await expect(app.getText(app.t('wallet.noBadgesTitle'))).toBeVisible();
  await captureScreen('wallet-empty-badges');

  await openFromMeTab(app, 'exploration.title');
  await expect(app.getText(app.t('exploration.achievementsTitle'))).toBeVisible();
  await app.setDevice({ isConnected: false });
  await expect(app.getText(app.t('exploration.notices.offline.message'))).toBeVisible();
  await captureScreen('exploration-offline');
});

test('Worlds and the Wallet that load and fail', async ({ app, api, page, captureScreen }) => {
  const failWorldRequests = await delayRequests(page, '/worlds');
  const failWalletRequests = await delayRequests(page, '/wallet');
  await app.open({ session: await api.createSession() });
  await app.pressTab(app.t('tabs.Worlds'));
  await expectSkeleton(app);
  await captureScreen('worlds-loading');
  failWorldRequests();
  await expect(app.getButton(app.t('common.retry'))).toBeVisible();
  await captureScreen('worlds-error');

  await app.pressTab(app.t('tabs.Wallet'));
  await expectSkeleton(app);
  await captureScreen('wallet-loading');
  failWalletRequests();
  await expect(app.page.getByLabel(app.t('common.loading'))).toBeHidden();
  await captureScreen('wallet-error');
});

test('a World that loads and fails', async ({ app, page, captureScreen }) => {
  const worldId = randomUUID();
  const failRequests = await delayRequests(page, `/worlds/${worldId}`);
  await app.open({ path: `/w/${worldId}` });
  await expectSkeleton(app);
  await captureScreen('worlds-detail-loading');

  failRequests();
  await expect(app.getButton(app.t('common.retry'))).toBeVisible();
  await captureScreen('worlds-detail-error');
});

test('a deleted World', async ({ app, captureScreen }) => {
  await app.open({ path: `/w/${randomUUID()}` });
  await expect(app.getText(app.t('worlds.missingTitle'))).toBeVisible();
  await captureScreen('worlds-detail-deleted');
});

test('a hidden World as its creator', async ({ app, api, captureScreen }) => {
  const session = await api.createSession();
  const world = await createPublishedWorld(session);
  await createModerationAction({
    client: (await api.createSeededSession('moderator')).client,
    body: { id: randomUUID(), action: 'hide', targetType: 'world', targetId: world.id },
  });
  await app.open({ session, path: `/w/${world.id}` });
  await expect(app.getText(app.t('worlds.hiddenTitle'))).toBeVisible();
  await captureScreen('worlds-detail-hidden');

  await app.pressButton(app.t('common.back'));
  await openFromMeTab(app, 'studio.title');
  await app.pressButton(world.title);
  await expect(app.getText(app.t('studio.hiddenMessage'))).toBeInViewport();
  await captureScreen('studio-hidden');
});

test('Creator Studio offline', async ({ app, api, captureScreen }) => {
  const session = await api.createSession();
  const world = await createCreatorWorld(session, { checkpoints: [{}, {}] });
  await app.open({ session });
  await openFromMeTab(app, 'studio.title');
  await app.pressButton(world.title);
  await expect(app.getText(app.t('studio.saveStates.saved'))).toBeVisible();
  await app.setDevice({ isConnected: false });
  await app.fillField(
    app.t('studio.world.title'),
    'Những con hẻm cà phê từ chợ Bến Thành tới kênh Nhiêu Lộc',
  );
  await expect(app.getText(app.t('studio.saveStates.offline'))).toBeVisible();
  await captureScreen('studio-editor-offline');

  await app.pressButton(app.t('common.back'));
  await expect(app.getText(app.t('studio.localChanges'))).toBeVisible();
  await captureScreen('studio-offline');
});
