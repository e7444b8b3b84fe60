import type { TFunction } from 'i18next';
import type { Checkpoint } from '../api/generated';

/** Falls back to the number, because a locked checkpoint and an unfinished draft have no title. */
export function getCheckpointTitle({ title, order }: Checkpoint, t: TFunction): string {
  return title ?? t('worlds.checkpointNumber', { order });
}
