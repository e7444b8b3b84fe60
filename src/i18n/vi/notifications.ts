import type * as en from '../en/notifications';

export const notifications: typeof en.notifications = {
  turnOn: 'Bật thông báo',
  tapToTurnOn: 'Chạm để bật',
  offer: {
    title: 'Bạn muốn biết tin sớm chứ?',
    message: 'Quanh sẽ báo cho bạn khi có người thả ghim ở “{{label}}”.',
    decline: 'Để sau',
  },
  inbox: {
    title: 'Hộp thư',
    unreadLabel_one: 'Hộp thư, {{count}} tin chưa đọc',
    unreadLabel_other: 'Hộp thư, {{count}} tin chưa đọc',
    unreadCount_one: '{{count}} tin mới',
    unreadCount_other: '{{count}} tin mới',
    allRead: 'Bạn đã xem hết rồi',
    markAllRead: 'Đánh dấu đã đọc',
    unread: 'Chưa đọc',
    ended: 'Đã kết thúc',
    emptyTitle: 'Chưa có tin gì mới',
    emptyMessage: 'Tin từ khu vực bạn theo dõi và bình luận về ghim của bạn sẽ hiện ở đây.',
    guestTitle: 'Hộp thư đang chờ bạn',
    guestMessage: 'Đăng nhập để biết khi khu vực của bạn có ghim mới hay có người trả lời bạn.',
  },
  permission: {
    grantedTitle: 'Thông báo đang bật',
    grantedMessage: 'Khi Quanh đang mở, bạn nhận tin ngay. Khi đã đóng, tin có thể đến chậm.',
    undeterminedTitle: 'Thông báo đang tắt',
    undeterminedMessage: 'Bật lên để biết chỗ ngập, chỗ kẹt xe trước khi bạn chạy tới.',
    deniedTitle: 'Thông báo đang bị chặn',
    deniedMessage: 'Hãy cho phép trong cài đặt điện thoại. Tin mới vẫn được giữ trong hộp thư.',
  },
  settings: {
    title: 'Thông báo',
    open: 'Cài đặt thông báo',
    kinds: 'Báo cho tôi khi có',
    areas: 'Ghim mới trong khu vực',
    areasDetail: 'Mỗi nơi tối đa {{minutes}}\u00a0phút một tin',
    comments: 'Bình luận về ghim của tôi',
    commentsDetail: 'Khi hàng xóm trả lời bạn',
    byArea: 'Theo từng khu vực',
  },
};
