import type { Language } from '@sycee/domain/errors';
import { type Html, html } from './html';
import { messagesByLanguage } from './messages';

interface Page {
  language: Language;
  title: string;
  /** The file name of the page's script. */
  script?: string;
  /** Query parameters that the language switch preserves. */
  query?: Record<string, string>;
  main: Html;
}

/** URLs are relative, so the pages also work under a path prefix in `PUBLIC_URL`. */
export function renderLayout({ language, title, script, query, main }: Page): Html {
  const messages = messagesByLanguage[language];
  const otherLanguage = language === 'en' ? 'zh' : 'en';
  const other = messagesByLanguage[otherLanguage];
  const otherQuery = new URLSearchParams({ ...query, lang: otherLanguage }).toString();
  return html`<!doctype html>
    <html lang="${messages.locale}">
      <head>
        <meta charset="utf-8">
        <meta name="viewport" content="width=device-width, initial-scale=1">
        <meta name="robots" content="noindex">
        <title>${title} · ${messages.brand}</title>
        <link rel="icon" href="../checkout-assets/logo.svg">
        <link rel="stylesheet" href="../checkout-assets/checkout.css">
        ${script && html`<script type="module" src="../checkout-assets/${script}"></script>`}
      </head>
      <body>
        <header>
          <span class="brand"><img src="../checkout-assets/logo.svg" alt="">${messages.brand}</span>
          <a class="text-button" href="?${otherQuery}" lang="${other.locale}">${other.languageName}</a>
        </header>
        ${main}
      </body>
    </html>`;
}

export function renderErrorPage(language: Language, reason: string): Html {
  const title = messagesByLanguage[language].linkUnavailable;
  const main = html`<main>
    <section class="card centered"><h1 class="heading">${title}</h1><p class="muted">${reason}</p></section>
  </main>`;
  return renderLayout({ language, title, main });
}
