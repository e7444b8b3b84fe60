import type { Locale } from '../../utils/locales.js';
import type { FloodDepth, PinCategory } from './pins.rules.js';

interface PinPageTexts {
  categories: Record<PinCategory, string>;
  floodDepths: Record<FloodDepth, string>;
  expired: string;
  probablyCleared: string;
  formatPostedAt(time: string): string;
  formatStartsAt(time: string): string;
  formatExpiresAt(time: string): string;
  formatConfirmCount(confirmCount: number): string;
}

export const PIN_PAGE_TEXTS: Record<Locale, PinPageTexts> = {
  en: {
    categories: {
      traffic: 'Traffic',
      flooding: 'Flooding',
      alert: 'Alert',
      food: 'Food',
      deal: 'Deal',
      event: 'Event',
      meetup: 'Meetup',
      market: 'Market',
      property: 'Property',
      question: 'Question',
    },
    floodDepths: {
      ankle: 'Up to the ankle',
      exhaust: 'Up to the exhaust',
      seat: 'Up to the seat',
      impassable: 'Impassable',
    },
    expired: 'This pin has expired',
    probablyCleared: 'Probably cleared',
    formatPostedAt: (time) => `Posted ${time}`,
    formatStartsAt: (time) => `Starts ${time}`,
    formatExpiresAt: (time) => `On the map until ${time}`,
    formatConfirmCount: (confirmCount) =>
      confirmCount === 1 ? '1 person saw it too' : `${confirmCount} people saw it too`,
  },
  vi: {
    categories: {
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
    floodDepths: {
      ankle: 'Ngập tới mắt cá',
      exhaust: 'Ngập tới ống pô',
      seat: 'Ngập tới yên xe',
      impassable: 'Không thể đi qua',
    },
    expired: 'Ghim này đã hết hạn',
    probablyCleared: 'Có thể đã hết',
    formatPostedAt: (time) => `Đăng lúc ${time}`,
    formatStartsAt: (time) => `Bắt đầu lúc ${time}`,
    formatExpiresAt: (time) => `Hiện trên bản đồ đến ${time}`,
    formatConfirmCount: (confirmCount) => `${confirmCount} người cũng thấy`,
  },
};
