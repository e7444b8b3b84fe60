import { randomUUID } from 'node:crypto';
import { createModerationAction } from '../../src/services/api/generated';
import { delayRequests, expectSkeleton } from '../support/loadingStates';
import { createTestPlace } from '../support/placeFactories';
import { moveNorth } from '../support/positions';
import { expect, test } from '../support/screenshots';

const LONG_NAME = 'Quán cơm tấm sườn bì chả Bà Bảy Mập, hẻm 42 Nguyễn Huệ, bán từ 5 giờ sáng';

async function openFromSearch(app, { name }) {
  await app.pressButton(app.t('map.search'));
  await app.fillField(app.t('map.search'), name);
  await app.page.getByRole('button', { name }).first().click();
}

test('a Place page that loads and fails', async ({ app, api, page, captureScreen }) => {
  const place = await createTestPlace(await api.createSession(), { name: LONG_NAME });
  const failRequests = await delayRequests(page, `/places/${place.id}`);
  await app.open();
  await openFromSearch(app, place);
  await expectSkeleton(app);
  await captureScreen('places-page-loading');

  failRequests();
  await expect(app.getButton(app.t('common.retry'))).toBeVisible();
  await captureScreen('places-page-error');
});

test('a Place page for a guest without location', async ({ app, api, captureScreen }) => {
  const place = await createTestPlace(await api.createSession(), {
    name: LONG_NAME,
    type: 'other',
    ...moveNorth(900),
  });
  await app.open({ device: { locationAccess: 'denied' } });
  await openFromSearch(app, place);
  await expect(app.getText(app.t('places.memories.emptyTitle'))).toBeVisible();
  await captureScreen('places-page-long-name');

  await app.setDevice({ isConnected: false });
  await expect(app.getText(app.t('places.offlineMessage'))).toBeVisible();
  await captureScreen('places-page-offline');
});

test('a hidden place as its creator', async ({ app, api, captureScreen }) => {
  const session = await api.createSession();
  const place = await createTestPlace(session, { name: 'Vườn cô Tám', type: 'park' });
  await app.open({ session });
  await app.pressButton(app.t('map.search'));
  await expect(app.getButton(place.name)).toBeVisible();
  await createModerationAction({
    client: (await api.createSeededSession('moderator')).client,
    body: { id: randomUUID(), action: 'hide', targetType: 'place', targetId: place.id },
  });
  await app.pressButton(place.name);
  await expect(app.getText(app.t('places.hiddenTitle'))).toBeVisible();
  await captureScreen('places-page-hidden');
});
