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
