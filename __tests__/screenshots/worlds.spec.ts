import { hashAnswer } from '../../src/services/worlds/answerHash';
import { expect, test } from '../support/screenshots';
import {
  COFFEE_REWARD,
  createPublishedWorld,
  SECOND_POSITION,
  unlockCheckpoints,
} from '../support/worlds';

const POSTMAN_WORLDS = {
  en: { id: '5b0c7a52-8f1e-4c63-9d27-3e6a1f40b8d1', title: 'The Postman’s Last Letter' },
  vi: { id: 'c94e2d16-07ab-4f58-b3c9-71d5e8a26f04', title: 'Lá thư cuối của bác đưa thư' },
};
const POSTMAN_ANSWERS = [
  { optionIndex: 2 },
  { answerHash: hashAnswer('Nguyễn Huệ') },
  { optionIndex: 1 },
  { answerHash: hashAnswer('1891') },
  { optionIndex: 3 },
];
const OPERA_HOUSE = { lat: 10.7762, lng: 106.7027, accuracyM: 8 };
const POST_OFFICE = { lat: 10.7796, lng: 106.7002, accuracyM: 8 };
const PARK = { lat: 10.7784, lng: 106.6975, accuracyM: 8 };

async function openPostmanCheckpoint({ app, api, locale }, order, position) {
  const worldId = POSTMAN_WORLDS[locale].id;
  const session = await api.createSession();
  await unlockCheckpoints(session, worldId, POSTMAN_ANSWERS.slice(0, order - 1));
  await app.open({ session, path: `/w/${worldId}`, device: { position } });
  await app.pressButton(app.t('worlds.continue', { order, total: 6 }));
}

function pressUnlock(app) {
  return app.page.getByRole('button', { name: app.t('worlds.unlock'), exact: true }).click();
}

test('Worlds and the Wallet', async ({ app, api, captureScreen }) => {
  await app.open({ session: await api.createSeededSession('commuter') });
  await app.pressTab(app.t('tabs.Worlds'));
  await expect(app.getText(app.t('worlds.inProgress'))).toBeVisible();
  await captureScreen('worlds-list');
  await app.getText(app.t('worlds.studioTitle')).evaluate((element) => element.scrollIntoView());
  await captureScreen('worlds-list-nearby');

  await app.pressTab(app.t('tabs.Wallet'));
  await expect(app.getText(app.t('wallet.showCode'))).toBeVisible();
  await captureScreen('wallet-rewards');
  await app.setDevice({ isConnected: false });
  await expect(app.getText(app.t('wallet.offlineMessage'))).toBeVisible();
  await captureScreen('wallet-offline');
  await app.pressTab(app.t('tabs.Worlds'));
  await app.getText(app.t('worlds.offlineMessage')).scrollIntoViewIfNeeded();
  await captureScreen('worlds-list-offline');
  await app.setDevice({ isConnected: true });
  await app.pressTab(app.t('tabs.Wallet'));
  await app.pressTab(app.t('wallet.badges'));
  await expect(app.getText(app.t('wallet.past'))).toBeHidden();
  await captureScreen('wallet-badges');

  await app.pressTab(app.t('wallet.rewards'));
  await app.pressButton(app.t('wallet.markRedeemed'));
  await expect(app.getText(app.t('wallet.redeemTitle'))).toBeVisible();
  await captureScreen('wallet-redeem');
  await app.pressButton(app.t('wallet.redeemConfirm'));
  await expect(app.getText(app.t('wallet.noRewardsTitle'))).toBeVisible();
  await captureScreen('wallet-redeemed');
});

test('a World and the Wallet as a guest', async ({ app, locale, captureScreen }) => {
  const { id, title } = POSTMAN_WORLDS[locale];
  await app.open({ path: `/w/${id}` });
  await expect(app.getButton(app.t('worlds.start'))).toBeVisible();
  await captureScreen('worlds-detail-new');
  await app.setDevice({ isConnected: false });
  await expect(app.getButton(app.t('worlds.startOffline'))).toBeVisible();
  await captureScreen('worlds-detail-offline');
  await app.setDevice({ isConnected: true });
  await app.getButton(app.t('worlds.report')).scrollIntoViewIfNeeded();
  await expect(app.page.getByRole('heading', { name: title })).toHaveCount(2);
  await captureScreen('worlds-detail-scrolled');

  await app.pressButton(app.t('common.back'));
  await app.pressTab(app.t('tabs.Wallet'));
  await expect(app.getText(app.t('wallet.guestTitle'))).toBeVisible();
  await captureScreen('wallet-guest');
});

