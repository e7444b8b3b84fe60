import { addDays } from 'date-fns';
import { DEFAULT_POSITION } from '../../dev/fakes/FakeDevice';
import { confirmPin } from '../../src/services/api/generated';
import { delayRequests, expectSkeleton } from '../support/loadingStates';
import { moveNorth } from '../support/positions';
import { attachPhoto, chooseOption, openDropPin } from '../support/posting';
import { expect, test } from '../support/screenshots';

const BEN_THANH_GATE = { lat: 10.7732, lng: 106.6976, accuracyM: 12 };

test('drop pin', async ({ app, api, page, captureScreen }) => {
  const { lat, lng } = moveNorth(40, BEN_THANH_GATE);
  await api.createPin(await api.createSession(), { lat, lng });
  await app.open({
    session: await api.createSeededSession('commuter'),
    device: { position: BEN_THANH_GATE },
  });
  await app.pressButton(app.t('map.dropPin'));
  await expect(app.getButton(app.t('posting.move'))).toBeVisible();
  await captureScreen('posting-blank');

  await chooseOption(app, 'categories.property');
  await app.pressButton(app.t('posting.post'));
  await expect(app.getText(app.t('common.required'))).toBeVisible();
  await captureScreen('posting-invalid');

  await chooseOption(app, 'categories.flooding');
  await chooseOption(app, 'hazards.depths.exhaust.title');
  await expect(app.getButton(app.t('posting.confirmDuplicate'))).toBeVisible();
  await captureScreen('posting-flood-duplicate');

  await chooseOption(app, 'categories.food');
  await app.fillField(app.t('posting.title'), 'Bò lá lốt stall by the north gate');
  await captureScreen('posting-food');

  await app.pressButton(app.t('posting.move'));
  await expect(app.getButton(app.t('posting.useSpot'))).toBeVisible();
  await captureScreen('posting-location');
  await app.panMap(moveNorth(2200, BEN_THANH_GATE), 13.5);
  await expect(app.getButton(app.t('posting.useSpot'))).toBeDisabled();
  await captureScreen('posting-location-too-far');
  await app.pressButton(app.t('common.back'));

  await chooseOption(app, 'categories.event');
  await attachPhoto(app);
  await app.pressButton(app.t('posting.time'));
  await app.pressButton(app.t('posting.community'));
  await expect(app.getText(app.t('posting.communityTitle'))).toBeVisible();
  await captureScreen('posting-community');
  await app.pressButton(app.t('common.cancel'));
  await expect(app.getText(app.t('posting.communityTitle'))).toBeHidden();
  await captureScreen('posting-event');

  await page.getByLabel(app.t('posting.startsAt'), { exact: true }).fill('2020-01-15T19:30');
  await expect(app.getText(app.t('posting.checkTime'))).toBeVisible();
  await captureScreen('posting-event-invalid');
});

test('drop pin without a fix', async ({ app, api, captureScreen }) => {
  await app.open({
    session: await api.createSeededSession('commuter'),
    device: { position: null },
  });
  await openDropPin(app, 'traffic');
  await app.getText(app.t('posting.locating')).scrollIntoViewIfNeeded();
  await captureScreen('posting-locating');

  await expect(app.getText(app.t('posting.locatingFailed'))).toBeVisible();
  await captureScreen('posting-no-fix');
});

test('my pins and editing', async ({ app, api, captureScreen }) => {
  const session = await api.createSeededSession('commuter');
  await api.createPin(session, {
    category: 'deal',
    title: 'Mua 1 tặng 1 trà đào',
    body: 'Đến hết Chủ nhật.',
  });
  await api.createPin(session, {
    category: 'event',
    title: 'Đêm nhạc acoustic trên sân thượng chung cư 42 Nguyễn Huệ, vào cửa tự do',
    eventAt: addDays(Date.now(), 2).toISOString(),
  });
  await app.open({ session });
  await app.pressTab(app.t('tabs.Me'));
  await app.pressButton(app.t('posting.myPinsTitle'));
  await expect(app.getText(app.t('posting.statuses.active'))).toBeVisible();
  await captureScreen('posting-my-pins');

  await app.pressButton(/Mua 1 tặng 1 trà đào/);
  await app.pressButton(app.t('common.edit'));
  await expect(app.getText(app.t('posting.editTitle'))).toBeVisible();
  await captureScreen('posting-edit');

  await app.setDevice({ isConnected: false });
  await app.pressButton(app.t('common.save'));
  await expect(app.getText(app.t('posting.notSaved'))).toBeVisible();
  await captureScreen('posting-edit-offline');
});

test('my pins, empty', async ({ app, api, captureScreen }) => {
  await app.open({ session: await api.createSession() });
  await app.pressTab(app.t('tabs.Me'));
  await app.pressButton(app.t('posting.myPinsTitle'));
  await expect(app.getText(app.t('posting.myPinsEmptyTitle'))).toBeVisible();
  await captureScreen('posting-my-pins-empty');
});

test('my pins that load and fail', async ({ app, api, page, captureScreen }) => {
  const failRequests = await delayRequests(page, '/me/pins');
  await app.open({ session: await api.createSession() });
  await app.pressTab(app.t('tabs.Me'));
  await app.pressButton(app.t('posting.myPinsTitle'));
  await expectSkeleton(app);
  await captureScreen('posting-my-pins-loading');

  failRequests();
  await expect(app.getButton(app.t('common.retry'))).toBeVisible();
  await captureScreen('posting-my-pins-error');
});

test('editing a confirmed pin', async ({ app, api, captureScreen }) => {
  const session = await api.createSession();
  const pin = await api.createPin(session, { body: 'Làn phải ngập nặng nhất.' });
  const { client } = await api.createSession();
  await confirmPin({ client, path: { id: pin.id }, body: { devicePosition: DEFAULT_POSITION } });
  await app.open({ session, path: `/p/${pin.id}` });
  await app.pressButton(app.t('common.edit'));
  await expect(app.getText(app.t('errors.pin_locked'))).toBeVisible();
  await captureScreen('posting-edit-locked');
});
