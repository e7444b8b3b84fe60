import { getEditorWorld, listMyWorlds } from '../../src/services/api/generated';
import { hashAnswer } from '../../src/services/worlds/answerHash';
import { expect, test } from '../support/e2e';
import { moveNorth } from '../support/positions';
import { createCreatorWorld, earnRewardCode, openFromMeTab } from '../support/studio';
import { COFFEE_REWARD } from '../support/worlds';

async function openEditor(app, session) {
  await app.open({ session });
  await openFromMeTab(app, 'studio.title');
  await app.pressButton('Alley coffee trail');
}

async function addCheckpoint(app, { position, title }) {
  await app.pressButton('Add a checkpoint');
  await expect(app.getText('Unlock radius')).toBeVisible();
  // Until the picker's map has loaded, the map under this screen takes the pan.
  await expect(async () => {
    await app.panMap(position);
    expect(await app.getButton('Use this spot').isVisible()).toBe(true);
  }).toPass();
  await app.pressButton('Use this spot');
  await app.fillField('Checkpoint name', title);
  await app.fillField('Story', 'Follow the smell of coffee.');
  await app.fillField('Question', 'What is the door like?');
}

async function confirmAction(app, action) {
  const label = app.t(`studio.actions.${action}.label`);
  await app.pressButton(label);
  await expect(app.getText(app.t(`studio.actions.${action}.title`))).toBeVisible();
  await app.pressButton(label);
}

async function getOnlyWorld({ client }) {
  const [{ id }] = (await listMyWorlds({ client })).data.items;
  return (await getEditorWorld({ client, path: { id } })).data;
}

test('acceptance 5: a World with one checkpoint cannot be published', async ({ app, api }) => {
  const creator = await api.createSession();
  await createCreatorWorld(creator, { checkpoints: [{}] });
  await openEditor(app, creator);

  await app.pressButton('Publish');

  await expect(app.getText('At least 2 checkpoints')).toBeVisible();
});

test('a creator builds and publishes a World with a reward', async ({ app, api }) => {
  test.slow();
  const creator = await api.createSession();
  await app.open({ session: creator });
  await openFromMeTab(app, 'studio.title');
  await app.pressButton('New World');
  await app.fillField('Title', 'Alley coffee trail');

  await addCheckpoint(app, { position: moveNorth(0), title: 'The blue door' });
  await app.fillField('Option 1', 'Red');
  await app.fillField('Option 2', 'Blue');
  await app.page.getByRole('radio', { name: 'Option 2 is correct' }).click();
  await app.pressButton('Done');

  await addCheckpoint(app, { position: moveNorth(200), title: 'The roastery' });
  await app.pressTab('Text answer');
  await app.fillField('Answer 1', 'Gỗ đỏ');
  await app.page.getByRole('switch', { name: 'Give a reward here' }).click();
  await app.fillField('Shop', 'Cà Phê Hẻm Nhỏ');
  await app.fillField('Offer', 'One free iced coffee');
  await app.fillField('How many', '5');
  await app.pressButton('Done');
  await app.pressButton('Publish');

  await expect(app.getText('Published World')).toBeVisible();
  expect(await getOnlyWorld(creator)).toMatchObject({
    status: 'published',
    routeLengthM: 200,
    checkpoints: [
      { title: 'The blue door', puzzle: { options: ['Red', 'Blue'], correctIndex: 1 } },
      { puzzle: { answerHashes: [hashAnswer('go do')] }, reward: { remaining: 5 } },
    ],
  });
});

test('a publishing error leads to the field of its checkpoint', async ({ app, api }) => {
  const creator = await api.createSession();
  await createCreatorWorld(creator, { checkpoints: [{}, { story: '' }] });
  await openEditor(app, creator);

  await app.pressButton('Publish');
  await app.pressButton('Checkpoint 2 needs another look');

  await expect(app.page.getByRole('textbox', { name: 'Checkpoint name' })).toHaveValue('Stop 2');
  await expect(app.getText('Please fill this in')).toBeVisible();
});

