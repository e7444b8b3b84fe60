import { DEFAULT_POSITION } from '../../dev/fakes/FakeDevice';
import { expect, test } from '../support/e2e';
import { createTestPlace } from '../support/placeFactories';
import { moveNorth } from '../support/positions';

async function searchFor(app, text) {
  await app.pressButton('Search places and pins');
  await app.fillField('Search places and pins', text);
}

test('a search without diacritics leads to the Place page and its pins', async ({ app, api }) => {
  const author = await api.createSession();
  await createTestPlace(author, { nameVi: 'Chợ Bến Thành', ...moveNorth(300) });
  await api.createPin(author, { title: 'Water at the south gate', ...moveNorth(400) });
  await app.open();

  await searchFor(app, 'cho ben thanh');
  await expect(app.getText(/^Places$/)).toBeVisible();
  await app.pressButton('Ben Thanh Market');

  await expect(app.page.getByRole('heading', { name: 'Ben Thanh Market' })).toBeVisible();
  await expect(app.getText('1update in 7 days')).toBeVisible();
  await expect(app.getText('Water at the south gate')).toBeVisible();
});

test('a memory with a photo appears on the page that a marker opened', async ({ app, api }) => {
  const place = await createTestPlace(await api.createSession(), moveNorth(200));
  await app.open({ session: await api.createSession({ displayName: 'Huy' }) });
  await app.pressMapFeature('places', place);

  await app.pressButton('Add memory');
  await app.fillField('Your memory', 'My first bowl of chè');
  await app.pressButton('Add a photo');
  await app.pressButton('Choose from gallery');
  await expect(app.getButton('Remove photo')).toBeVisible();
  await app.pressButton('Share memory');

  await expect(app.getButton('Delete this memory')).toBeVisible();
  await expect(app.getText('My first bowl of chè')).toBeVisible();
  await expect(app.getButton('View photo').locator('img')).toHaveJSProperty('naturalWidth', 1200);
});

test('a place that search does not find is added after its likely duplicate is shown', async ({
  app,
  api,
}) => {
  await createTestPlace(await api.createSession(), { name: 'Xôi Gà 46', ...DEFAULT_POSITION });
  await app.open({ session: await api.createSession() });

  await searchFor(app, 'Cà phê Vợt');
  await expect(app.getText('Nothing found for “Cà phê Vợt”')).toBeVisible();
  await app.pressButton('Add a place');
  await app.pressButton('Use this spot');
  await expect(app.getButton('Xôi Gà 46')).toBeVisible();
  await app.page.getByRole('radio', { name: 'Café' }).click();
  await app.pressButton("It's a different place, add it");

  await expect(app.getButton('Directions')).toBeVisible();
  await expect(app.page.getByRole('heading', { name: 'Cà phê Vợt', exact: true })).toBeVisible();
});
