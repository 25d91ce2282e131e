import { createHash } from 'node:crypto';
import { LANGUAGES, type Language } from '@odomark/core';
import type { Settings } from '../settings';
import { MARK } from './brand';
import { html, type Html } from './html';
import { STYLES } from './styles';
import { PAGE_TEXTS } from './texts';

export interface Page {
  title: string;
  content: Html;
}

/** The pages run no script and load nothing. */
export const CONTENT_SECURITY_POLICY = [
  `default-src 'none'`,
  `style-src 'sha256-${createHash('sha256').update(STYLES).digest('base64')}'`,
  'img-src data:',
  `form-action 'self'`,
  `base-uri 'none'`,
  `frame-ancestors 'none'`,
].join('; ');

function footer(language: Language, { termsUrl, privacyUrl, contactUrl }: Settings): Html {
  const { links } = PAGE_TEXTS[language];
  const legal = [
    [termsUrl, links.terms],
    [privacyUrl, links.privacy],
    [contactUrl, links.contact],
  ];
  const choice = (each: Language): Html =>
    html`<a href="?lang=${each}" lang="${each}" aria-current="${String(each === language)}"
      >${PAGE_TEXTS[each].languageName}</a
    >`;
  return html`<footer>
    <div>${LANGUAGES.map(choice)}</div>
    <div>${legal.map(([url, label]) => url && html`<a href="${url}">${label}</a>`)}</div>
  </footer>`;
}

export function layout({ title, content }: Page, language: Language, settings: Settings): string {
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex" />
        <title>${title} · Odomark</title>
        <link rel="icon" href="data:image/svg+xml,${encodeURIComponent(MARK)}" />
        ${{ markup: `<style>${STYLES}</style>` }}
      </head>
      <body>
        <header>${{ markup: MARK }}Odomark</header>
        <main>
          <h1>${title}</h1>
          ${content}
        </main>
        ${footer(language, settings)}
      </body>
    </html>`.markup;
}
