import { expect, test } from '../support/e2e';
import { fetchPin } from '../support/pinRequests';

test('a reported pin reaches the queue, where a moderator hides it', async ({ app, api, page }) => {
  const pin = await api.createPin(await api.createSession());
  await app.open({ session: await api.createSession({ role: 'moderator' }), path: `/p/${pin.id}` });
  await app.pressButton('Report');
  await page.getByRole('radio', { name: 'Spam or scam' }).click();
  await app.pressButton('Send report');
  await expect(app.getText('Thanks for telling us')).toBeVisible();

  await app.restart();
  await app.pressTab('Me');
  await app.pressButton('Moderation');
  await app.pressButton('Hide');
  await app.pressButton('Hide it');

  await expect(app.getText('All clear')).toBeVisible();
  await expect(fetchPin(api.guest, pin)).rejects.toMatchObject({ status: 404 });
});

test("blocking removes the author's pin from the map", async ({ app, api }) => {
  const pin = await api.createPin(await api.createSession());
  await app.open({ session: await api.createSession({ displayName: 'Huy' }) });
  await app.pressMapFeature('pins', pin);
  await app.pressButton('Report');

  await app.pressButton('Block this person');
  await app.pressButton(/^Block$/);

  await expect(app.getText('You can undo this in Settings')).toBeVisible();
  await app.pressButton('Close');
  await expect(app.getText('Posted by someone you blocked')).toBeVisible();
  await expect.poll(() => app.getMapFeatures('pins')).toEqual([]);
});
