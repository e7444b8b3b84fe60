export const NOTIFICATION_KINDS = ['area', 'comment'] as const;
export const PUSH_PLATFORMS = ['ios', 'android'] as const;
