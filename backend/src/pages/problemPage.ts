import { APP_LINK } from '../appLink';
import { html } from './html';
import type { Page } from './layout';
import type { PageTexts } from './texts';

export function problemPage({ problemTitle, openApp }: PageTexts, message: string): Page {
  return {
    title: problemTitle,
    content: html`
      <p>${message}</p>
      <a class="button" href="${APP_LINK}">${openApp}</a>
    `,
  };
}
