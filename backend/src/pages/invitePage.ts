import { APP_LINK } from '../appLink';
import type { Settings } from '../settings';
import { html } from './html';
import type { Page } from './layout';
import type { PageTexts } from './texts';

/** The same for every code: whoever sees the link, a chat's preview included, learns nothing from it. */
export function invitePage({ invite, openApp }: PageTexts, code: string, settings: Settings): Page {
  const stores = [
    [settings.iosDownloadUrl, 'App Store'],
    [settings.androidDownloadUrl, 'Google Play'],
  ]
    .filter(([url]) => url)
    .map(([url, name]) => html`<a class="button outlined" href="${url}">${name}</a>`);
  return {
    title: invite.title,
    content: html`
      <p>${invite.lead}</p>
      <a class="button" href="${APP_LINK}invite/${encodeURIComponent(code)}">${openApp}</a>
      <p class="small">${invite.validity}</p>
      <h2>${invite.noApp}</h2>
      <p>${invite.install}</p>
      ${stores.length > 0 && html`<div class="row">${stores}</div>`}
    `,
  };
}
