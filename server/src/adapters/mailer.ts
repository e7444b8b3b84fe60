import { withTimeout } from 'es-toolkit';
import { createTransport } from 'nodemailer';
import type { Settings } from '../settings.js';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

// Below the app's 10 s request timeout, so that the user sees the cause of a failure.
const SMTP_TIMEOUT_MS = 8000;

export function createSmtpMailer(
  settings: Pick<Settings, 'SMTP_URL' | 'MAIL_FROM'>,
  timeoutMs = SMTP_TIMEOUT_MS,
): Mailer {
  const transport = createTransport({
    url: settings.SMTP_URL,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });
  return {
    async send(mail) {
      // The transport's timeouts close an idle socket, but they restart at each SMTP command.
      await withTimeout(() => transport.sendMail({ ...mail, from: settings.MAIL_FROM }), timeoutMs);
    },
  };
}
