import type { Point } from '../../models/geo';
import type { User } from '../api/generated';

/** `visible` is the only status in which Presence is sent; each other one names the reason. */
export type PresenceStatus =
  'guest' | 'undecided' | 'invisible' | 'suspended' | 'noPosition' | 'privateZone' | 'visible';

export function getPresenceStatus(
  user: User | null | undefined,
  position: Point | null,
  isInPrivateZone: (point: Point) => boolean,
): PresenceStatus {
  if (!user) return 'guest';
  if (!user.hasChosenVisibility) return 'undecided';
  if (user.invisible) return 'invisible';
  if (user.isSuspended) return 'suspended';
  if (!position) return 'noPosition';
  return isInPrivateZone(position) ? 'privateZone' : 'visible';
}
