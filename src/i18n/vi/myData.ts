import type * as en from '../en/myData';

export const myData: typeof en.myData = {
  title: 'Quanh lưu gì về tôi',
  heading: 'Toàn bộ dữ liệu của bạn',
  summary: 'Lấy thẳng từ máy chủ. Chạm vào từng mục để xem, hoặc xuất một bản đầy đủ.',
  guestTitle: 'Bạn chưa đăng nhập',
  guestMessage: 'Nếu đã có tài khoản, hãy đăng nhập để xem dữ liệu được lưu.',
  export: 'Xuất tệp JSON',
  none: 'Không có',
  latest: 'Gần nhất: {{date}}',
  remaining_one: 'Còn {{count}} mục trong tệp xuất',
  remaining_other: 'Còn {{count}} mục trong tệp xuất',
  groups: {
    location: 'Vị trí',
    posts: 'Những gì bạn đã đăng',
    journeys: 'Hành trình và quà',
    account: 'Tài khoản của bạn',
    safety: 'An toàn và lỗi',
  },
  phone: {
    title: 'Chỉ có trên điện thoại này',
    footer: 'Những mục này nằm trên máy bạn nên không có trong tệp xuất.',
    privateZones: { title: 'Vùng riêng tư', detail: 'Không bao giờ được gửi đi' },
    drafts: { title: 'Bản nháp', detail: 'Ghim và ảnh, cho tới khi được đăng' },
    preferences: { title: 'Giao diện và thành phố', detail: 'Cách bạn thiết lập ứng dụng' },
    offlineCopies: { title: 'Bản lưu ngoại tuyến', detail: 'Ghim và Ví bạn xem lần gần nhất' },
  },
  sections: {
    presence: {
      title: 'Ô trên Ra-đa',
      detail:
        'Ô vuông 200 m nơi bạn vừa ở, kèm tâm trạng nếu bạn có chọn. Không lưu vị trí chính xác. Tự xóa sau một giờ.',
    },
    exploredCells: {
      title: 'Ô đã khám phá',
      detail:
        'Những ô bạn đã mở trong Thế giới của tôi, chỉ kèm ngày, không kèm giờ. Người dùng khác không thấy được.',
    },
    follows: {
      title: 'Khu vực theo dõi',
      detail: 'Tâm, bán kính và tên của từng khu vực. Người dùng khác không thấy được.',
    },
    confirmations: {
      title: '“Tôi cũng thấy”',
      detail: 'Những ghim bạn đã xác nhận. Vị trí của bạn lúc đó được xóa sau một giờ.',
    },
    pins: {
      title: 'Ghim',
      detail: 'Nội dung và vị trí ghim. Được xóa 30 ngày sau khi ghim hết hạn.',
    },
    goneVotes: { title: 'Báo đã hết', detail: 'Những ghim bạn báo là không còn nữa.' },
    comments: { title: 'Bình luận', detail: 'Những gì bạn viết dưới các ghim.' },
    memories: { title: 'Kỷ niệm', detail: 'Những gì bạn chia sẻ ở các địa điểm.' },
    photos: { title: 'Ảnh', detail: 'Được lưu sau khi đã gỡ vị trí và thông tin máy ảnh.' },
    places: { title: 'Địa điểm bạn thêm', detail: 'Tên và vị trí của địa điểm được công khai.' },
    communities: { title: 'Cộng đồng bạn lập', detail: 'Tên và phần giới thiệu được công khai.' },
    worlds: { title: 'Hành trình bạn tạo', detail: 'Gồm bản nháp và hành trình đã đăng.' },
    checkpoints: {
      title: 'Trạm bạn viết',
      detail: 'Câu chuyện và câu đố trong hành trình của bạn.',
    },
    rewards: { title: 'Quà bạn tặng', detail: 'Cửa hàng, ưu đãi và số quà còn lại.' },
    progress: {
      title: 'Hành trình đã đi',
      detail: 'Lúc bạn bắt đầu và hoàn thành từng hành trình.',
    },
    unlocks: {
      title: 'Trạm đã mở',
      detail: 'Trạm nào, mở lúc nào. Vị trí của bạn chỉ được kiểm tra, không lưu lại.',
    },
    walletItems: { title: 'Ví', detail: 'Huy hiệu, quà và mã nhận quà của bạn.' },
    achievements: { title: 'Thành tích', detail: 'Bạn đạt thành tích nào, vào lúc nào.' },
    xpEvents: { title: 'Lịch sử XP', detail: 'Những việc đã đem lại XP, để không tính hai lần.' },
    profile: {
      title: 'Hồ sơ',
      detail: 'Tên, ảnh đại diện, email, ngôn ngữ, XP và lựa chọn Chế độ ẩn của bạn.',
    },
    sessions: { title: 'Phiên đăng nhập', detail: 'Mỗi điện thoại đang đăng nhập có một phiên.' },
    appleIdentities: {
      title: 'Đăng nhập bằng Apple',
      detail: 'Liên kết giữa Tài khoản Apple của bạn và Quanh.',
    },
    memberships: {
      title: 'Cộng đồng đã tham gia',
      detail: 'Bạn tham gia cộng đồng nào, vào lúc nào.',
    },
    notifications: {
      title: 'Hộp thư',
      detail: 'Những tin đã gửi cho bạn và bạn đã đọc hay chưa. Được giữ 30 ngày.',
    },
    notificationSettings: {
      title: 'Lựa chọn thông báo',
      detail: 'Bạn có muốn nhận tin về khu vực và bình luận hay không.',
    },
    pushTokens: {
      title: 'Máy nhận thông báo',
      detail: 'Một tên ngẫu nhiên cho mỗi máy, và máy đó là iPhone hay Android.',
    },
    blocks: { title: 'Danh sách chặn', detail: 'Họ không được báo về việc này.' },
    reports: { title: 'Báo cáo bạn gửi', detail: 'Bạn đã báo cáo gì, vì lý do nào.' },
    moderationActions: {
      title: 'Quyết định kiểm duyệt',
      detail: 'Những gì bạn đã xử lý khi làm kiểm duyệt viên.',
    },
    diagnostics: {
      title: 'Báo cáo lỗi',
      detail: 'Chỗ ứng dụng gặp lỗi, không kèm vị trí hay nội dung bạn viết. Được giữ 30 ngày.',
    },
  },
};