test('the way to a checkpoint', async ({ app, api, captureScreen }) => {
  await app.open({
    session: await api.createSeededSession('commuter'),
    path: `/w/${POSTMAN_WORLDS.en.id}`,
  });
  const continueLabel = app.t('worlds.continue', { order: 3, total: 6 });
  await expect(app.getButton(continueLabel)).toBeVisible();
  await captureScreen('worlds-detail');
  await app.pressButton('A tower on the square');
  await expect(app.getText(app.t('worlds.solvedPuzzle'))).toBeVisible();
  await captureScreen('worlds-checkpoint-recap');
  await app.pressButton(app.t('common.close'));

  await app.pressButton(continueLabel);
  await expect(app.getButton(app.t('worlds.blockers.tooFar'))).toBeVisible();
  await captureScreen('worlds-checkpoint-far');
  await app.setDevice({ position: { ...OPERA_HOUSE, accuracyM: 80 } });
  await expect(app.getButton(app.t('worlds.blockers.inaccurate'))).toBeVisible();
  await captureScreen('worlds-checkpoint-inaccurate');
  await app.setDevice({ locationAccess: 'denied' });
  await expect(app.getButton(app.t('worlds.blockers.noAccess'))).toBeVisible();
  await captureScreen('worlds-checkpoint-denied');
  await app.setDevice({ locationAccess: 'granted', position: OPERA_HOUSE });
  await expect(app.getText(app.t('worlds.proximity.arrived'))).toBeVisible();
  await captureScreen('worlds-checkpoint-arrived');
  await app.pressButton(app.t('worlds.blockers.choice'));
  await expect(app.page.getByRole('radio').last()).toBeInViewport({ ratio: 0.99 });
  await captureScreen('worlds-checkpoint-choice');

  await app.page.getByRole('radio').first().click();
  await pressUnlock(app);
  await expect(app.getText(app.t('errors.answer_incorrect'))).toBeVisible();
  await app.pressButton(app.t('worlds.showHint'));
  await captureScreen('worlds-checkpoint-wrong');
  await app.page.getByRole('radio').nth(1).click();
  await pressUnlock(app);
  await expect(app.getText(app.t('worlds.unlockedTitle', { order: 3 }))).toBeVisible();
  await captureScreen('worlds-unlocked');
});

test('a text puzzle with a reward', async ({ app, api, locale, captureScreen }) => {
  await openPostmanCheckpoint({ app, api, locale }, 4, POST_OFFICE);
  await app.fillField(app.t('worlds.answerLabel'), '1891');
  await app.getButton(app.t('worlds.showHint')).scrollIntoViewIfNeeded();
  await captureScreen('worlds-checkpoint-text');

  await pressUnlock(app);
  await expect(app.getText(app.t('worlds.rewardSaved'))).toBeVisible();
  await captureScreen('worlds-unlocked-reward');
});

test('a photo puzzle and the finale', async ({ app, api, locale, captureScreen }) => {
  await openPostmanCheckpoint({ app, api, locale }, 6, PARK);
  await app.getButton(app.t('worlds.photoPrivacy')).scrollIntoViewIfNeeded();
  await captureScreen('worlds-checkpoint-photo');

  await app.pressButton(app.t('worlds.photoPrivacy'));
  await app.pressButton(app.t('photos.shutter'));
  await pressUnlock(app);
  await app.pressButton(app.t('worlds.readEnding'));
  await expect(app.getText(app.t('worlds.finale.title'))).toBeVisible();
  await captureScreen('worlds-finale');
});

test('a sold-out reward and a long offer', async ({ app, api, captureScreen }) => {
  const reward = {
    ...COFFEE_REWARD,
    shopName: 'Tiệm Cà Phê Rang Xay và Bánh Ngọt Nhà Làm Cô Ba Tân Định',
    offer:
      'Một ly cà phê sữa đá cỡ lớn và một phần bánh flan nhà làm, áp dụng trước 11 giờ các ngày thường',
  };
  const world = await createPublishedWorld(await api.createSession(), {
    first: { reward },
    second: { reward: COFFEE_REWARD },
  });
  const session = await api.createSession();
  await unlockCheckpoints(session, world.id, [{ optionIndex: 1 }]);
  await unlockCheckpoints(await api.createSession(), world.id, [
    { optionIndex: 1 },
    { optionIndex: 1 },
  ]);
  await app.open({ session, path: `/w/${world.id}`, device: { position: SECOND_POSITION } });
  await app.pressButton(app.t('worlds.continue', { order: 2, total: 2 }));
  await app.page.getByRole('radio').last().click();
  await pressUnlock(app);
  await expect(app.getText(app.t('worlds.rewardOutcomes.sold_out'))).toBeVisible();
  await captureScreen('worlds-unlocked-sold-out');

  await app.pressButton(app.t('worlds.readEnding'));
  await app.pressButton(app.t('worlds.finale.openWallet'));
  await expect(app.getText(reward.offer)).toBeVisible();
  await app.getText(app.t('exploration.levelUp.title', { level: 2 })).waitFor({ state: 'hidden' });
  await captureScreen('wallet-long');
});

test('a preview', async ({ app, api, captureScreen }) => {
  await app.open({ session: await api.createSeededSession('creator') });
  await app.pressTab(app.t('tabs.Worlds'));
  await app.pressButton(app.t('worlds.studioTitle'));
  await app.pressButton('Three Cups Before Noon');
  await app.pressButton(app.t('studio.preview'));
  await expect(app.getButton(app.t('worlds.preview.start'))).toBeVisible();
  await captureScreen('worlds-preview');

  await app.pressButton(app.t('worlds.preview.start'));
  await expect(app.getText(app.t('worlds.proximity.preview'))).toBeVisible();
  await captureScreen('worlds-preview-checkpoint');
});
