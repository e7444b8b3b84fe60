import type { Locale } from '../../utils/locales.js';
import type { LegalDocument } from './legal.schemas.js';

const UPDATED_ON = '2027-01-10';

export const TERMS: Record<Locale, LegalDocument> = {
  en: {
    title: 'Terms of use',
    summary:
      'Quanh works because neighbours tell each other the truth. By creating an account you accept these terms.',
    updatedOn: UPDATED_ON,
    sections: [
      {
        heading: 'Stay safe',
        paragraphs: [
          'Pins come from other people and can be wrong or out of date. An empty map does not mean that a street is safe. Quanh is not an emergency service: in Vietnam, call 113 for police, 114 for fire and rescue, or 115 for an ambulance.',
          'Stop before you use the app, and never enter floodwater, traffic or private property for a pin, a photo or a checkpoint.',
        ],
      },
      {
        heading: 'What you post',
        paragraphs: [
          'Post what you have seen yourself, and only text and photos that you have the right to share. They stay yours. You let Quanh store them and show them in the app and on shared links, also without your name after you delete your account, unless you delete them too.',
          'We do not tolerate spam, false reports, harassment, hate, sexual or illegal content, other people’s private information, or anything that puts someone in danger. Do not fake your location or pose as another person or a shop.',
        ],
      },
      {
        heading: 'Reports and moderation',
        paragraphs: [
          'You can report content and block people. Content that five people report is hidden until a moderator reviews it. Moderators can hide content and suspend an account that breaks these terms. Write to us if you think a decision was wrong.',
        ],
      },
      {
        heading: 'Worlds and rewards',
        paragraphs: [
          'A reward is offered by the creator named on it, not by Quanh. It can be used once, until its last day, and has no cash value. Offer a reward only if the shop has agreed, and put checkpoints only where the public may safely go.',
        ],
      },
      {
        heading: 'Your account and the service',
        paragraphs: [
          'Keep your sign-in codes to yourself. You can delete your account at any time. Quanh is provided as it is, and may change or be unavailable. When these terms change, so does their date. Nothing here limits the rights that the law gives you.',
        ],
      },
    ],
  },
  vi: {
    title: 'Điều khoản sử dụng',
    summary:
      'Quanh có ích là nhờ hàng xóm nói thật với nhau. Khi tạo tài khoản, bạn đồng ý với các điều khoản này.',
    updatedOn: UPDATED_ON,
    sections: [
      {
        heading: 'An toàn trước hết',
        paragraphs: [
          'Ghim do người khác đăng nên có thể sai hoặc đã cũ. Bản đồ trống không có nghĩa là đường an toàn. Quanh không phải dịch vụ khẩn cấp: tại Việt Nam, hãy gọi 113 cho công an, 114 cho cứu hỏa và cứu nạn, 115 cho cấp cứu.',
          'Hãy dừng xe rồi mới dùng ứng dụng. Đừng lội vào chỗ ngập, ra giữa dòng xe hay vào đất tư chỉ vì một cái ghim, tấm ảnh hay một trạm.',
        ],
      },
      {
        heading: 'Nội dung bạn đăng',
        paragraphs: [
          'Hãy đăng điều chính bạn thấy, và chỉ dùng chữ, ảnh mà bạn có quyền chia sẻ. Nội dung vẫn là của bạn. Bạn cho phép Quanh lưu và hiển thị chúng trong ứng dụng và trên liên kết chia sẻ, kể cả ở dạng không tên sau khi bạn xóa tài khoản, trừ khi bạn xóa luôn.',
          'Chúng tôi không chấp nhận tin rác, tin sai, quấy rối, thù ghét, nội dung khiêu dâm hoặc trái pháp luật, thông tin riêng của người khác, hay bất cứ điều gì gây nguy hiểm. Đừng giả vị trí hoặc mạo danh người khác hay cửa hàng.',
        ],
      },
      {
        heading: 'Báo cáo và kiểm duyệt',
        paragraphs: [
          'Bạn có thể báo cáo nội dung và chặn người khác. Nội dung bị năm người báo cáo sẽ được ẩn đến khi kiểm duyệt viên xem xét. Kiểm duyệt viên có thể ẩn nội dung và tạm khóa tài khoản vi phạm. Nếu thấy quyết định chưa đúng, hãy viết thư cho chúng tôi.',
        ],
      },
      {
        heading: 'Hành trình và quà',
        paragraphs: [
          'Quà do người tạo có tên trên đó tặng, không phải Quanh. Mỗi phần quà dùng một lần, đến hết ngày ghi trên quà, và không đổi ra tiền. Chỉ tặng quà khi cửa hàng đã đồng ý, và chỉ đặt trạm ở nơi công cộng, an toàn.',
        ],
      },
      {
        heading: 'Tài khoản và dịch vụ',
        paragraphs: [
          'Đừng đưa mã đăng nhập cho ai. Bạn có thể xóa tài khoản bất cứ lúc nào. Quanh được cung cấp theo hiện trạng, có thể thay đổi hoặc gián đoạn. Khi điều khoản thay đổi, ngày cập nhật cũng đổi theo. Không điều nào ở đây hạn chế quyền của bạn theo pháp luật.',
        ],
      },
    ],
  },
};
