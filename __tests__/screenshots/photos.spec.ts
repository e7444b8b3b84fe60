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

test('a camera that fails', async ({ app, api, captureScreen }) => {
  await startPhotoPin(app, await api.createSession());
  await app.pressButton(app.t('photos.takePhoto'));
  await expect(app.getButton(app.t('photos.shutter'))).toBeEnabled();
  await app.setDevice({ hasCameraAccess: false });
  await app.pressButton(app.t('photos.shutter'));
  await expect(app.getText(app.t('photos.cameraFailedTitle'))).toBeVisible();
  await captureScreen('photo-camera-failed');
});

/** Posts a pin with a photo from the gallery and opens its expanded detail. */
async function openPhotoPin(app, session) {
  await startPhotoPin(app, session);
  await app.pressButton(app.t('photos.chooseFromGallery'));
  await expect(app.getButton(app.t('photos.remove'))).toBeVisible();
  await app.pressButton(app.t('posting.post'));

  await app.toggleSheetHeight();
  await app.pressButton('Shophouse to let on Pasteur');
  await expect(app.getText(app.t('pins.ownTitle'))).toBeVisible();
  await app.toggleSheetHeight();
}

test('a photo from the gallery on a pin', async ({ app, api, page, captureScreen }) => {
  await openPhotoPin(app, await api.createSession());
  await expect(app.getButton(app.t('photos.view')).locator('img')).toBeVisible();
  await captureScreen('photo-pin');

  await app.pressButton(app.t('photos.view'));
  await expect(page.getByRole('img', { name: app.t('photos.photo') })).toBeVisible();
  await captureScreen('photo-viewer');
});

test('a photo that fails to load', async ({ app, api, page, captureScreen }) => {
  await page.route(`${api.url}/photos/*`, (route) => route.abort());
  await openPhotoPin(app, await api.createSession());
  await app.pressButton(app.t('photos.view'));
  await expect(app.getText(app.t('common.errorTitle'))).toBeVisible();
  await captureScreen('photo-viewer-failed');
});
