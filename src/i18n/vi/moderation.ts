import type * as en from '../en/moderation';

export const moderation: typeof en.moderation = {
  outcomes: {
    hide: 'Đã ẩn',
    restore: 'Đã khôi phục',
    dismiss: 'Đã bỏ qua báo cáo',
    suspend: 'Đã tạm khoá',
    unsuspend: 'Đã mở khoá',
    feature: 'Đã đưa lên nổi bật',
    unfeature: 'Đã bỏ nổi bật',
    auto_hide: 'Tự động ẩn',
  },
};
