import type * as en from '../en/wallet';

export const wallet: typeof en.wallet = {
  rewards: 'Quà',
  badges: 'Huy hiệu',
  offeredBy: '{{name}} tặng',
  validUntil: 'Dùng đến hết {{date}}',
  showCode: 'Đưa mã này cho nhân viên',
  codeLabel: 'Mã {{characters}}',
  markRedeemed: 'Đánh dấu đã dùng',
  redeemOffline: 'Cần có mạng để đánh dấu',
  redeemTitle: 'Bạn nhận quà rồi chứ?',
  redeemMessage: '“{{offer}}” tại {{shopName}}. Mã sẽ hết hiệu lực và không khôi phục được.',
  redeemConfirm: 'Rồi, đánh dấu đã dùng',
  redeemCancel: 'Chưa',
  redeemedToast: 'Đã dùng quà. Chúc bạn vui!',
  past: 'Đã dùng và hết hạn',
  states: { redeemed: 'Đã dùng', expired: 'Hết hạn' },
  offlineMessage: 'Mã quà của bạn vẫn dùng được.',
  noRewardsTitle: 'Chưa có quà để dùng',
  noRewardsMessage: 'Một số trạm giấu sẵn quà của hàng quán trong xóm. Quà bạn nhận sẽ nằm ở đây.',
  noBadgesTitle: 'Chưa có huy hiệu nào',
  noBadgesMessage:
    'Mỗi hành trình có một huy hiệu riêng. Đi thử một chuyến để nhận cái đầu tiên nhé.',
  findWorld: 'Tìm hành trình',
  guestTitle: 'Quà của bạn nằm ở đây',
  guestMessage: 'Đăng nhập để sưu tầm huy hiệu và nhận quà từ hàng quán quanh bạn.',
};
