import { getEditorWorld, listWalletItems } from '../../src/services/api/generated';
import { hashAnswer } from '../../src/services/worlds/answerHash';
import { expect, test } from '../support/e2e';
import { readSignInMail } from '../support/mail';
import { moveNorth } from '../support/positions';
import {
  COFFEE_REWARD,
  createPublishedWorld,
  SECOND_POSITION,
  unlockCheckpoints,
} from '../support/worlds';

const CORRECT_OPTION = { optionIndex: 1 };
const TEXT_PUZZLE = {
  type: 'text',
  prompt: 'Who stands here?',
  answerHashes: [hashAnswer('Đức Bà')],
};
const LONG_STORY = 'The letter smells of greasepaint. '.repeat(40);

async function createRewardedWorld(api) {
  const creator = await api.createSession({ displayName: 'Thảo' });
  return {
    creator,
    world: await createPublishedWorld(creator, { second: { reward: COFFEE_REWARD } }),
  };
}

async function createPlayerWithReward(api) {
  const { world } = await createRewardedWorld(api);
  const player = await api.createSession();
  await unlockCheckpoints(player, world.id, [CORRECT_OPTION, CORRECT_OPTION]);
  const { data: rewards } = await listWalletItems({
    client: player.client,
    query: { kind: 'reward' },
  });
  return { world, player, reward: rewards.items[0] };
}

async function solveChoicePuzzle(app) {
  await app.page.getByRole('radio', { name: 'Opera and ballet' }).click();
  await app.pressButton(/^Unlock$/);
}

async function playBothCheckpoints(app) {
  await solveChoicePuzzle(app);
  await app.pressButton('On to checkpoint 2');
  await app.setDevice({ position: SECOND_POSITION });
  await solveChoicePuzzle(app);
  await expect(app.getText('Checkpoint 2 unlocked!')).toBeVisible();
}

test('acceptance 6: a player unlocks both checkpoints and wins the only reward', async ({
  app,
  api,
}) => {
  const { creator, world } = await createRewardedWorld(api);
  const player = await api.createSession();
  await app.open({ session: player });
  await app.pressTab('Worlds');
  await app.pressButton('A Letter for Lan');
  await app.pressButton('Start this World');

  await playBothCheckpoints(app);

  await app.restart();
  await app.pressTab('Wallet');
  await expect(app.getText('One free cà phê sữa đá')).toBeVisible();
  const { data: editorWorld } = await getEditorWorld({
    client: creator.client,
    path: { id: world.id },
  });
  expect(editorWorld.checkpoints[1].reward.remaining).toBe(0);
});

test('acceptance 6: a second player gets only a badge', async ({ app, api }) => {
  const { world } = await createPlayerWithReward(api);
  const secondPlayer = await api.createSession();
  await app.open({ session: secondPlayer, path: `/w/${world.id}` });
  await app.pressButton('Start this World');

  await playBothCheckpoints(app);

  await expect(app.getText('New badge')).toBeVisible();
  await expect(app.getText('The last reward here has just gone.')).toBeVisible();
  const { data: wallet } = await listWalletItems({ client: secondPlayer.client });
  expect(wallet.items.map(({ kind }) => kind)).toEqual(['badge']);
});

test('a guest who signs in to start a World continues at its first checkpoint', async ({
  app,
  api,
}) => {
  const email = 'player@quanh.test';
  const world = await createPublishedWorld(await api.createSession({ email }));
  await app.open({ path: `/w/${world.id}` });
  await app.pressButton('Start this World');

  await app.fillField('E-mail', email);
  await app.pressButton('Send me a code');
  await app.fillField('Code', (await readSignInMail(api, email)).code);
  await app.pressButton(/^Continue$/);

  await expect(app.getText('What is performed inside?')).toBeVisible();
});

test('"Choose an answer" scrolls past a long story to the options', async ({ app, api }) => {
  const world = await createPublishedWorld(await api.createSession(), {
    first: { story: LONG_STORY },
  });
  await app.open({ session: await api.createSession(), path: `/w/${world.id}` });
  await app.pressButton('Start this World');

  await app.pressButton('Choose an answer');

  await expect(app.page.getByRole('radio').last()).toBeInViewport({ ratio: 1 });
});

