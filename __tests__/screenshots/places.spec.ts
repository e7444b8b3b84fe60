import { DEFAULT_POSITION } from '../../dev/fakes/FakeDevice';
import { searchMap } from '../../src/services/api/generated';
import { expect, test } from '../support/screenshots';

async function searchFor(app, text) {
  await app.fillField(app.t('map.search'), text);
}

async function openFirstResult(app, api, query, locale) {
  const { data } = await searchMap({ client: api.guest, query: { ...DEFAULT_POSITION, query } });
  const [{ name, nameVi }] = data.places;
  await searchFor(app, query);
  await expect(app.getText(app.t('search.places'))).toBeVisible();
  await app.page
    .getByRole('button', { name: (locale === 'vi' && nameVi) || name })
    .first()
    .click();
  await expect(app.getButton(app.t('places.directions'))).toBeVisible();
  await expect(app.page.getByRole('progressbar')).toHaveCount(0);
}

test('search and the Place page', async ({ app, api, captureScreen, locale }) => {
  await app.open({ session: await api.createSeededSession('commuter') });
  await expect.poll(() => app.getMapFeatures('places')).not.toEqual([]);
  await captureScreen('places-markers');

  await app.pressButton(app.t('map.search'));
  await expect(app.getText(app.t('search.nearYou'))).toBeVisible();
  await expect(app.page.getByRole('textbox')).toBeFocused();
  await captureScreen('search-nearby');

  await searchFor(app, 'cho');
  await expect(app.getText(app.t('search.pins'))).toBeVisible();
  await captureScreen('search-results');

  await openFirstResult(app, api, 'cho ben thanh', locale);
  await captureScreen('places-page');

  await app.page
    .getByRole('button', { name: app.t('places.memories.report') })
    .last()
    .scrollIntoViewIfNeeded();
  await captureScreen('places-memories');

  await app.pressButton(app.t('places.addMemory'));
  await app.pressButton(app.t('places.composer.submit'));
  await expect(app.getText(app.t('places.composer.required'))).toBeVisible();
  await captureScreen('places-composer-empty');

  await app.fillField(app.t('places.composer.label'), 'Chè ở cửa Tây vẫn ngon như hồi nhỏ.');
  await app.pressButton(app.t('photos.add'));
  await app.pressButton(app.t('photos.chooseFromGallery'));
  await expect(app.getButton(app.t('photos.remove'))).toBeVisible();
  await captureScreen('places-composer');

  await app.pressButton(app.t('places.composer.submit'));
  await expect(app.getButton(app.t('places.directions'))).toBeVisible();
  // A restart removes the toast, which would cover the photo.
  await app.restart();
  await app.pressButton(app.t('map.search'));
  await openFirstResult(app, api, 'cho ben thanh', locale);
  await captureScreen('places-page-photo');
});

test('adding a place', async ({ app, api, captureScreen, page }) => {
  await app.open({ session: await api.createSeededSession('commuter') });
  await app.pressButton(app.t('map.search'));
  await searchFor(app, 'Xôi Bảy Mập');
  await expect(app.getText(app.t('search.emptyMessage'))).toBeVisible();
  await captureScreen('search-empty');

  await app.pressButton(app.t('search.addPlace'));
  await expect(app.getText(app.t('places.add.pointTitle'))).toBeVisible();
  await captureScreen('places-add-point');

  await app.panMap({ lat: 10.773, lng: 106.6985 });
  await app.pressButton(app.t('posting.useSpot'));
  await page.getByRole('radio', { name: app.t('places.types.cafe') }).click();
  await captureScreen('places-add-details');

  await app.fillField(app.t('places.add.name'), 'Chợ Bến Thành');
  await expect(app.getButton(app.t('places.add.submitAnyway'))).toBeEnabled();
  await captureScreen('places-add-duplicates');

  await app.fillField(app.t('places.add.name'), 'Xôi Bảy Mập');
  await app.pressButton(app.t('places.add.submit'));
  await expect(app.getText(app.t('places.memories.emptyTitle'))).toBeVisible();
  await captureScreen('places-page-new');
});
