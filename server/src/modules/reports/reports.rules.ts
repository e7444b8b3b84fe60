export const TARGET_TYPES = [
  'pin',
  'comment',
  'memory',
  'place',
  'community',
  'world',
  'user',
] as const;
export const REPORT_REASONS = [
  'spam',
  'false_information',
  'harassment',
  'private_information',
  'unsafe',
  'other',
] as const;

export type TargetType = (typeof TARGET_TYPES)[number];

export interface TargetKey {
  targetType: TargetType;
  targetId: string;
}

export const AUTO_HIDE_REPORTER_COUNT = 5;
