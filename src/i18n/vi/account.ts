import type * as en from '../en/account';

export const account: typeof en.account = {
  guestTitle: 'Bạn chưa đăng nhập',
  guestMessage: 'Đăng nhập để thả ghim, đi hành trình và mở dần bản đồ của riêng bạn.',
  suspended: {
    title: 'Tài khoản bị tạm khóa',
    message: 'Bạn chỉ xem được, không đăng được.',
    contact: 'Bạn chỉ xem được, không đăng được. Nếu có nhầm lẫn, chạm để liên hệ.',
  },
  moderator: 'Kiểm duyệt viên',
  xp: '{{xp}} XP',
  xpToLevel: 'Còn {{xp}} XP là lên cấp {{level}}',
  editProfile: 'Sửa hồ sơ',
  displayName: 'Tên hiển thị',
  displayNameHint: 'Hiện cùng bài bạn đăng. Biệt danh cũng được.',
  nameNotAllowed: 'Tên này không dùng được. Bạn chọn tên khác nhé.',
  uploading: 'Đang gửi ảnh',
  addPhoto: 'Thêm ảnh',
  changePhoto: 'Đổi ảnh',
  removePhoto: 'Bỏ ảnh',
  destinations: {
    MyWorld: { title: 'Thế giới của tôi', subtitle: 'Bản đồ và thành tích' },
    MyPins: { title: 'Ghim của tôi', subtitle: 'Những ghim bạn đã thả' },
    Drafts: { title: 'Bản nháp', subtitle: 'Ghim đang chờ đăng' },
    Studio: { title: 'Xưởng sáng tạo', subtitle: 'Tự tạo một hành trình' },
    Moderation: { title: 'Kiểm duyệt', subtitle: 'Báo cáo cần xem xét' },
  },
  visibility: {
    title: 'Góp mặt trên Ra-đa?',
    message: 'Ra-đa cho biết phố đông vui ra sao, không hiện tên hay vị trí chính xác.',
    visible: { title: 'Tính cả tôi', message: 'Ẩn danh, và chỉ trong nhóm từ ba người trở lên.' },
    invisible: { title: 'Bật Chế độ ẩn', message: 'Ra-đa không đếm bạn, nhưng bạn vẫn xem được.' },
    footer: 'Bạn có thể đổi lại trong Cài đặt bất cứ lúc nào.',
  },
  deletion: {
    title: 'Xóa tài khoản',
    warning: 'Xóa rồi sẽ không lấy lại được',
    erased: {
      title: 'Mất vĩnh viễn',
      message:
        'Hồ sơ, cấp độ, Ví, bản đồ đã khám phá, khu vực theo dõi, tư cách thành viên và bản nháp.',
    },
    postsKept: {
      title: 'Bài đăng được ẩn tên',
      message: 'Ghim, bình luận, kỷ niệm và hành trình sẽ ghi là “$t(common.formerExplorer)”.',
    },
    postsErased: {
      title: 'Bài đăng cũng bị xóa',
      message: 'Ghim, bình luận, kỷ niệm và hành trình. Địa điểm và cộng đồng bạn tạo vẫn còn.',
    },
    deleteContent: 'Xóa luôn mọi thứ tôi đã đăng',
    word: 'XÓA',
    typeWord: 'Nhập {{word}} để xác nhận',
    typeFirst: 'Nhập {{word}} để tiếp tục',
    submit: 'Xóa tài khoản của tôi',
    done: 'Tài khoản của bạn đã được xóa',
  },
};
