import type * as en from '../en/pins';

export const pins: typeof en.pins = {
  confirmThanks: 'Cảm ơn bạn đã xác nhận · +{{xp}} XP',
};
