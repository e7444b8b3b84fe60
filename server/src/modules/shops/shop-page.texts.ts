import type { Locale } from '../../utils/locales.js';

const en = {
  describeCreator: (name = 'a former explorer'): string => `Offered by ${name}`,
  codeLabel: 'Customer’s code',
  codeHelp: '8 characters, from their Quanh Wallet.',
  check: 'Check code',
  redeem: 'Redeem now',
  checkAnother: 'Check another code',
  results: {
    held: { title: 'Valid code', advice: 'Redeem it now, so that it cannot be used twice.' },
    accepted: { title: 'Redeemed', advice: 'Hand over the reward.' },
    redeemed: { title: 'Already used', advice: 'Each code works only once.' },
    expired: { title: 'Expired', advice: 'This code is past its last day.' },
  },
  errors: {
    unknown: 'No such code for this offer. Check it and try again.',
    throttled: 'Too many codes were tried. Wait a minute, then try again.',
  },
  describeRedemption: (time: string, date: string): string => `Used at ${time} on ${date}`,
  describeValidity: (date: string): string => `Valid until ${date}`,
  totals: 'This offer',
  issued: 'Issued',
  redeemed: 'Redeemed',
  remaining: 'Left',
  statuses: {
    available: 'Running',
    paused: 'Paused',
    sold_out: 'All issued',
    expired: 'Ended',
    withdrawn: 'Ended',
  },
  pause: 'Pause the offer',
  resume: 'Resume the offer',
  pauseHelp: 'While paused, no new codes are given out. Codes already issued stay valid.',
  secrecy: 'Anyone with this link can redeem codes. Share it with staff only.',
  revokedTitle: 'This link no longer works',
  revokedBody: 'It was replaced or turned off. Ask the person who sent it for a new one.',
};

const vi: typeof en = {
  describeCreator: (name = 'một cựu thành viên') => `Do ${name} tặng`,
  codeLabel: 'Mã của khách',
  codeHelp: 'Gồm 8 ký tự, nằm trong Ví Quanh của khách.',
  check: 'Kiểm tra mã',
  redeem: 'Đổi quà ngay',
  checkAnother: 'Kiểm tra mã khác',
  results: {
    held: { title: 'Mã hợp lệ', advice: 'Bấm đổi quà để mã không bị dùng lần nữa.' },
    accepted: { title: 'Đã đổi xong', advice: 'Bạn trao quà cho khách nhé.' },
    redeemed: { title: 'Mã này đã dùng rồi', advice: 'Mỗi mã chỉ dùng được một lần.' },
    expired: { title: 'Mã đã hết hạn', advice: 'Mã này không đổi quà được nữa.' },
  },
  errors: {
    unknown: 'Ưu đãi này không có mã đó. Bạn xem lại rồi thử lần nữa nhé.',
    throttled: 'Bạn đã thử quá nhiều mã. Chờ một phút rồi thử lại nhé.',
  },
  describeRedemption: (time, date) => `Đã dùng lúc ${time} ngày ${date}`,
  describeValidity: (date) => `Dùng đến hết ngày ${date}`,
  totals: 'Ưu đãi này',
  issued: 'Đã phát',
  redeemed: 'Đã đổi',
  remaining: 'Còn lại',
  statuses: {
    available: 'Đang mở',
    paused: 'Tạm dừng',
    sold_out: 'Đã phát hết',
    expired: 'Đã kết thúc',
    withdrawn: 'Đã kết thúc',
  },
  pause: 'Tạm dừng ưu đãi',
  resume: 'Mở lại ưu đãi',
  pauseHelp: 'Khi tạm dừng, Quanh không phát thêm mã mới. Mã đã phát vẫn dùng được.',
  secrecy: 'Ai có liên kết này cũng đổi được mã. Chỉ gửi cho nhân viên của quán.',
  revokedTitle: 'Liên kết không còn hiệu lực',
  revokedBody: 'Liên kết đã được thay hoặc thu hồi. Bạn nhắn người gửi để lấy liên kết mới nhé.',
};

export const SHOP_TEXTS: Record<Locale, typeof en> = { en, vi };
