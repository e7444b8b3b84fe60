import type { Locale } from '../../utils/locales.js';
import type { PinCategory } from '../pins/pins.rules.js';

export const NOTIFICATION_KINDS = ['area', 'comment'] as const;
export const PUSH_PLATFORMS = ['ios', 'android'] as const;

export const NOTIFICATION_RETENTION_DAYS = 30;
export const MAX_PUSH_TOKENS_PER_USER = 10;

const CATEGORY_LABELS: Record<Locale, Record<PinCategory, string>> = {
  en: {
    traffic: 'Traffic',
    flooding: 'Flooding',
    alert: 'Alert',
    food: 'Food',
    deal: 'Deal',
    event: 'Event',
    meetup: 'Meetup',
    market: 'Marketplace',
    property: 'Property',
    question: 'Question',
  },
  vi: {
    traffic: 'Giao thông',
    flooding: 'Ngập nước',
    alert: 'Cảnh báo',
    food: 'Ăn uống',
    deal: 'Ưu đãi',
    event: 'Sự kiện',
    meetup: 'Gặp gỡ',
    market: 'Mua bán',
    property: 'Nhà đất',
    question: 'Hỏi đáp',
  },
};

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
  const categoryLabel = CATEGORY_LABELS[locale][content.pinCategory];
  return {
    title: followLabel ? `${categoryLabel} · ${followLabel}` : categoryLabel,
    body: pinTitle,
  };
}
