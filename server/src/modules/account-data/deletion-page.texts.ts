export const DELETION_TEXTS = {
  en: {
    title: 'Delete your account',
    effect:
      'This removes your profile, Wallet, progress, explored areas and follows for good. What you posted stays as “Former explorer”, unless you choose to delete it too.',
    appHint:
      'You can also do this in the app’s Settings. If you used Hide My Email with Apple, enter that relay address.',
    emailLabel: 'Your e-mail address',
    sendCode: 'Send me a code',
    codeSent: 'We sent a code to',
    codeLabel: 'Code from the e-mail',
    deleteContent: 'Also delete everything I posted',
    confirm: 'Delete my account',
    restart: 'Ask for a new code',
    changeEmail: 'Use another address',
    deleted: { title: 'Your account is deleted', body: 'Thank you for exploring with us.' },
    missing: { title: 'No account to delete', body: 'Quanh has no account with this address.' },
    errors: {
      email_invalid: 'Enter an address like name@example.com.',
      code_invalid: 'This code is wrong or has expired. Check it, or ask for a new one.',
      rate_limited: 'Too many tries for now. Please come back in an hour.',
      service_unavailable: 'We cannot send e-mail right now. Please try again in a moment.',
    },
  },
  vi: {
    title: 'Xóa tài khoản',
    effect:
      'Hồ sơ, Ví, tiến độ, vùng đã khám phá và các khu vực theo dõi sẽ bị xóa vĩnh viễn. Nội dung bạn đã đăng vẫn còn nhưng không mang tên bạn, trừ khi bạn chọn xóa luôn.',
    appHint:
      'Bạn cũng có thể xóa trong phần Cài đặt của ứng dụng. Nếu bạn dùng Ẩn địa chỉ email của Apple, hãy nhập địa chỉ chuyển tiếp đó.',
    emailLabel: 'Địa chỉ email của bạn',
    sendCode: 'Gửi mã cho tôi',
    codeSent: 'Mã đã được gửi tới',
    codeLabel: 'Mã trong email',
    deleteContent: 'Xóa luôn mọi thứ tôi đã đăng',
    confirm: 'Xóa tài khoản của tôi',
    restart: 'Lấy mã mới',
    changeEmail: 'Dùng email khác',
    deleted: { title: 'Đã xóa tài khoản', body: 'Cảm ơn bạn đã cùng Quanh khám phá.' },
    missing: {
      title: 'Không có tài khoản để xóa',
      body: 'Quanh không có tài khoản nào dùng địa chỉ này.',
    },
    errors: {
      email_invalid: 'Hãy nhập địa chỉ dạng ten@example.com.',
      code_invalid: 'Mã sai hoặc đã hết hạn. Bạn xem lại hoặc lấy mã mới nhé.',
      rate_limited: 'Bạn đã thử nhiều lần quá. Một giờ nữa quay lại nhé.',
      service_unavailable: 'Hiện chưa gửi được email. Lát nữa bạn thử lại nhé.',
    },
  },
};

export type DeletionError = keyof typeof DELETION_TEXTS.en.errors;
