import { expect } from '@playwright/test';

/** Presses the radio button whose label has the translation key `key`. */
export async function chooseOption(app, key) {
  await app.page.getByRole('radio', { name: app.t(key) }).click();
}

export async function openDropPin(app, category) {
  await app.pressButton(app.t('map.dropPin'));
  await chooseOption(app, `categories.${category}`);
}

/** Opens Drop Pin and fills it in with two taps. */
export async function writeFloodReport(app, floodDepth = 'exhaust') {
  await openDropPin(app, 'flooding');
  await chooseOption(app, `hazards.depths.${floodDepth}.title`);
}

export async function attachPhoto(app) {
  await app.pressButton(app.t('posting.photo'));
  await app.pressButton(app.t('photos.chooseFromGallery'));
  await expect(app.getButton(app.t('photos.remove'))).toBeVisible();
}

/** Waits until the toast `message` has slid in and out again. */
export async function waitForToastDismissal(app, message) {
  await expect(app.getText(message)).toBeInViewport();
  await expect(app.getText(message)).not.toBeInViewport();
}

/** Posts the form while offline and waits for the map, whose layout and camera change on return. */
export async function queueDraft(app) {
  await app.pressButton(app.t('posting.post'));
  await waitForToastDismissal(app, app.t('drafts.queued'));
}
