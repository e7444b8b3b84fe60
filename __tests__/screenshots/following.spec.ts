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
  await expect(app.getText(app.t('follows.outdated'))).toBeVisible();
  await captureScreen('following-area-offline');

  await app.pressButton(app.t('common.back'));
  await app.getText(app.t('follows.outdated')).scrollIntoViewIfNeeded();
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
  await captureScreen('following-communities-error');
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

  await app.pressButton(app.t('common.back'));
  await app.pressButton(app.t('communities.add'));
  await app.page.getByRole('radio', { name: app.t('communities.kinds.neighborhood') }).click();
  await captureScreen('following-community-new');
});

test('inbox', async ({ app, api, captureScreen }) => {
  await app.open({ session: await api.createSeededSession('commuter') });
  await app.pressButton(app.t('notifications.inbox.unreadLabel', { count: 3 }));
  await expect(app.getButton(app.t('notifications.inbox.markAllRead'))).toBeVisible();
  await captureScreen('following-inbox');

  await app.pressButton(app.t('notifications.settings.open'));
  await expect(app.getText(app.t('notifications.settings.byArea'))).toBeVisible();
  await captureScreen('following-notification-settings');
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
  await app.pressButton(app.t('follows.editor.suggestions.home'));
  await app.pressButton(app.t('follows.editor.create'));
  await app.getButton(app.t('notifications.turnOn')).click({ trial: true });
  await captureScreen('following-permission-offer');
});

test('stored data', async ({ app, api, captureScreen }) => {
  await app.open({ session: await api.createSeededSession('commuter') });
  await app.page.getByRole('tab').last().click();
  await app.pressButton(app.t('settings.title'));
  await app.pressButton(app.t('settings.destinations.MyData'));
  await app.pressButton(app.t('myData.sections.follows.title'));
  await captureScreen('following-my-data');

  await app.getText(app.t('myData.phone.footer')).scrollIntoViewIfNeeded();
  await captureScreen('following-my-data-phone');
});
