import { hashSecret } from '../../utils/secrets.js';
import { TARGET_TYPES, type TargetType } from '../reports/reports.rules.js';

export const MODERATOR_ACTIONS = [
  'hide',
  'restore',
  'dismiss',
  'suspend',
  'unsuspend',
  'feature',
  'unfeature',
] as const;
export const MODERATION_ACTIONS = [...MODERATOR_ACTIONS, 'auto_hide'] as const;

export type ModeratorAction = (typeof MODERATOR_ACTIONS)[number];

const CONTENT_TYPES = TARGET_TYPES.filter((targetType) => targetType !== 'user');

export const TARGET_TYPES_BY_ACTION: Record<ModeratorAction, readonly TargetType[]> = {
  hide: CONTENT_TYPES,
  restore: CONTENT_TYPES,
  dismiss: TARGET_TYPES,
  suspend: ['user'],
  unsuspend: ['user'],
  feature: ['world'],
  unfeature: ['world'],
};

interface Content {
  title: string | null;
  text: string | null;
  photoId: string | null;
  editedAt: Date | null;
}

/** Changes with every edit, so that no editing module has to notify moderation. */
export function hashContent({ title, text, photoId, editedAt }: Content): string {
  return hashSecret(JSON.stringify([title, text, photoId, editedAt]));
}
