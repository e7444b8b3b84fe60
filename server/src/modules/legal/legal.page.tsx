import { Router } from 'express';
import type { VNode } from 'preact';
import type { Context } from '../../context.js';
import { formatDate } from '../../pages/dates.js';
import { getPageLocale, sendPage } from '../../pages/layout.js';
import type { Locale } from '../../utils/locales.js';
import { LEGAL_DOCUMENT_NAMES, type LegalDocument } from './legal.schemas.js';
import { getLegalDocument } from './legal.service.js';

const TEXTS = {
  en: { updated: 'Updated', deleteAccount: 'Delete my account' },
  vi: { updated: 'Cập nhật ngày', deleteAccount: 'Xóa tài khoản của tôi' },
};

function LegalArticle({ document, locale }: { document: LegalDocument; locale: Locale }): VNode {
  const texts = TEXTS[locale];
  return (
    <>
      <div class="stack">
        <h1>{document.title}</h1>
        <p>{document.summary}</p>
        <p class="caption">
          {texts.updated} {formatDate(document.updatedOn, locale)}
        </p>
      </div>
      {document.sections.map(({ heading, paragraphs }) => (
        <section class="card">
          <h2>{heading}</h2>
          {paragraphs.map((paragraph) => (
            <p>{paragraph}</p>
          ))}
        </section>
      ))}
      <a class="button secondary" href={`/delete-account?lang=${locale}`}>
        {texts.deleteAccount}
      </a>
    </>
  );
}

export function createLegalRouter({ settings }: Context): Router {
  const router = Router();
  for (const name of LEGAL_DOCUMENT_NAMES) {
    router.get(`/${name}`, (request, response) => {
      const locale = getPageLocale(request);
      const document = getLegalDocument(settings, name, locale);
      sendPage(response, {
        title: document.title,
        description: document.summary,
        content: <LegalArticle document={document} locale={locale} />,
      });
    });
  }
  return router;
}
