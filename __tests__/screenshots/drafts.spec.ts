import { DEFAULT_POSITION } from '../../dev/fakes/FakeDevice';
import { moveNorth } from '../support/positions';
import {
  attachPhoto,
  queueDraft,
  waitForToastDismissal,
  writeFloodReport,
} from '../support/posting';
import { expect, test } from '../support/screenshots';

const STALE_DRAFT_AGE_MS = 40 * 60_000;

test('drafts', async ({ app, api, captureScreen }) => {
  await app.open({ session: await api.createSeededSession('commuter') });
  await expect.poll(() => app.getMapFeatures('pins')).not.toEqual([]);
  await app.setDevice({ isConnected: false });
  await writeFloodReport(app, 'seat');
  await app.fillField(app.t('posting.body'), 'Làn phải ngập nặng nhất. Lê Thánh Tôn vẫn khô.');
  await attachPhoto(app);
  await queueDraft(app);
  await expect.poll(() => app.getMapFeatures('drafts')).not.toEqual([]);
  await captureScreen('drafts-map');

  await app.pressMapFeature('drafts', DEFAULT_POSITION);
  await expect(app.getText(app.t('drafts.pendingHint'))).toBeVisible();
  await captureScreen('drafts-pending');

  await app.pressButton(app.t('common.back'));
  await app.pressTab(app.t('tabs.Me'));
  await app.pressButton(app.t('posting.myPinsTitle'));
  await expect(app.getButton(app.t('common.retry'))).toBeVisible();
  await captureScreen('drafts-my-pins');

  await app.pressButton(app.t('common.back'));
  await app.pressButton(app.t('drafts.title'));
  await app.setDevice({ position: moveNorth(3000), isConnected: true });
  const title = app.t('posting.suggestions.flooding.first');
  await waitForToastDismissal(app, app.t('drafts.refused', { title }));
  await expect(app.getButton(app.t('drafts.sendAgain'))).toBeVisible();
  await captureScreen('drafts-refused');

  await app.pressButton(app.t('common.edit'));
  await app.pressButton(app.t('posting.post'));
  await expect(app.getText(app.t('posting.notPosted'))).toBeVisible();
  await captureScreen('drafts-edit-refused');

  await app.pressButton(app.t('common.close'));
  await app.pressButton(app.t('common.discard'));
  await expect(app.getText(app.t('drafts.discardTitle'))).toBeVisible();
  await app.pressButton(app.t('common.discard'));
  await expect(app.getText(app.t('drafts.emptyTitle'))).toBeVisible();
  await captureScreen('drafts-empty');
});

test('a stale draft', async ({ app, api, captureScreen }) => {
  await app.open({ session: await api.createSession(), device: { isConnected: false } });
  await writeFloodReport(app, 'seat');
  await queueDraft(app);
  await app.pressMapFeature('drafts', DEFAULT_POSITION);
  await expect(app.getText(app.t('drafts.pendingHint'))).toBeVisible();
  await api.setClockOffset(STALE_DRAFT_AGE_MS);
  await app.page.clock.setSystemTime(Date.now() + STALE_DRAFT_AGE_MS);
  await app.setDevice({ isConnected: true });
  await expect(app.getButton(app.t('drafts.decideLater'))).toBeVisible();
  await captureScreen('drafts-stale-question');

  await app.pressButton(app.t('drafts.decideLater'));
  await expect(app.getButton(app.t('drafts.decideLater'))).toBeHidden();
  await expect(app.getText(app.t('drafts.staleHint'))).toBeVisible();
  await captureScreen('drafts-stale');
});
