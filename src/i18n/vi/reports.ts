import type * as en from '../en/reports';

export const reports: typeof en.reports = {
  titles: {
    pin: 'Báo cáo ghim này',
    comment: 'Báo cáo bình luận này',
    memory: 'Báo cáo kỷ niệm này',
    place: 'Báo cáo địa điểm này',
    community: 'Báo cáo cộng đồng này',
    world: 'Báo cáo hành trình này',
    user: 'Báo cáo người này',
  },
  question: 'Có vấn đề gì vậy?',
  anonymity: 'Họ sẽ không biết ai đã báo cáo.',
  reasons: {
    false_information: { title: 'Sai sự thật', detail: 'Bịa đặt hoặc gây hiểu lầm' },
    spam: { title: 'Tin rác, lừa đảo', detail: 'Quảng cáo, lừa tiền, đăng lặp lại' },
    harassment: { title: 'Quấy rối', detail: 'Xúc phạm, đe doạ, thù ghét' },
    private_information: {
      title: 'Lộ thông tin riêng tư',
      detail: 'Khuôn mặt, địa chỉ, số điện thoại',
    },
    unsafe: { title: 'Nguy hiểm', detail: 'Có thể khiến người khác gặp nạn' },
    other: { title: 'Lý do khác', detail: 'Không phù hợp với Quanh' },
  },
  chooseReason: 'Chọn một lý do',
  send: 'Gửi báo cáo',
  guestTitle: 'Đăng nhập để gửi báo cáo',
  thanksTitle: 'Cảm ơn bạn đã báo',
  thanksMessage: 'Kiểm duyệt viên sẽ xem xét.',
  reportUserHint: 'Nếu họ vi phạm nhiều lần',
  block: {
    action: 'Chặn người này',
    hint: 'Không thấy bài của họ nữa',
    question: 'Chặn người này?',
    message: 'Bạn sẽ không thấy bài hay nhận thông báo từ họ. Họ sẽ không được báo.',
    confirm: 'Chặn',
    done: 'Đã chặn',
    undoHint: 'Bạn có thể bỏ chặn trong Cài đặt',
  },
  unblock: { action: 'Bỏ chặn', done: 'Đã bỏ chặn' },
  blocked: {
    title: 'Người đã chặn',
    since: 'Từ {{date}}',
    footer: 'Bạn không thấy bài của những người này. Họ không biết mình bị chặn.',
    emptyTitle: 'Bạn chưa chặn ai',
    emptyMessage: 'Muốn chặn ai, hãy bấm Báo cáo ở bài của họ.',
  },
};
