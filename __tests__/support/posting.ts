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
