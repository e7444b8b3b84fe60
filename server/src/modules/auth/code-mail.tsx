import type { VNode } from 'preact';
import { render } from 'preact-render-to-string';
import type { Mail } from '../../adapters/mailer.js';
import type { Settings } from '../../settings.js';
import type { Locale } from '../../utils/locales.js';
import { AUTH_RULES, type CodePurpose } from './auth.rules.js';

const { codeLifetimeMinutes } = AUTH_RULES;

const TEXTS = {
  en: {
    sign_in: {
      subject: 'Your Quanh sign-in code',
      instruction: 'Type this code in the app, or open the link on your phone.',
    },
    account_deletion: {
      subject: 'Confirm deleting your Quanh account',
      instruction: 'Type this code on the deletion page. Deleting your account cannot be undone.',
    },
    linkLabel: 'Sign in to Quanh',
    validity: `The code works once, for ${codeLifetimeMinutes} minutes. Do not share it with anyone. If you did not ask for it, ignore this e-mail.`,
  },
  vi: {
    sign_in: {
      subject: 'Mã đăng nhập Quanh của bạn',
      instruction: 'Nhập mã này trong ứng dụng, hoặc mở liên kết trên điện thoại.',
    },
    account_deletion: {
      subject: 'Xác nhận xóa tài khoản Quanh',
      instruction: 'Nhập mã này ở trang xóa tài khoản. Tài khoản đã xóa sẽ không khôi phục được.',
    },
    linkLabel: 'Đăng nhập Quanh',
    validity: `Mã chỉ dùng được một lần, trong ${codeLifetimeMinutes} phút. Đừng đưa mã cho bất kỳ ai. Nếu bạn không yêu cầu mã, cứ bỏ qua email này.`,
  },
};

// Mail clients drop style sheets and CSS variables, so the light tokens are inline.
const STYLES = {
  body: 'margin:0;padding:24px 16px;background:#f4f2ed;color:#1c1c1e;font:16px/1.45 system-ui,Arial,sans-serif',
  card: 'max-width:440px;margin:0 auto;padding:24px;border-radius:22px;background:#ffffff',
  wordmark: 'margin:0;color:#0a62d6;font-size:21px;font-weight:700',
  heading: 'margin:16px 0 0;font-size:24px;line-height:1.25',
  code: 'padding:16px 8px;border-radius:16px;background:#f4f2ed;text-align:center;font:700 28px monospace;letter-spacing:5px',
  link: 'display:block;padding:15px;border-radius:16px;background:#0a62d6;color:#ffffff;font-weight:600;text-align:center;text-decoration:none',
  caption: 'margin:16px 0 0;color:#63636a;font-size:13px',
};

interface CodeMail {
  email: string;
  locale: Locale;
  purpose: CodePurpose;
  code: string;
}

function MailBody({ locale, purpose, code, link }: CodeMail & { link?: string }): VNode {
  const texts = TEXTS[locale];
  return (
    <html lang={locale}>
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
      </head>
      <body style={STYLES.body}>
        <div style={STYLES.card}>
          <p style={STYLES.wordmark}>Quanh</p>
          <h1 style={STYLES.heading}>{texts[purpose].subject}</h1>
          <p>{texts[purpose].instruction}</p>
          <p style={STYLES.code}>{code}</p>
          {link && (
            <a href={link} style={STYLES.link}>
              {texts.linkLabel}
            </a>
          )}
          <p style={STYLES.caption}>{texts.validity}</p>
        </div>
      </body>
    </html>
  );
}

/** The path of both the mailed https link and the `quanh://` link. */
export function buildSignInPath(email: string, code: string): string {
  return `sign-in?${new URLSearchParams({ email, code }).toString()}`;
}

export function buildCodeMail({ PUBLIC_URL }: Settings, mail: CodeMail): Mail {
  const { email, locale, purpose, code } = mail;
  const { subject, instruction } = TEXTS[locale][purpose];
  const link = purpose === 'sign_in' ? `${PUBLIC_URL}/${buildSignInPath(email, code)}` : undefined;
  return {
    to: email,
    subject,
    text: [instruction, code, link, TEXTS[locale].validity].filter(Boolean).join('\n\n'),
    html: `<!doctype html>${render(<MailBody {...mail} link={link} />)}`,
  };
}
