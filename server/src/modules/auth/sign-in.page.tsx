import { Router } from 'express';
import { z } from 'zod';
import { getPageLocale, OpenAppButton, sendPage } from '../../pages/layout.js';
import { sendNotFoundPage } from '../../pages/not-found.js';
import { CODE_LENGTH } from '../../utils/secrets.js';
import { AUTH_RULES } from './auth.rules.js';
import { codeSchema, emailSchema } from './auth.schemas.js';
import { buildSignInPath } from './code-mail.js';

const linkSchema = z.object({
  email: emailSchema,
  code: codeSchema.length(CODE_LENGTH).regex(/^[A-Z\d]+$/),
});

const TEXTS = {
  en: {
    title: 'Sign in to Quanh',
    account: 'You are signing in as',
    otherDevice: 'Is Quanh on another phone? Type this code there.',
    validity: `The code works once, for ${AUTH_RULES.codeLifetimeMinutes} minutes after you asked for it.`,
  },
  vi: {
    title: 'Đăng nhập Quanh',
    account: 'Bạn đang đăng nhập bằng',
    otherDevice: 'Bạn dùng Quanh trên điện thoại khác? Nhập mã này ở máy đó nhé.',
    validity: `Mã chỉ dùng được một lần, trong ${AUTH_RULES.codeLifetimeMinutes} phút kể từ lúc bạn yêu cầu.`,
  },
};

/** The target of the mailed link. It never checks the code, because mail scanners open links. */
export function createSignInRouter(): Router {
  return Router().get('/sign-in', (request, response) => {
    const link = linkSchema.safeParse(request.query).data;
    if (!link) return sendNotFoundPage(response);
    const locale = getPageLocale(request);
    const texts = TEXTS[locale];
    sendPage(response, {
      title: texts.title,
      content: (
        <>
          <section class="card">
            <h1>{texts.title}</h1>
            <p class="secondary">
              {texts.account} <strong>{link.email}</strong>
            </p>
            <OpenAppButton locale={locale} path={buildSignInPath(link.email, link.code)} />
          </section>
          <section class="card">
            <p>{texts.otherDevice}</p>
            <p class="code">{link.code}</p>
            <p class="caption">{texts.validity}</p>
          </section>
        </>
      ),
    });
  });
}
