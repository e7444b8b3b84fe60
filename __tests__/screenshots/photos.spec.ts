import { listMyPins } from '../../src/services/api/generated';
import { expect, test } from '../support/screenshots';

test('a photo from the camera to the viewer', async ({ app, api, page, captureScreen }) => {
  const session = await api.createSession();
  await app.open({ session });
  await app.pressButton(app.t('map.dropPin'));
  await page.getByRole('radio', { name: app.t('categories.property') }).click();
  await app.fillField(app.t('posting.title'), 'Shophouse to let on Pasteur');
  await app.pressButton(app.t('posting.photo'));
  await app.pressButton(app.t('photos.takePhoto'));
  await expect(app.getButton(app.t('photos.shutter'))).toBeEnabled();
  await captureScreen('photo-camera');

  await app.pressButton(app.t('photos.shutter'));
  await app.getButton(app.t('photos.remove')).scrollIntoViewIfNeeded();
  await captureScreen('photo-attachment');

  await app.pressButton(app.t('posting.post'));
  const listPins = async () => (await listMyPins({ client: session.client })).data.items;
  await expect.poll(listPins).toHaveLength(1);
  const [pin] = await listPins();
  await app.restart(`/p/${pin.id}`);
  await app.toggleSheetHeight();
  await expect(app.getButton(app.t('photos.view')).locator('img')).toBeVisible();
  await captureScreen('photo-pin');

  await app.pressButton(app.t('photos.view'));
  await expect(page.getByRole('img', { name: app.t('photos.photo') })).toBeVisible();
  await captureScreen('photo-viewer');
});