test('"Type your answer" focuses the answer field', async ({ app, api }) => {
  const world = await createPublishedWorld(await api.createSession(), {
    first: { puzzle: TEXT_PUZZLE },
  });
  await app.open({ session: await api.createSession(), path: `/w/${world.id}` });
  await app.pressButton('Start this World');

  await app.pressButton('Type your answer');

  await expect(app.page.getByRole('textbox', { name: 'Your answer' })).toBeFocused();
});

test('a revealed hint scrolls into view', async ({ app, api }) => {
  const hint = 'Read the posters. '.repeat(10).trim();
  const world = await createPublishedWorld(await api.createSession(), {
    first: { story: LONG_STORY, hint },
  });
  await app.open({ session: await api.createSession(), path: `/w/${world.id}` });
  await app.pressButton('Start this World');

  await app.pressButton('Show a hint');

  await expect(app.getText(hint)).toBeInViewport({ ratio: 1 });
});

test('a text puzzle accepts the answer without its accents', async ({ app, api }) => {
  const world = await createPublishedWorld(await api.createSession(), {
    first: { puzzle: TEXT_PUZZLE },
  });
  await app.open({ session: await api.createSession(), path: `/w/${world.id}` });
  await app.pressButton('Start this World');

  await app.fillField('Your answer', 'duc ba');
  await app.pressButton(/^Unlock$/);

  await expect(app.getText('Checkpoint 1 unlocked!')).toBeVisible();
});

test('a photo puzzle unlocks with a camera photo', async ({ app, api }) => {
  const puzzle = { type: 'photo', prompt: 'Photograph the clock.' };
  const world = await createPublishedWorld(await api.createSession(), { first: { puzzle } });
  await app.open({ session: await api.createSession(), path: `/w/${world.id}` });
  await app.pressButton('Start this World');

  await app.pressButton('Only you can see it');
  await app.pressButton('Capture');
  await app.pressButton(/^Unlock$/);

  await expect(app.getText('Checkpoint 1 unlocked!')).toBeVisible();
});

test('an unlock whose response is lost gives its reward once', async ({ app, api, page }) => {
  const world = await createPublishedWorld(await api.createSession(), {
    first: { reward: { ...COFFEE_REWARD, quantity: 5 } },
  });
  const player = await api.createSession();
  await page.route(
    '**/unlock',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await app.open({ session: player, path: `/w/${world.id}` });
  await app.pressButton('Start this World');

  await solveChoicePuzzle(app);

  await expect(app.getText('Saved in your Wallet, with its code.')).toBeVisible();
  const { data: rewards } = await listWalletItems({
    client: player.client,
    query: { kind: 'reward' },
  });
  expect(rewards.items).toHaveLength(1);
});

test('a World warns of a flood within 200 m of the next checkpoint', async ({ app, api }) => {
  const { creator, world } = await createRewardedWorld(api);
  const { lat, lng } = moveNorth(150);
  await api.createPin(creator, { lat, lng });

  await app.open({ path: `/w/${world.id}` });

  await expect(app.getText('Flooding near checkpoint 1')).toBeVisible();
});

test('the Wallet shows a code after a restart without a connection', async ({ app, api, page }) => {
  const { player, reward } = await createPlayerWithReward(api);
  await app.open({ session: player });
  await app.pressTab('Wallet');
  await page.waitForFunction((code) => JSON.stringify(localStorage).includes(code), reward.code);
  await app.setDevice({ isConnected: false });

  await app.restart();
  await app.pressTab('Wallet');

  await expect(app.getText('Your codes still work.')).toBeVisible();
  await expect(app.getText(`${reward.code.slice(0, 4)} ${reward.code.slice(4)}`)).toBeVisible();
});

test('a reward moves to the used ones once its redemption is confirmed', async ({ app, api }) => {
  const { player } = await createPlayerWithReward(api);
  await app.open({ session: player });
  await app.pressTab('Wallet');

  await app.pressButton('Mark redeemed');
  await app.pressButton('Yes, mark redeemed');

  await expect(app.getText(/^Redeemed$/)).toBeVisible();
  await expect(app.getText('Show this code to the staff')).toBeHidden();
});
