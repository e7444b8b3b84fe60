import type { Locale } from '../../utils/locales.js';
import { PIN_PAGE_TEXTS } from '../pins/pin-page.texts.js';
import type { PinCategory } from '../pins/pins.rules.js';

export const NOTIFICATION_KINDS = ['area', 'comment'] as const;
export const PUSH_PLATFORMS = ['ios', 'android'] as const;

export const NOTIFICATION_RETENTION_DAYS = 30;
export const MAX_PUSH_TOKENS_PER_USER = 10;

const COMMENT_TITLES: Record<Locale, (name: string | null, pinTitle: string) => string> = {
  en: (name, pinTitle) => `${name ?? 'Former explorer'} commented on “${pinTitle}”`,
  vi: (name, pinTitle) => `${name ?? 'Cựu thành viên'} đã bình luận về “${pinTitle}”`,
};

export interface NotificationContent {
  locale: Locale;
  pinCategory: PinCategory;
  pinTitle: string;
  /** Null for a comment notification, and after the follow is deleted. */
  followLabel: string | null;
  /** Null for an area notification. */
  commentBody: string | null;
  commenterName: string | null;
}

export function buildNotificationText(content: NotificationContent): {
  title: string;
  body: string;
} {
  const { locale, pinTitle, followLabel, commentBody } = content;
  if (commentBody !== null) {
    return { title: COMMENT_TITLES[locale](content.commenterName, pinTitle), body: commentBody };
  }
  const categoryLabel = PIN_PAGE_TEXTS[locale].categories[content.pinCategory];
  return {
    title: followLabel ? `${categoryLabel} · ${followLabel}` : categoryLabel,
    body: pinTitle,
  };
}
