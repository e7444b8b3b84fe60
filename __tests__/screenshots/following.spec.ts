import { randomUUID } from 'node:crypto';
import { createCommunity, createFollow } from '../../src/services/api/generated';
import { delayRequests, expectSkeleton } from '../support/loadingStates';
import { expect, test } from '../support/screenshots';

test('followed areas', async ({ app, api, captureScreen }) => {
  await app.open({ session: await api.createSeededSession('commuter') });
  await app.pressTab(app.t('tabs.Following'));
  await expect.poll(() => app.getMapFeatures('area-pins')).not.toEqual([]);
  await captureScreen('following-areas');

  await app.getButton(/^Chợ Bến Thành/).scrollIntoViewIfNeeded();
  await captureScreen('following-areas-scrolled');

  await app.pressButton(/^Ride to work/);
  await expect(app.getText(app.t('hazards.historyTitle'))).toBeVisible();
  await captureScreen('following-area');

  await app.pressButton(app.t('follows.edit'));
  await expect(app.getText(app.t('follows.editor.dragHint'))).toBeVisible();
  await captureScreen('following-area-editor');

  await app.getButton(app.t('follows.editor.delete')).scrollIntoViewIfNeeded();
  await captureScreen('following-area-editor-scrolled');

  await app.pressButton(app.t('common.close'));
  await app.setDevice({ isConnected: false });
  await expect(app.getText(app.t('common.outdated'))).toBeVisible();
  await captureScreen('following-area-offline');

  await app.pressButton(app.t('common.back'));
  await app.getText(app.t('common.outdated')).scrollIntoViewIfNeeded();
  await captureScreen('following-areas-offline');
});

test('Following for a guest', async ({ app, captureScreen }) => {
  await app.open();
  await app.pressTab(app.t('tabs.Following'));
  await expect(app.getText(app.t('follows.emptyTitle'))).toBeVisible();
  await captureScreen('following-areas-guest');

  await app.setDevice({ isConnected: false });
  await app.pressTab(app.t('communities.title'));
  await expect(app.getButton(app.t('common.retry'))).toBeVisible();
  await captureScreen('following-communities-offline');
});

test('communities', async ({ app, api, captureScreen }) => {
  await app.open({ session: await api.createSeededSession('commuter') });
  await app.pressTab(app.t('tabs.Following'));
  await app.pressTab(app.t('communities.title'));
  await expect(app.getText(app.t('communities.mine'))).toBeVisible();
  await expect(app.getText('Language Exchange')).toBeVisible();
  await captureScreen('following-communities');

  await app.pressButton(/Canh ngập Sài Gòn/);
  await expect(app.getText(app.t('communities.feed'))).toBeVisible();
  await expect(app.page.getByRole('progressbar')).toHaveCount(0);
  await captureScreen('following-community');

  await app.pressButton(app.t('common.more'));
  await app.getButton(app.t('communities.leave')).click({ trial: true });
  await captureScreen('following-community-menu');

  await app.pressButton(app.t('common.cancel'));
  await app.pressButton(app.t('common.back'));
  await app.fillField(app.t('communities.search'), 'kayak');
  await expect(app.getText(app.t('communities.noMatch'))).toBeVisible();
  await captureScreen('following-communities-no-match');

  await app.pressButton(app.t('communities.add'));
  await app.page.getByRole('radio', { name: app.t('communities.kinds.neighborhood') }).click();
  await captureScreen('following-community-new');

  await app.fillField(app.t('communities.form.name'), 'Riverside Runners');
  await app.pressButton(app.t('communities.form.create'));
  await expect(app.getText(app.t('errors.name_taken'))).toBeVisible();
  await captureScreen('following-community-new-error');
});

