import type { Locale } from '../../utils/locales.js';
import type { LegalDocument } from './legal.schemas.js';

// The periods are written out: a change to a retention rule needs a new, newly dated notice.
const UPDATED_ON = '2027-01-10';

export const PRIVACY_NOTICE: Record<Locale, LegalDocument> = {
  en: {
    title: 'Privacy notice',
    summary:
      'Quanh uses your location to show what is around you, and only while the app is open. There are no ads, and we do not sell your data.',
    updatedOn: UPDATED_ON,
    sections: [
      {
        heading: 'Your account',
        paragraphs: [
          'You can browse without an account. With one, we store your e-mail address, display name, avatar, language and settings, along with your XP, achievements, World progress, Wallet, communities, notifications, blocks and reports.',
          'With Sign in with Apple we also store Apple’s identifier for you, and a token that lets us disconnect Quanh from your Apple Account when you leave. With notifications on, we store a token for your phone.',
          'Others see your display name, avatar and level beside what you post. They never see your e-mail address.',
        ],
      },
      {
        heading: 'Your location',
        paragraphs: [
          'When you post a pin or unlock a checkpoint, your position is checked and not stored. When you confirm a pin, your position is erased after 1 hour; the fact that you confirmed it stays with the pin, and other people are never told who confirmed.',
          'If you choose to be visible on Radar, we keep the one 200 m square you were last in and the mood you picked, never your exact point, and delete them after 1 hour. A square shows only with at least 3 people in it, and without names. Invisible mode deletes yours at once.',
          'My World keeps the squares of about 150 m that you have explored, with the day but not the time. Only you see them, and you can erase them. Areas you follow are stored until you remove them. Private zones stay on your phone.',
        ],
      },
      {
        heading: 'What you post',
        paragraphs: [
          'Pins, comments, memories, places, communities and published Worlds are public, and so is the point where you put a pin. An expired pin no longer shows your name. It is deleted with its photo and comments 30 days after it expires; the XP you earned stays.',
          'We remove location tags and all other metadata from every photo. A photo taken for a puzzle is shown to you alone.',
        ],
      },
      {
        heading: 'Diagnostics and security',
        paragraphs: [
          'If the app fails, it sends our own server the kind of error, where in the app it happened, and the app and system versions, linked to your account if you are signed in. A report holds no position and nothing you wrote, and is deleted after 30 days. You can turn this off in Settings.',
          'To stop abuse we count requests under a hash of your IP or e-mail address for about an hour. Our logs hold no positions, codes or e-mail addresses.',
        ],
      },
      {
        heading: 'Who else is involved',
        paragraphs: [
          'The map comes from Mapbox, which receives your IP address and the map area you look at. Our mail provider delivers your codes. Apple takes part if you sign in with Apple. A shop that checks a reward code does not learn who you are. Moderators see reported content and how old the reporting accounts are.',
        ],
      },
      {
        heading: 'See it, take it, delete it',
        paragraphs: [
          '“What Quanh stores about me” in Settings shows your data and exports it as a file.',
          'You can delete your account in Settings or on our website. That removes your profile, avatar, sign-ins, Radar square, explored squares, follows, memberships, progress, puzzle photos, Wallet, achievements, notifications, blocks and diagnostics, and stops the rewards you offer.',
          'Your pins, comments, memories and Worlds stay as “Former explorer”, unless you choose “Also delete everything I posted”. Places and communities you added, and your confirmations and reports, stay without any link to you.',
        ],
      },
    ],
  },
  vi: {
    title: 'Quyền riêng tư',
    summary:
      'Quanh dùng vị trí để cho bạn thấy quanh mình có gì, và chỉ khi ứng dụng đang mở. Không có quảng cáo, và chúng tôi không bán dữ liệu của bạn.',
    updatedOn: UPDATED_ON,
    sections: [
      {
        heading: 'Tài khoản của bạn',
        paragraphs: [
          'Bạn có thể xem mà không cần tài khoản. Khi có tài khoản, chúng tôi lưu địa chỉ email, tên hiển thị, ảnh đại diện, ngôn ngữ và cài đặt, cùng với XP, thành tích, tiến độ hành trình, Ví, cộng đồng, thông báo, danh sách chặn và các báo cáo của bạn.',
          'Nếu bạn đăng nhập bằng Apple, chúng tôi lưu thêm mã định danh Apple cấp và một mã dùng để ngắt Quanh khỏi Tài khoản Apple khi bạn rời đi. Nếu bạn bật thông báo, chúng tôi lưu một mã của điện thoại.',
          'Người khác thấy tên hiển thị, ảnh đại diện và cấp của bạn bên cạnh nội dung bạn đăng. Họ không bao giờ thấy email của bạn.',
        ],
      },
      {
        heading: 'Vị trí của bạn',
        paragraphs: [
          'Khi bạn thả ghim hoặc mở khóa một trạm, vị trí chỉ được kiểm tra chứ không lưu. Khi bạn xác nhận một ghim, vị trí được xóa sau 1 giờ; lượt xác nhận vẫn đi cùng ghim, và người khác không bao giờ biết ai đã xác nhận.',
          'Nếu bạn chọn hiện trên Ra-đa, chúng tôi giữ đúng một ô 200 m nơi bạn vừa ở và tâm trạng bạn chọn, không giữ điểm chính xác, rồi xóa sau 1 giờ. Một ô chỉ hiện khi có từ 3 người trở lên và không kèm tên. Chế độ ẩn xóa ô của bạn ngay lập tức.',
          'Thế giới của tôi giữ các ô rộng khoảng 150 m bạn đã đi qua, có ngày nhưng không có giờ. Chỉ bạn thấy và bạn có thể xóa. Khu vực bạn theo dõi được lưu đến khi bạn bỏ. Vùng riêng tư chỉ nằm trên điện thoại của bạn.',
        ],
      },
      {
        heading: 'Nội dung bạn đăng',
        paragraphs: [
          'Ghim, bình luận, kỷ niệm, địa điểm, cộng đồng và hành trình đã đăng đều công khai, kể cả điểm bạn thả ghim. Ghim hết hạn không còn hiện tên bạn. Ghim được xóa cùng ảnh và bình luận sau khi hết hạn 30 ngày; XP của bạn vẫn còn.',
          'Chúng tôi gỡ thẻ vị trí và mọi siêu dữ liệu khác khỏi từng tấm ảnh. Ảnh chụp để giải đố chỉ mình bạn xem được.',
        ],
      },
      {
        heading: 'Chẩn đoán và bảo mật',
        paragraphs: [
          'Khi gặp lỗi, ứng dụng gửi về máy chủ của chúng tôi loại lỗi, chỗ xảy ra lỗi trong ứng dụng, phiên bản ứng dụng và hệ điều hành, gắn với tài khoản nếu bạn đã đăng nhập. Báo cáo không chứa vị trí hay nội dung bạn viết, và được xóa sau 30 ngày. Bạn có thể tắt trong Cài đặt.',
          'Để chống lạm dụng, chúng tôi đếm số yêu cầu theo mã băm của địa chỉ IP hoặc email trong khoảng một giờ. Nhật ký máy chủ không chứa vị trí, mã hay địa chỉ email.',
        ],
      },
      {
        heading: 'Những bên liên quan',
        paragraphs: [
          'Bản đồ do Mapbox cung cấp; họ nhận địa chỉ IP và vùng bản đồ bạn xem. Nhà cung cấp email của chúng tôi chuyển mã tới bạn. Apple tham gia nếu bạn đăng nhập bằng Apple. Cửa hàng kiểm tra mã quà không biết bạn là ai. Kiểm duyệt viên thấy nội dung bị báo cáo và biết các tài khoản báo cáo đã được tạo bao lâu.',
        ],
      },
      {
        heading: 'Xem, tải về và xóa',
        paragraphs: [
          'Trong Cài đặt, bạn xem được những gì Quanh lưu về mình và xuất ra thành tệp.',
          'Bạn có thể xóa tài khoản trong Cài đặt hoặc trên trang web. Khi đó hồ sơ, ảnh đại diện, phiên đăng nhập, ô Ra-đa, các ô đã khám phá, khu vực theo dõi, tư cách thành viên, tiến độ, ảnh giải đố, Ví, thành tích, thông báo, danh sách chặn và dữ liệu chẩn đoán đều bị xóa, và quà bạn tặng sẽ ngừng phát.',
          'Ghim, bình luận, kỷ niệm và hành trình vẫn còn nhưng không mang tên bạn, trừ khi bạn chọn xóa luôn mọi thứ đã đăng. Địa điểm, cộng đồng bạn tạo cùng các lượt xác nhận và báo cáo được giữ lại mà không còn gắn với bạn.',
        ],
      },
    ],
  },
};
