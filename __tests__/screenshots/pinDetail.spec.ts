import { randomUUID } from 'node:crypto';
import { createModerationAction, votePinGone } from '../../src/services/api/generated';
import { delayRequests, expectSkeleton } from '../support/loadingStates';
import { findSeededPin } from '../support/pinRequests';
import { moveNorth } from '../support/positions';
import { expect, test } from '../support/screenshots';

const FLOOD_TITLE = 'Lê Lợi is under water at Pasteur';

test('a flood', async ({ app, api, captureScreen }) => {
  const session = await api.createSession();
  const pin = await findSeededPin(session, FLOOD_TITLE);
  const device = { position: moveNorth(-110, { lat: pin.lat, lng: pin.lng - 0.001 }) };
  await app.open({ session, device, path: `/p/${pin.id}` });
  await expect(app.getButton(app.t('pins.confirmStates.ready'))).toBeEnabled();
  await captureScreen('pin-detail');

  await app.toggleSheetHeight();
  await expect(app.getText(app.t('hazards.historyTitle'))).toBeVisible();
  await captureScreen('pin-expanded');

  await app.pressButton(app.t('pins.gone.action'));
  await expect(app.getText(app.t('pins.gone.question'))).toBeVisible();
  await captureScreen('pin-gone-question');

  await app.pressButton(app.t('common.cancel'));
  await app.pressButton(new RegExp(`^${app.t('pins.comments.action')}$`));
  await expect(app.getButton(app.t('pins.comments.report'))).toBeVisible();
  await captureScreen('pin-comments');

  await app.restart(`/p/${pin.id}`);
  await app.pressButton(app.t('pins.confirmStates.ready'));
  await expect(app.getText(app.t('hazards.depthQuestion'))).toBeVisible();
  await captureScreen('pin-depth-question');
});

test('reasons that prevent a confirmation', async ({ app, api, captureScreen }) => {
  const pin = await api.createPin(await api.createSession(), {
    category: 'food',
    title: 'Xe bánh mì mới mở ngay cổng trường, pa tê nhà làm, bán từ 6 giờ sáng tới trưa',
  });
  await app.open({ device: { position: moveNorth(800) }, path: `/p/${pin.id}` });
  await expect(app.getButton(app.t('pins.confirmStates.tooFar'))).toBeVisible();
  await captureScreen('pin-too-far');

  await app.pressButton(new RegExp(`^${app.t('pins.comments.action')}$`));
  await expect(app.getText(app.t('pins.comments.emptyTitle'))).toBeVisible();
  await captureScreen('pin-comments-empty-guest');

  await app.setDevice({ locationAccess: 'denied' });
  await app.restart(`/p/${pin.id}`);
  await expect(app.getButton(app.t('pins.turnOnLocation'))).toBeVisible();
  await captureScreen('pin-no-location');

  await app.setDevice({ isConnected: false });
  await expect(app.getButton(app.t('pins.confirmStates.offline'))).toBeVisible();
  await captureScreen('pin-offline');
});

test('an upcoming event without location', async ({ app, api, captureScreen }) => {
  const pin = await api.createPin(await api.createSession(), {
    category: 'event',
    title: 'Acoustic night on Nguyễn Huệ',
    body: 'Bring a mat. We start by the fountain.',
    eventAt: new Date(Date.now() + 5 * 3_600_000).toISOString(),
  });
  await app.open({ device: { locationAccess: 'denied' }, path: `/p/${pin.id}` });
  await expect(app.getButton(app.t('pins.confirmStates.scheduled'))).toBeVisible();
  await captureScreen('pin-scheduled');
});

test('my own pin', async ({ app, api, captureScreen }) => {
  const session = await api.createSession();
  const pin = await api.createPin(session, { floodDepth: 'ankle' });
  await app.open({ session, path: `/p/${pin.id}` });
  await expect(app.getButton(app.t('pins.remove'))).toBeVisible();
  await captureScreen('pin-own');

  await app.pressButton(app.t('pins.remove'));
  await app.pressButton(app.t('pins.end.action'));
  await app.pressButton(app.t('pins.end.confirm'));
  await expect(app.getButton(app.t('pins.confirmStates.expired'))).toBeVisible();
  // Reopened, because Playwright scrolls the sheet's container to reach a button below the window.
  await app.restart(`/p/${pin.id}`);
  await expect(app.getButton(app.t('pins.confirmStates.expired'))).toBeVisible();
  await captureScreen('pin-expired');
});

test('a hidden pin', async ({ app, api, captureScreen }) => {
  const session = await api.createSession();
  const pin = await api.createPin(session, { category: 'deal', title: 'Giảm 90%, chỉ hôm nay' });
  const { client } = await api.createSeededSession('moderator');
  await createModerationAction({
    client,
    body: { id: randomUUID(), action: 'hide', targetType: 'pin', targetId: pin.id },
  });
  await app.open({ session, path: `/p/${pin.id}` });
  await expect(app.getText(app.t('pins.hiddenMessage'))).toBeVisible();
  await captureScreen('pin-hidden');
});

test('a pin that loads and fails', async ({ app, captureScreen, page }) => {
  const pinId = randomUUID();
  const failRequests = await delayRequests(page, `/pins/${pinId}`);
  await app.open({ path: `/p/${pinId}` });
  await expectSkeleton(app);
  await captureScreen('pin-loading');

  failRequests();
  await expect(app.getButton(app.t('common.retry'))).toBeVisible();
  await captureScreen('pin-error');
});

test('a pin that does not exist', async ({ app, captureScreen }) => {
  await app.open({ path: `/p/${randomUUID()}` });
  await expect(app.getText(app.t('pins.removedTitle'))).toBeVisible();
  await captureScreen('pin-not-found');
});

test('a pin in Time Machine', async ({ app, api, captureScreen }) => {
  await api.reset({ isSeeded: false });
  const pin = await api.createPin(await api.createSession(), { floodDepth: 'seat' });
  await api.setClockOffset(2.5 * 3_600_000);
  await app.open();
  await app.pressButton(app.t('map.tools.timeMachine'));
  await app.pressButton(app.t('timeMachine.hourBack'));
  await app.pressMapFeature('pins', pin);
  await expect(app.getText(app.t('pins.readOnlyMessage'))).toBeVisible();
  await captureScreen('pin-read-only');
});

test('a probably cleared pin', async ({ app, api, captureScreen }) => {
  const { id } = await api.createPin(await api.createSession());
  for (const { client } of [await api.createSession(), await api.createSession()]) {
    await votePinGone({ client, path: { id }, body: { devicePosition: moveNorth(50) } });
  }
  await app.open({ device: { position: moveNorth(-110) }, path: `/p/${id}` });
  await expect(app.getText(app.t('map.probablyCleared'))).toBeVisible();
  await captureScreen('pin-cleared');
});
