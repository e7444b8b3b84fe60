import type { Request, Response } from 'express';
import type { ComponentChildren, VNode } from 'preact';
import { render } from 'preact-render-to-string';
import { LOCALES, type Locale } from '../utils/locales.js';
import { PAGE_STYLES } from './styles.js';

// Replaces helmet's policy. Pages run no script, and helmet's `upgrade-insecure-requests`
// would send the forms and photos of a server on plain HTTP to an HTTPS port.
const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "style-src 'unsafe-inline'",
  "img-src 'self' data:",
  "form-action 'self'",
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join('; ');

const TEXTS = {
  en: { openApp: 'Open Quanh', privacy: 'Privacy', terms: 'Terms' },
  vi: { openApp: 'Mở Quanh', privacy: 'Quyền riêng tư', terms: 'Điều khoản' },
};

const LANGUAGE_NAMES = { en: 'English', vi: 'Tiếng Việt' };

export interface Page {
  title: string;
  content: ComponentChildren;
  /** Defaults to 200. */
  status?: number;
  /** The summary and picture of the link preview in chat apps. */
  description?: string;
  imageUrl?: string | null;
}

/** The language of `?lang`, else the best match of `Accept-Language`, else English. */
export function getPageLocale(request: Request): Locale {
  const language = LOCALES.find((locale) => locale === request.query.lang);
  const acceptedLanguage = request.acceptsLanguages(...LOCALES);
  return language ?? LOCALES.find((locale) => locale === acceptedLanguage) ?? 'en';
}

/** `path` follows the scheme: `p/123` links to `quanh://p/123`. */
export function OpenAppButton({ locale, path }: { locale: Locale; path: string }): VNode {
  return (
    <a class="button" href={`quanh://${path}`}>
      {TEXTS[locale].openApp}
    </a>
  );
}

/** The mark of the app's assets/brand/mark.svg, beside its name. */
function Wordmark(): VNode {
  return (
    <span class="wordmark">
      <svg width="30" height="30" viewBox="-50 -50 100 100" aria-hidden="true">
        <g fill="none" stroke="currentColor" stroke-width="14" stroke-linecap="round">
          <circle r="38" transform="rotate(84)" stroke-dasharray="187 239" />
          <path d="M22 22L39 39" />
        </g>
        <circle r="14" fill="var(--warning)" />
      </svg>
      Quanh
    </span>
  );
}

function LanguageLink({ request, locale }: { request: Request; locale: Locale }): VNode {
  const query = new URLSearchParams(request.originalUrl.split('?')[1]);
  query.set('lang', locale);
  return (
    <a href={`?${query.toString()}`} lang={locale} hreflang={locale}>
      {LANGUAGE_NAMES[locale]}
    </a>
  );
}

function Layout({ request, page }: { request: Request; page: Page }): VNode {
  const locale = getPageLocale(request);
  return (
    <html lang={locale}>
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>{`${page.title} · Quanh`}</title>
        <meta property="og:site_name" content="Quanh" />
        <meta property="og:title" content={page.title} />
        {page.description && <meta property="og:description" content={page.description} />}
        {page.imageUrl && <meta property="og:image" content={page.imageUrl} />}
        <style dangerouslySetInnerHTML={{ __html: PAGE_STYLES }} />
      </head>
      <body>
        <header>
          <Wordmark />
          <LanguageLink request={request} locale={locale === 'en' ? 'vi' : 'en'} />
        </header>
        <main>{page.content}</main>
        <footer>
          <a href={`/privacy?lang=${locale}`}>{TEXTS[locale].privacy}</a>
          <a href={`/terms?lang=${locale}`}>{TEXTS[locale].terms}</a>
        </footer>
      </body>
    </html>
  );
}

/** Sends `page` inside the shared layout, in the language of `getPageLocale`. */
export function sendPage(response: Response, page: Page): void {
  response
    .status(page.status ?? 200)
    .set({ 'Content-Security-Policy': CONTENT_SECURITY_POLICY, 'Cache-Control': 'no-store' })
    .type('html')
    .send(`<!doctype html>${render(<Layout request={response.req} page={page} />)}`);
}