test('inbox', async ({ app, api, captureScreen }) => {
  await app.open({ session: await api.createSeededSession('commuter') });
  await app.pressButton(app.t('notifications.inbox.unreadLabel', { count: 3 }));
  await expect(app.getButton(app.t('notifications.inbox.markAllRead'))).toBeVisible();
  await captureScreen('following-inbox');

  await app.pressButton(app.t('notifications.settings.open'));
  await expect(app.getText(app.t('notifications.settings.byArea'))).toBeVisible();
  await captureScreen('following-notification-settings');

  await app.pressButton(app.t('notifications.turnOn'));
  await expect(app.getText(app.t('notifications.permission.grantedTitle'))).toBeVisible();
  await captureScreen('following-notification-settings-granted');

  await app.pressButton(app.t('common.back'));
  await app.pressButton(app.t('notifications.inbox.markAllRead'));
  await expect(app.getText(app.t('notifications.inbox.allRead'))).toBeVisible();
  await app.setDevice({ isConnected: false });
  await expect(app.getText(app.t('common.outdated'))).toBeVisible();
  await captureScreen('following-inbox-offline');
});

test('first follow', async ({ app, api, captureScreen }) => {
  await app.open({ session: await api.createSession() });
  await app.pressButton(app.t('notifications.inbox.title'));
  await expect(app.getText(app.t('notifications.inbox.emptyTitle'))).toBeVisible();
  await captureScreen('following-inbox-empty');

  await app.pressButton(app.t('common.back'));
  await app.pressTab(app.t('tabs.Following'));
  await expect(app.getText(app.t('follows.emptyTitle'))).toBeVisible();
  await captureScreen('following-areas-empty');

  await app.pressButton(app.t('follows.add'));
  await app.pressButton(app.t('follows.editor.create'));
  await expect(app.getText(app.t('common.required'))).toBeVisible();
  await captureScreen('following-area-editor-error');

  await app.pressButton(app.t('follows.editor.suggestions.home'));
  await app.pressButton(app.t('follows.editor.create'));
  await app.getButton(app.t('notifications.turnOn')).click({ trial: true });
  await captureScreen('following-permission-offer');
});

test('long names with no pins', async ({ app, api, captureScreen }) => {
  const session = await api.createSession();
  const { client } = session;
  const label = 'Đường từ nhà ông bà ngoại tới trường tiểu học của bé Na';
  const name = 'Cư dân chung cư Nguyễn Thiện Thuật, lô A đến lô K';
  const area = { lat: 10.7835, lng: 106.6745, radiusM: 300, categories: [], notify: false };
  await createFollow({ client, body: { id: randomUUID(), label, ...area } });
  const founder = await api.createSession();
  const community = { id: randomUUID(), name, kind: 'neighborhood' };
  await createCommunity({ client: founder.client, body: community });
  await app.open({ session });
  await app.pressTab(app.t('tabs.Following'));
  await expect(app.getText(label)).toBeVisible();
  await captureScreen('following-areas-long');

  await app.pressButton(label);
  await app.getText(app.t('follows.quietMessage')).scrollIntoViewIfNeeded();
  await captureScreen('following-area-quiet');

  await app.pressButton(app.t('common.back'));
  await app.pressTab(app.t('communities.title'));
  await app.pressButton(name);
  await expect(app.getText(app.t('communities.emptyFeedTitle'))).toBeVisible();
  await captureScreen('following-community-empty');
});

test('Following with a failing server', async ({ app, api, page, captureScreen }) => {
  const failFollows = await delayRequests(page, '/follows');
  await app.open({ session: await api.createSession() });
  await app.pressTab(app.t('tabs.Following'));
  await expectSkeleton(app);
  await captureScreen('following-areas-loading');

  failFollows();
  await expect(app.getButton(app.t('common.retry'))).toBeVisible();
  await captureScreen('following-areas-error');

  await delayRequests(page, '/notifications');
  await app.pressTab(app.t('tabs.Map'));
  await app.pressButton(app.t('notifications.inbox.title'));
  await expectSkeleton(app);
  await captureScreen('following-inbox-loading');
});
