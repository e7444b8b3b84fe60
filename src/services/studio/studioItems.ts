import type { WorldDraft } from '../../models/worldDraft';
import type { World } from '../api/generated';

/** A World in Creator Studio's list. */
export interface StudioItem extends Pick<
  World,
  'id' | 'title' | 'coverUrl' | 'status' | 'checkpointCount' | 'playerCount' | 'rewardsLeft'
> {
  isDirty: boolean;
}

function toStudioItem({ id, title, coverUrl, checkpoints }: WorldDraft, world?: World): StudioItem {
  const { status, playerCount, rewardsLeft } = world ?? {
    status: 'draft',
    playerCount: 0,
    rewardsLeft: 0,
  };
  const checkpointCount = checkpoints.length;
  return { id, title, coverUrl, checkpointCount, status, playerCount, rewardsLeft, isDirty: true };
}

/** The server's Worlds with the phone's unsaved drafts over them. Phone-only ones come first. */
export function listStudioItems(worlds: World[], dirtyDrafts: WorldDraft[]): StudioItem[] {
  const localDrafts = dirtyDrafts.filter((draft) => !worlds.some(({ id }) => id === draft.id));
  return [
    ...localDrafts.reverse().map((draft) => toStudioItem(draft)),
    ...worlds.map((world) => {
      const draft = dirtyDrafts.find(({ id }) => id === world.id);
      return draft ? toStudioItem(draft, world) : { ...world, isDirty: false };
    }),
  ];
}
