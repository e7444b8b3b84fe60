import type * as en from '../en/common';

export const common: typeof en.common = {
  back: 'Quay lại',
  cancel: 'Hủy',
  close: 'Đóng',
  continue: 'Tiếp tục',
  delete: 'Xóa',
  done: 'Xong',
  edit: 'Sửa',
  more: 'Thêm tùy chọn',
  report: 'Báo cáo',
  retry: 'Thử lại',
  save: 'Lưu',
  share: 'Chia sẻ',
  showMore: 'Xem thêm',
  signIn: 'Đăng nhập',
  loading: 'Đang tải',
  openSettings: 'Mở cài đặt',
  formerExplorer: 'Cựu thành viên',
  level: 'Cấp\u00a0{{level}}',
  discardTitle: 'Bỏ nội dung vừa nhập?',
  discardMessage: 'Nội dung này chưa được lưu.',
  discard: 'Bỏ',
  keepEditing: 'Viết tiếp',
  errorTitle: 'Chưa tải được',
  offlineTitle: 'Bạn đang mất mạng',
  outdated: 'Thông tin này có thể đã cũ.',
  required: 'Bạn điền mục này nhé',
  tooShort: 'Cần ít nhất {{count}} ký tự',
  tooLong: 'Tối đa {{count}} ký tự',
};

export const tabs: typeof en.tabs = {
  Map: 'Bản đồ',
  Worlds: 'Hành trình',
  Wallet: 'Ví',
  Following: 'Theo dõi',
  Me: 'Tôi',
};

export const units: typeof en.units = {
  minutes_one: '{{count}}\u00a0phút',
  minutes_other: '{{count}}\u00a0phút',
  hours_one: '{{count}}\u00a0giờ',
  hours_other: '{{count}}\u00a0giờ',
  days_one: '{{count}}\u00a0ngày',
  days_other: '{{count}}\u00a0ngày',
  ago: '{{age}}\u00a0trước',
  now: 'vừa xong',
  justNow: 'vừa xong',
  today: 'Hôm nay',
};

export const categories: typeof en.categories = {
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
};
