import { blockUser } from '../../src/services/api/generated';
import { delayRequests, expectSkeleton } from '../support/loadingStates';
import { waitForToastDismissal } from '../support/posting';
import { expect, test } from '../support/screenshots';

async function openModeration(app, session) {
  await app.open({ session });
  await app.pressTab(app.t('tabs.Me'));
  await app.pressButton(app.t('account.destinations.Moderation.title'));
}

test('report', async ({ app, api, page, captureScreen }) => {
  const pin = await api.createPin(await api.createSession());
  await app.open({ session: await api.createSession(), path: `/p/${pin.id}` });
  await app.pressButton(app.t('common.report'));
  await page.getByRole('radio', { name: app.t('reports.reasons.spam.title') }).click();
  await captureScreen('report-reasons');

  await app.pressButton(app.t('reports.send'));
  await expect(app.getText(app.t('reports.thanksTitle'))).toBeVisible();
  await captureScreen('report-thanks');

  await app.pressButton(app.t('reports.block.action'));
  await app.getButton(app.t('common.cancel')).click({ trial: true });
  await captureScreen('report-block-question');

  await app.pressButton(new RegExp(`^${app.t('reports.block.confirm')}$`));
  await expect(app.getText(app.t('reports.block.undoHint'))).toBeVisible();
  await app.pressButton(app.t('common.done'));
  await expect(app.getText(app.t('reports.blocked.authorTitle'))).toBeVisible();
  await expect(page.getByText(app.t('reports.block.done'), { exact: true })).not.toBeInViewport();
  await captureScreen('blocked-author');
});

test('moderation', async ({ app, api, captureScreen }) => {
  await openModeration(app, await api.createSeededSession('moderator'));
  await expect(app.getButton(app.t('moderation.actions.dismiss'))).toBeVisible();
  await captureScreen('moderation-queue');

  await app.pressButton(app.t('moderation.actions.suspend'));
  await app.getButton(app.t('common.cancel')).click({ trial: true });
  await captureScreen('moderation-suspend-question');

  await app.pressButton(app.t('common.cancel'));
  await app.pressTab(app.t('moderation.tabs.history'));
  await expect(app.getButton(app.t('moderation.actions.unsuspend'))).toBeVisible();
  await captureScreen('moderation-history');
});

test('moderation with no reports', async ({ app, api, captureScreen }) => {
  await api.reset({ isSeeded: false });
  await openModeration(app, await api.createSession({ role: 'moderator' }));
  await expect(app.getText(app.t('moderation.emptyQueueTitle'))).toBeVisible();
  await captureScreen('moderation-queue-empty');

  await app.pressTab(app.t('moderation.tabs.history'));
  await expect(app.getText(app.t('moderation.emptyHistoryTitle'))).toBeVisible();
  await captureScreen('moderation-history-empty');
});

test('moderation while loading', async ({ app, api, page, captureScreen }) => {
  await delayRequests(page, '/moderation/queue');
  await openModeration(app, await api.createSession({ role: 'moderator' }));
  await expectSkeleton(app);
  await captureScreen('moderation-queue-loading');
});

test('blocked people', async ({ app, api, captureScreen }) => {
  const session = await api.createSession();
  const { user } = await api.createSession({ displayName: 'Vay Nhanh 24h' });
  await blockUser({ client: session.client, path: { id: user.id } });
  await app.open({ session });
  await app.pressTab(app.t('tabs.Me'));
  await app.pressButton(app.t('settings.title'));
  await app.pressButton(app.t('settings.destinations.BlockedUsers'));
  await expect(app.getText('Vay Nhanh 24h')).toBeVisible();
  await captureScreen('blocked-list');

  await app.pressButton(app.t('reports.unblock.action'));
  await waitForToastDismissal(app, app.t('reports.unblock.done'));
  await expect(app.getText(app.t('reports.blocked.emptyTitle'))).toBeVisible();
  await captureScreen('blocked-empty');
});
