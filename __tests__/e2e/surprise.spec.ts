import { expect, test } from '../support/e2e';
import { createTestPlace } from '../support/placeFactories';
import { moveNorth } from '../support/positions';

test('Surprise Me offers another place, and "Go" opens its page', async ({ app, api }) => {
  const neighbour = await api.createSession();
  await createTestPlace(neighbour, { name: 'Tao Dan Park', type: 'park', ...moveNorth(400) });
  await createTestPlace(neighbour, { name: 'Jade Pagoda', type: 'temple', ...moveNorth(1000) });
  await api.createPin(neighbour, { category: 'food', ...moveNorth(400) });
  await api.setClockOffset(0);
  await app.open();

  await app.pressButton('Surprise Me');
  await expect(app.getText('Tao Dan Park')).toBeVisible();
  await app.pressButton('Another');
  await expect(app.getText('about 1.3 km · 16 min')).toBeVisible();
  await app.pressButton(/^Go$/);

  await expect(app.getButton('Directions')).toBeVisible();
  await expect(app.page.getByRole('heading', { name: 'Jade Pagoda' })).toBeVisible();
});

test('Surprise Me asks for the first pin when no place is nearby', async ({ app }) => {
  await app.open();

  await app.pressButton('Surprise Me');

  await expect(app.getText('Nothing nearby yet — drop the first pin.')).toBeVisible();
});
