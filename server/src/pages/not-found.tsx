import type { Response } from 'express';
import { getPageLocale, OpenAppButton, sendPage } from './layout.js';

const TEXTS = {
  en: {
    title: 'Nothing here any more',
    body: 'This link is incomplete, or what it pointed to was removed. See what is happening around you instead.',
  },
  vi: {
    title: 'Ở đây không còn gì',
    body: 'Liên kết này không đầy đủ, hoặc nội dung đã được gỡ. Bạn xem quanh đây đang có gì nhé.',
  },
};

export function sendNotFoundPage(response: Response): void {
  const locale = getPageLocale(response.req);
  const { title, body } = TEXTS[locale];
  sendPage(response, {
    status: 404,
    title,
    content: (
      <section class="card">
        <h1>{title}</h1>
        <p class="secondary">{body}</p>
        <OpenAppButton locale={locale} path="" />
      </section>
    ),
  });
}
