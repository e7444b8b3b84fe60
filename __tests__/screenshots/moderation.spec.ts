import { blockUser } from '../../src/services/api/generated';
import { expect, test } from '../support/screenshots';

test('report', async ({ app, api, page, captureScreen }) => {
  const pin = await api.createPin(await api.createSession());
  await app.open({ session: await api.createSession(), path: `/p/${pin.id}` });
  await app.pressButton(app.t('common.report'));
  await page.getByRole('radio', { name: app.t('reports.reasons.spam.title') }).click();
  await captureScreen('report-reasons');

  await app.pressButton(app.t('reports.send'));
  await expect(app.getText(app.t('reports.thanksTitle'))).toBeVisible();
  await captureScreen('report-thanks');
});

test('moderation', async ({ app, api, captureScreen }) => {
  await app.open({ session: await api.createSeededSession('moderator') });
  await app.pressTab(app.t('tabs.Me'));
  await app.pressButton(app.t('account.destinations.Moderation.title'));
  await expect(app.getButton(app.t('moderation.actions.dismiss'))).toBeVisible();
  await captureScreen('moderation-queue');

  await app.pressTab(app.t('moderation.tabs.history'));
  await expect(app.getButton(app.t('moderation.actions.unsuspend'))).toBeVisible();
  await captureScreen('moderation-history');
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
  await expect(app.getText(app.t('reports.blocked.emptyTitle'))).toBeVisible();
  await captureScreen('blocked-empty');
});