test('the error of too few checkpoints leads to adding one', async ({ app, api }) => {
  const creator = await api.createSession();
  await createCreatorWorld(creator, { checkpoints: [{}] });
  await openEditor(app, creator);
  await app.pressButton('Publish');

  await app.pressButton('At least 2 checkpoints');

  await expect(app.getText('Where is checkpoint 2?')).toBeVisible();
});

test('a checkpoint opens at the error in its reward', async ({ app, api }) => {
  const creator = await api.createSession();
  await createCreatorWorld(creator, { checkpoints: [{ reward: COFFEE_REWARD }, {}] });
  await openEditor(app, creator);
  await app.pressButton('Stop 1');
  await app.fillField('Offer', '');
  await app.pressButton('Done');
  await app.pressButton('Publish');

  await app.pressButton('Checkpoint 1 needs another look');

  await expect(app.getText('Please fill this in')).toBeInViewport();
});

test('the preview shows the latest edit', async ({ app, api }) => {
  const creator = await api.createSession();
  await createCreatorWorld(creator, { checkpoints: [{}, {}] });
  await openEditor(app, creator);
  await app.fillField('Title', 'Night market trail');

  await app.pressButton('Preview');

  await expect(app.page.getByRole('heading', { name: 'Night market trail' })).toBeVisible();
});

test('a World written offline survives a restart and is saved on reconnection', async ({
  app,
  api,
}) => {
  const creator = await api.createSession();
  await app.open({ session: creator });
  await openFromMeTab(app, 'studio.title');
  await app.setDevice({ isConnected: false });
  await app.pressButton('New World');
  await app.fillField('Title', 'Written in a lift');

  await app.restart();
  await openFromMeTab(app, 'studio.title');
  await app.pressButton('Written in a lift');
  await expect(app.getText("Kept on this phone until you're back online")).toBeVisible();
  await app.setDevice({ isConnected: true });

  await expect(app.getText('All changes saved')).toBeVisible();
  expect((await getOnlyWorld(creator)).title).toBe('Written in a lift');
});

test('a cover photo is saved with its World', async ({ app, api }) => {
  const creator = await api.createSession();
  await createCreatorWorld(creator, { checkpoints: [] });
  await openEditor(app, creator);

  await app.pressButton(app.t('studio.cover.add'));
  await app.pressButton(app.t('photos.chooseFromGallery'));

  await expect.poll(async () => (await getOnlyWorld(creator)).coverUrl).toMatch(/^http/);
});

test('unpublishing makes a World a draft again', async ({ app, api }) => {
  const creator = await api.createSession();
  await createCreatorWorld(creator, { checkpoints: [{}, {}], isPublished: true });
  await openEditor(app, creator);

  await confirmAction(app, 'unpublish');

  await expect(app.getText('Draft World')).toBeVisible();
  expect((await getOnlyWorld(creator)).status).toBe('draft');
});

test('a deleted World leaves Creator Studio', async ({ app, api }) => {
  const creator = await api.createSession();
  await createCreatorWorld(creator, { checkpoints: [{}] });
  await openEditor(app, creator);

  await confirmAction(app, 'delete');

  await expect(app.getText(app.t('studio.introduction.title'))).toBeVisible();
});

test("staff redeem a player's code through the shared shop link", async ({ app, api, context }) => {
  const creator = await api.createSession();
  const checkpoints = [{ reward: COFFEE_REWARD }, {}];
  const world = await createCreatorWorld(creator, { checkpoints, isPublished: true });
  const code = await earnRewardCode(await api.createSession(), world);
  await openEditor(app, creator);
  await app.pressButton('Stop 1');

  await app.pressButton('Send link to the shop');
  await expect.poll(() => app.getSystemCalls()).toHaveLength(1);
  const [{ argument: shopUrl }] = await app.getSystemCalls();
  const shopPage = await context.newPage();
  await shopPage.goto(shopUrl);
  await shopPage.getByLabel('Customer’s code').fill(code);
  await shopPage.getByRole('button', { name: 'Check code' }).click();
  await shopPage.getByRole('button', { name: 'Redeem now' }).click();

  await expect(shopPage.getByText('Hand over the reward.')).toBeVisible();
});
