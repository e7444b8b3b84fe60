import { delayRequests, expectSkeleton } from '../support/loadingStates';
import { expect, test } from '../support/screenshots';
import { expireSessionOnRetry } from '../support/sessionExpiry';
import { createCreatorWorld, openFromMeTab } from '../support/studio';
import { COFFEE_REWARD } from '../support/worlds';

function scrollToTop(app, heading) {
  return app.page
    .getByRole('heading', { name: heading, exact: true })
    .evaluate((element) => element.scrollIntoView());
}

test('a first World', async ({ app, api, captureScreen }) => {
  await app.open({ session: await api.createSession() });
  await openFromMeTab(app, 'studio.title');
  await expect(app.getText(app.t('studio.introduction.title'))).toBeVisible();
  await captureScreen('studio-empty');

  await app.pressButton(app.t('studio.newWorld'));
  await expect(app.getText(app.t('studio.saveStates.blank'))).toBeVisible();
  await captureScreen('studio-new-world');

  await app.fillField(app.t('studio.world.title'), 'Hẻm cà phê Sài Gòn');
  await app.pressButton(app.t('studio.route.add'));
  await expect(app.getButton(app.t('studio.location.confirm'))).toBeVisible();
  await captureScreen('studio-location');

  await app.pressButton(app.t('studio.location.confirm'));
  await expect(app.getText(app.t('studio.location.change'))).toBeVisible();
  await captureScreen('studio-checkpoint');

  await scrollToTop(app, app.t('studio.puzzle.title'));
  await captureScreen('studio-puzzle-choice');
  await app.pressTab(app.t('studio.puzzle.types.text'));
  await app.fillField(app.t('studio.puzzle.answer', { order: 1 }), 'Đức Bà');
  await captureScreen('studio-puzzle-text');
  await app.pressTab(app.t('studio.puzzle.types.photo'));
  await captureScreen('studio-puzzle-photo');

  await app.pressButton(app.t('common.done'));
  await app.pressButton(app.t('studio.route.add'));
  await expect(app.getButton(app.t('studio.location.tooClose', { distanceM: 30 }))).toBeVisible();
  await captureScreen('studio-location-too-close');
});

test('a published World', async ({ app, api, captureScreen }) => {
  await app.open({ session: await api.createSeededSession('creator') });
  await openFromMeTab(app, 'studio.title');
  await expect(app.getText(app.t('studio.statuses.published'))).toBeVisible();
  await captureScreen('studio-list');

  await app.getText(app.t('studio.statuses.published')).click();
  await expect(app.getText(app.t('studio.stats.finished'))).toBeVisible();
  await captureScreen('studio-published');

  await scrollToTop(app, app.t('studio.route.title'));
  await captureScreen('studio-route');

  await app.pressButton(app.t('studio.route.reorder'));
  await app.pressButton(new RegExp(app.t('studio.route.moveUp', { title: '.+' })));
  await captureScreen('studio-reorder');

  await app.pressButton(app.t('studio.actions.delete.label'));
  await expect(app.getButton(app.t('common.cancel'))).toBeInViewport({ ratio: 1 });
  await captureScreen('studio-delete');
});

test('a draft with errors and a reward', async ({ app, api, captureScreen }) => {
  const session = await api.createSession();
  await createCreatorWorld(session, { checkpoints: [{ reward: COFFEE_REWARD }, { story: '' }] });
  await app.open({ session });
  await openFromMeTab(app, 'studio.title');
  await app.pressButton('Alley coffee trail');
  await app.pressButton(new RegExp(`^${app.t('studio.publish')}$`));
  await expect(app.getText(app.t('studio.errors.checkpoint', { order: 2 }))).toBeVisible();
  await scrollToTop(app, app.t('studio.route.title'));
  await captureScreen('studio-publish-error');

  await app.pressButton('Stop 1');
  await scrollToTop(app, app.t('studio.reward.title'));
  await captureScreen('studio-reward');

  await app.pressButton(app.t('studio.shopLink.share'));
  await app.getButton(app.t('studio.shopLink.revoke.label')).scrollIntoViewIfNeeded();
  await captureScreen('studio-shop-link');
});

test('a World that fails to load', async ({ app, api, page, captureScreen }) => {
  const session = await api.createSession();
  const world = await createCreatorWorld(session, { checkpoints: [{}, {}] });
  const failLoad = await delayRequests(page, `/worlds/${world.id}/editor`);
  await app.open({ session });
  await openFromMeTab(app, 'studio.title');
  await app.pressButton(world.title);
  await expectSkeleton(app);
  await captureScreen('studio-editor-loading');

  failLoad();
  await expect(app.getButton(app.t('common.retry'))).toBeVisible();
  await captureScreen('studio-editor-error');

  await page.unrouteAll();
  await app.pressButton(app.t('common.retry'));
  const failSave = await delayRequests(page, `/worlds/${world.id}/checkpoints`);
  failSave();
  await app.fillField(app.t('studio.world.title'), 'Hẻm cà phê Sài Gòn');
  await expect(app.getText(app.t('studio.saveStates.failed'))).toBeVisible();
  await captureScreen('studio-save-error');
});

test('a list that fails to load', async ({ app, api, page, captureScreen }) => {
  const session = await api.createSession();
  const failRequests = await delayRequests(page, '/me/worlds');
  await app.open({ session });
  await openFromMeTab(app, 'studio.title');
  await expectSkeleton(app);
  await captureScreen('studio-loading');

  failRequests();
  await expect(app.getButton(app.t('common.retry'))).toBeVisible();
  await captureScreen('studio-error');

  await expireSessionOnRetry(app, session);
  await captureScreen('studio-guest');
});
