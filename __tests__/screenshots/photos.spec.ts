import { openDropPin } from '../support/posting';
import { expect, test } from '../support/screenshots';

/** Fills in Drop Pin and opens the choice between camera and gallery. */
async function startPhotoPin(app, session) {
  await app.open({ session });
  await openDropPin(app, 'property');
  await app.fillField(app.t('posting.title'), 'Shophouse to let on Pasteur');
  await app.pressButton(app.t('posting.photo'));
}

test('a photo from the camera', async ({ app, api, captureScreen }) => {
  await startPhotoPin(app, await api.createSession());
  await expect(app.getButton(app.t('photos.takePhoto'))).toBeVisible();
  await captureScreen('photo-source');

  await app.pressButton(app.t('photos.takePhoto'));
  await expect(app.getButton(app.t('photos.shutter'))).toBeEnabled();
  await captureScreen('photo-camera');

  await app.pressButton(app.t('photos.shutter'));
  await app.getButton(app.t('photos.remove')).scrollIntoViewIfNeeded();
  await captureScreen('photo-attachment');
});

test('a denied camera permission', async ({ app, api, captureScreen }) => {
  await startPhotoPin(app, await api.createSession());
  await app.setDevice({ hasCameraAccess: false });
  await app.pressButton(app.t('photos.takePhoto'));
  await expect(app.getText(app.t('photos.cameraDeniedTitle'))).toBeVisible();
  await captureScreen('photo-camera-denied');
});

test('a photo from the gallery on a pin', async ({ app, api, page, captureScreen }) => {
  await startPhotoPin(app, await api.createSession());
  await app.pressButton(app.t('photos.chooseFromGallery'));
  await expect(app.getButton(app.t('photos.remove'))).toBeVisible();
  await app.pressButton(app.t('posting.post'));

  await app.toggleSheetHeight();
  await app.pressButton('Shophouse to let on Pasteur');
  await expect(app.getText(app.t('pins.ownTitle'))).toBeVisible();
  await app.toggleSheetHeight();
  await expect(app.getButton(app.t('photos.view')).locator('img')).toBeVisible();
  await captureScreen('photo-pin');

  await app.pressButton(app.t('photos.view'));
  await expect(page.getByRole('img', { name: app.t('photos.photo') })).toBeVisible();
  await captureScreen('photo-viewer');
});
