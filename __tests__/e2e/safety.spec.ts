import { hoursToMilliseconds } from 'date-fns';
import { expect, test } from '../support/e2e';

test('a spot that flooded on three days shows its history', async ({ app, api }) => {
  const author = await api.createSession();
  for (const dayCount of [1, 2]) {
    await api.createPin(author);
    await api.setClockOffset(hoursToMilliseconds(24 * dayCount));
  }
  const pin = await api.createPin(author);

  await app.open({ path: `/p/${pin.id}` });

  await expect(app.getText('Flooded on 3 of the last 30 days')).toBeVisible();
});

test('posting inside a private zone asks first', async ({ app, api }) => {
  await app.open({ session: await api.createSession() });
  await app.pressTab('Me');
  for (const name of ['Settings', 'Private zones', 'Add a private zone', 'Save zone']) {
    await app.pressButton(name);
  }
  await expect(app.getButton('Home')).toBeVisible();
  await app.restart();
  await app.pressButton('Drop a pin');
  await app.page.getByRole('radio', { name: 'Question' }).click();
  await app.fillField('Title', 'Whose cat is this?');

  await app.pressButton('Post pin');

  await expect(app.getButton(app.t('posting.postAnyway'))).toBeVisible();
});
