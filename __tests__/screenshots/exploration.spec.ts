import { LEVEL_UP_DURATION_MS } from '../../src/constants/exploration';
import { delayRequests, expectSkeleton } from '../support/loadingStates';
import { moveNorth } from '../support/positions';
import { expect, test } from '../support/screenshots';
import { expireSessionOnRetry } from '../support/sessionExpiry';
import { openFromMeTab } from '../support/studio';

/** Drops the page's timers of `delayMs`. Pausing the clock would also stop the map and axe. */
function disableTimers(page, delayMs) {
  return page.evaluate((disabledDelayMs) => {
    const startTimer = window.setTimeout;
    window.setTimeout = (callback, delay, ...values) =>
      delay === disabledDelayMs ? 0 : startTimer(callback, delay, ...values);
  }, delayMs);
}

test('My World of a regular explorer', async ({ app, api, captureScreen }) => {
  await app.open({ session: await api.createSeededSession('commuter') });
  await openFromMeTab(app, 'exploration.title');
  await expect(app.getText(app.t('exploration.achievementsTitle'))).toBeVisible();
  await captureScreen('exploration-map');

  await app.toggleSheetHeight();
  const lastAchievement = app.getButton(app.t('exploration.achievements.cells_1000.title'));
  await expect(lastAchievement).toBeInViewport({ ratio: 1 });
  await captureScreen('exploration-achievements');

  await lastAchievement.click();
  await expect(app.getButton(app.t('common.close'))).toBeInViewport({ ratio: 1 });
  await captureScreen('exploration-achievement');
});

test('My World of a new explorer', async ({ app, api, captureScreen }) => {
  const session = await api.createSession();
  await app.open({ session, device: { locationAccess: 'denied' } });
  await openFromMeTab(app, 'exploration.title');
  await expect(app.getText(app.t('exploration.notices.noLocation.title'))).toBeVisible();
  await captureScreen('exploration-location-denied');

  await app.setDevice({ locationAccess: 'granted', position: { ...moveNorth(0), accuracyM: 80 } });
  await app.restart();
  await openFromMeTab(app, 'exploration.title');
  await expect(app.getText(app.t('exploration.notices.inaccurate.title'))).toBeVisible();
  await captureScreen('exploration-inaccurate');
});

test('My World that fails to load', async ({ app, api, page, captureScreen }) => {
  const session = await api.createSession();
  const failRequests = await delayRequests(page, '/me/exploration');
  await app.open({ session });
  await openFromMeTab(app, 'exploration.title');
  await expectSkeleton(app);
  await captureScreen('exploration-loading');

  failRequests();
  await expect(app.getButton(app.t('common.retry'))).toBeVisible();
  await captureScreen('exploration-error');

  await expireSessionOnRetry(app, session);
  await captureScreen('exploration-guest');
});

test('level-up', async ({ app, api, captureScreen }) => {
  const session = await api.createSession();
  await app.open({ session });
  await openFromMeTab(app, 'exploration.title');
  await expect(app.getText(/^1 XP/)).toBeVisible();
  await expect(app.getText(app.t('exploration.notices.empty.title'))).toBeVisible();
  await captureScreen('exploration-empty');

  await disableTimers(app.page, LEVEL_UP_DURATION_MS);
  await Promise.all(Array.from({ length: 5 }, () => api.createPin(session)));
  await app.setDevice({ position: moveNorth(160) });
  await expect(app.getText(app.t('exploration.levelUp.title', { level: 2 }))).toBeVisible();
  await captureScreen('exploration-level-up');
});
