import type { HueName } from '../../constants/theme';
import type { IconName } from '../../models/icon';
import type { AccountDataKey, AccountDataSection } from '../api/generated';

export const DATA_GROUPS = {
  location: 'blue',
  posts: 'orange',
  journeys: 'purple',
  account: 'teal',
  safety: 'gray',
} as const satisfies Record<string, HueName>;

export type DataGroup = keyof typeof DATA_GROUPS;

export const DATA_SECTION_STYLES: Record<AccountDataKey, { group: DataGroup; icon: IconName }> = {
  presence: { group: 'location', icon: 'radar' },
  exploredCells: { group: 'location', icon: 'map-check' },
  follows: { group: 'location', icon: 'bookmark' },
  confirmations: { group: 'location', icon: 'eye-check' },
  pins: { group: 'posts', icon: 'map-marker' },
  goneVotes: { group: 'posts', icon: 'weather-sunny' },
  comments: { group: 'posts', icon: 'comment-text' },
  memories: { group: 'posts', icon: 'heart' },
  photos: { group: 'posts', icon: 'image' },
  places: { group: 'posts', icon: 'storefront' },
  communities: { group: 'posts', icon: 'account-group' },
  worlds: { group: 'journeys', icon: 'flag-variant' },
  checkpoints: { group: 'journeys', icon: 'map-marker-path' },
  rewards: { group: 'journeys', icon: 'gift' },
  progress: { group: 'journeys', icon: 'walk' },
  unlocks: { group: 'journeys', icon: 'lock-open' },
  walletItems: { group: 'journeys', icon: 'wallet' },
  achievements: { group: 'journeys', icon: 'trophy' },
  xpEvents: { group: 'journeys', icon: 'star-four-points' },
  profile: { group: 'account', icon: 'account' },
  sessions: { group: 'account', icon: 'login' },
  appleIdentities: { group: 'account', icon: 'apple' },
  memberships: { group: 'account', icon: 'account-multiple' },
  notifications: { group: 'account', icon: 'inbox' },
  notificationSettings: { group: 'account', icon: 'bell-cog' },
  pushTokens: { group: 'account', icon: 'cellphone' },
  blocks: { group: 'safety', icon: 'cancel' },
  reports: { group: 'safety', icon: 'flag' },
  moderationActions: { group: 'safety', icon: 'shield-check' },
  diagnostics: { group: 'safety', icon: 'bug' },
};

/** The fields that hold a user's own words, by preference. Every other field may be an identifier. */
const TEXT_FIELDS = ['email', 'title', 'label', 'name', 'offer', 'worldTitle', 'body', 'text'];
const DATE_FIELDS = [
  'createdAt',
  'updatedAt',
  'joinedAt',
  'startedAt',
  'earnedAt',
  'unlockedAt',
  'firstAt',
];
const MAX_PREVIEW_COUNT = 5;

export interface SectionPreview {
  /** The newest items that have a text. */
  entries: { text: string; date: string | undefined }[];
  /** The date of the newest item. */
  latestDate: string | undefined;
}

function findString(item: Record<string, unknown>, fields: string[]): string | undefined {
  return fields
    .map((field) => item[field])
    .find((value): value is string => typeof value === 'string' && value !== '');
}

/** Reduces stored rows to what a person recognizes: their own words and dates. */
export function buildSectionPreview({ items }: AccountDataSection): SectionPreview {
  const summaries = items
    .map((item) => ({ text: findString(item, TEXT_FIELDS), date: findString(item, DATE_FIELDS) }))
    .sort((first, second) => Date.parse(second.date ?? '') - Date.parse(first.date ?? ''));
  const entries = summaries.flatMap(({ text, date }) => (text ? [{ text, date }] : []));
  return { entries: entries.slice(0, MAX_PREVIEW_COUNT), latestDate: summaries[0]?.date };
}
