import { randomUUID } from 'node:crypto';
import {
  createWorld,
  listWalletItems,
  publishWorld,
  saveCheckpoints,
} from '../../src/services/api/generated';
import { moveNorth } from './positions';
import { unlockCheckpoints } from './worlds';

/** Creates a World with one complete checkpoint, 200 m apart, for each entry of `checkpoints`. */
export async function createCreatorWorld({ client }, { checkpoints, isPublished = false }) {
  const path = { id: randomUUID() };
  await createWorld({
    client,
    body: { ...path, title: 'Alley coffee trail', description: '', locale: 'en' },
  });
  const inputs = checkpoints.map((fields, index) => {
    const { lat, lng } = moveNorth(index * 200);
    return {
      id: randomUUID(),
      lat,
      lng,
      radiusM: 50,
      title: `Stop ${index + 1}`,
      story: 'Follow the smell of coffee.',
      puzzle: { type: 'choice', prompt: 'Which door?', options: ['Blue', 'Red'], correctIndex: 0 },
      ...fields,
    };
  });
  const saved = await saveCheckpoints({ client, path, body: { checkpoints: inputs } });
  return (isPublished ? await publishWorld({ client, path }) : saved).data;
}

/** Unlocks the first checkpoint of a World from `createCreatorWorld` and returns its code. */
export async function earnRewardCode(session, world) {
  await unlockCheckpoints(session, world.id, [{ optionIndex: 0 }]);
  const { data } = await listWalletItems({ client: session.client, query: { kind: 'reward' } });
  return data.items[0].code;
}

/** `titleKey` is the translation key of a row or card on the Me tab. */
export async function openFromMeTab(app, titleKey) {
  await app.pressTab(app.t('tabs.Me'));
  await app.pressButton(app.t(titleKey));
}
