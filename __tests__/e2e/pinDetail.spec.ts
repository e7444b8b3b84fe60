import { randomUUID } from 'node:crypto';
import { votePinGone } from '../../src/services/api/generated';
import { expect, test } from '../support/e2e';
import { readSignInMail } from '../support/mail';
import { fetchPin } from '../support/pinRequests';
import { moveNorth } from '../support/positions';

/** Opens another user's flooding pin by its link, as a new user `distanceM` away from it. */
async function openNeighborPin({ app, api }, distanceM = 100) {
  const pin = await api.createPin(await api.createSession());
  const session = await api.createSession({ displayName: 'Huy' });
  await app.open({ session, device: { position: moveNorth(distanceM) }, path: `/p/${pin.id}` });
  return pin;
}

test('acceptance 2: a confirmation counts once and extends the pin by 1 h', async ({
  app,
  api,
}) => {
  const pin = await openNeighborPin({ app, api }, 300);

  await app.pressButton('I see it too');
  await app.pressButton('You saw it too');

  await expect(app.getText('You have already confirmed this pin.')).toBeVisible();
  const { confirmCount, expiresAt } = await fetchPin(api.guest, pin);
  expect(confirmCount).toBe(1);
  expect(Date.parse(expiresAt) - Date.parse(pin.expiresAt)).toBe(3_600_000);
});

test('acceptance 3: confirming is disabled 800 m from the pin', async ({ app, api }) => {
  await openNeighborPin({ app, api }, 800);

  await expect(app.getButton('Get closer to confirm')).toBeDisabled();
});

test('"I see it too" is in view on a small phone, above a long text', async ({
  app,
  api,
  page,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  const pin = await api.createPin(await api.createSession(), { body: 'Still rising. '.repeat(30) });

  await app.open({ path: `/p/${pin.id}` });

  await expect(app.getButton('I see it too')).toBeInViewport({ ratio: 1 });
});

test('the link of a removed pin leads to the map', async ({ app, page }) => {
  await app.open({ path: `/p/${randomUUID()}` });

  await app.pressButton('Back');

  await expect(page.getByRole('tab', { name: 'Map' })).toBeVisible();
});

test('one tap after a confirmation reports the flood depth', async ({ app, api, page }) => {
  await openNeighborPin({ app, api });
  await app.pressButton('I see it too');

  await page.getByRole('radio', { name: 'Up to the seat' }).click();

  await expect(app.getText('Motorbikes will stall · seen just now')).toBeVisible();
});

test('a guest who signs in to confirm a flood is asked for its depth', async ({ app, api }) => {
  const pin = await api.createPin(await api.createSession());
  const email = 'huy@quanh.test';
  await api.createSession({ email });
  await app.open({ path: `/p/${pin.id}` });

  await app.pressButton('I see it too');
  await app.fillField('E-mail', email);
  await app.pressButton('Send me a code');
  await app.fillField('Code', (await readSignInMail(api, email)).code);
  await app.pressButton('Continue');

  await expect(app.getText('How deep is the water?')).toBeVisible();
});

test('a link opens the pin from a cold start, over the map', async ({ app, api, page }) => {
  const pin = await api.createPin(await api.createSession());

  await app.open({ path: `/p/${pin.id}` });

  await expect(app.getText('Minh Anh · Level 1 · just now')).toBeVisible();
  await app.pressButton('Close');
  await expect(page.getByRole('tab', { name: 'Map' })).toBeVisible();
});

test('a comment appears in Pin detail', async ({ app, api }) => {
  await openNeighborPin({ app, api });
  await app.pressButton('Comment');

  await app.fillField('Your comment', 'Nước đang rút dần rồi nha.');
  await app.pressButton('Send');

  await expect(app.getButton('Delete comment')).toBeVisible();
  await app.pressButton('Back');
  await expect(app.getButton('Nước đang rút dần rồi nha.')).toBeVisible();
});

test('the second "It\'s gone" marks the pin as probably cleared', async ({ app, api }) => {
  const pin = await openNeighborPin({ app, api });
  const { client } = await api.createSession();
  await votePinGone({ client, path: { id: pin.id }, body: { devicePosition: moveNorth(50) } });

  await app.pressButton("It's gone");
  await app.pressButton("Yes, it's gone");

  await expect(app.getText('Probably cleared')).toBeVisible();
});
