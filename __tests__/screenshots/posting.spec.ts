import { DEFAULT_POSITION } from '../../dev/fakes/FakeDevice';
import { confirmPin } from '../../src/services/api/generated';
import { moveNorth } from '../support/positions';
import { expect, test } from '../support/screenshots';

const STALE_DRAFT_AGE_MS = 40 * 60_000;
const BEN_THANH_GATE = { lat: 10.7732, lng: 106.6976, accuracyM: 12 };

const chooseOption = (app, key) => app.page.getByRole('radio', { name: app.t(key) }).click();

async function openDropPin(app, category) {
  await app.pressButton(app.t('map.dropPin'));
  await chooseOption(app, `categories.${category}`);
}

async function attachPhoto(app) {
  await app.pressButton(app.t('posting.photo'));
  await app.pressButton(app.t('photos.chooseFromGallery'));
  await expect(app.getButton(app.t('photos.remove'))).toBeVisible();
}

test('drop pin', async ({ app, api, captureScreen }) => {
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
  await app.panMap(moveNorth(2200, BEN_THANH_GATE), 13);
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
});

test('drop pin without a fix', async ({ app, api, captureScreen }) => {
  await app.open({
    session: await api.createSeededSession('commuter'),
    device: { position: null },
  });
  await openDropPin(app, 'traffic');
  await expect(app.getText(app.t('posting.locatingFailed'))).toBeVisible();
  await captureScreen('posting-no-fix');
});

test('drafts', async ({ app, api, captureScreen }) => {
  await app.open({ session: await api.createSeededSession('commuter') });
  await expect.poll(() => app.getMapFeatures('pins')).not.toEqual([]);
  await app.setDevice({ isConnected: false });
  await openDropPin(app, 'flooding');
  await chooseOption(app, 'hazards.depths.seat.title');
  await app.fillField(app.t('posting.body'), 'Làn phải ngập nặng nhất. Lê Thánh Tôn vẫn khô.');
  await attachPhoto(app);
  await app.pressButton(app.t('posting.post'));
  await expect.poll(() => app.getMapFeatures('drafts')).not.toEqual([]);
  await expect(app.getText(app.t('drafts.queued'))).not.toBeInViewport();
  await captureScreen('drafts-map');

  await app.pressMapFeature('drafts', DEFAULT_POSITION);
  await expect(app.getText(app.t('drafts.pendingHint'))).toBeVisible();
  await captureScreen('drafts-pending');

  await app.setDevice({ position: moveNorth(3000), isConnected: true });
  await expect(app.getButton(app.t('drafts.sendAgain'))).toBeVisible();
  await captureScreen('drafts-refused');

  await app.pressButton(app.t('common.discard'));
  await expect(app.getText(app.t('drafts.discardTitle'))).toBeVisible();
  await app.pressButton(app.t('common.discard'));
  await expect(app.getText(app.t('drafts.emptyTitle'))).toBeVisible();
  await captureScreen('drafts-empty');
});

test('my pins and editing', async ({ app, api, captureScreen }) => {
  const session = await api.createSeededSession('commuter');
  await api.createPin(session, {
    category: 'deal',
    title: 'Mua 1 tặng 1 trà đào',
    body: 'Đến hết Chủ nhật.',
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
});

test('a stale draft', async ({ app, api, captureScreen }) => {
  await app.open({ session: await api.createSession(), device: { isConnected: false } });
  await openDropPin(app, 'flooding');
  await chooseOption(app, 'hazards.depths.seat.title');
  await app.pressButton(app.t('posting.post'));
  await app.pressMapFeature('drafts', DEFAULT_POSITION);
  await expect(app.getText(app.t('drafts.pendingHint'))).toBeVisible();
  await api.setClockOffset(STALE_DRAFT_AGE_MS);
  await app.page.clock.setSystemTime(Date.now() + STALE_DRAFT_AGE_MS);
  await app.setDevice({ isConnected: true });
  await app.getButton(app.t('drafts.decideLater')).click({ trial: true });
  await captureScreen('drafts-stale-question');

  await app.pressButton(app.t('drafts.decideLater'));
  await expect(app.getButton(app.t('drafts.decideLater'))).toBeHidden();
  await expect(app.getText(app.t('drafts.staleHint'))).toBeVisible();
  await captureScreen('drafts-stale');
});

test('my pins, empty', async ({ app, api, captureScreen }) => {
  await app.open({ session: await api.createSession() });
  await app.pressTab(app.t('tabs.Me'));
  await app.pressButton(app.t('posting.myPinsTitle'));
  await expect(app.getText(app.t('posting.myPinsEmptyTitle'))).toBeVisible();
  await captureScreen('posting-my-pins-empty');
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

test('private zones', async ({ app, api, captureScreen }) => {
  await app.open({ session: await api.createSeededSession('commuter') });
  await app.pressTab(app.t('tabs.Me'));
  await app.pressButton(app.t('settings.title'));
  await app.pressButton(app.t('privateZones.title'));
  await expect(app.getText(app.t('privateZones.emptyTitle'))).toBeVisible();
  await captureScreen('zones-empty');

  await app.pressButton(app.t('privateZones.add'));
  await expect(app.getText(app.t('privateZones.dragHint'))).toBeVisible();
  await captureScreen('zones-editor');

  await app.pressButton(app.t('privateZones.save'));
  await expect(app.getButton(app.t('privateZones.defaultName'))).toBeVisible();
  await captureScreen('zones-list');

  await app.restart();
  await openDropPin(app, 'flooding');
  await chooseOption(app, 'hazards.depths.ankle.title');
  await app.pressButton(app.t('posting.post'));
  await app.getButton(app.t('posting.postAnyway')).click({ trial: true });
  await captureScreen('zones-question');
});
