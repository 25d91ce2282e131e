import type { Language } from '@odomark/core';
import { FONT, LIGHT } from '../pages/brand';
import { html } from '../pages/html';
import type { Mail } from './mailer';
import { MAIL_TEXTS } from './texts';

export type CodePurpose = 'signIn' | 'deleteAccount';

// Mail programs drop style sheets, hence tables and inline styles.
const STYLES = {
  body: `margin:0;padding:32px 16px;background:${LIGHT.page};font-family:${FONT};color:${LIGHT.ink}`,
  card: `max-width:440px;background:${LIGHT.card};border:1px solid ${LIGHT.border};border-radius:16px`,
  band: `padding:18px 28px;border-radius:15px 15px 0 0;background:${LIGHT.action};color:${LIGHT.onAction};font-size:20px;font-weight:800`,
  title: 'margin:0 0 8px;font-size:22px;font-weight:800',
  text: 'margin:0;font-size:15px;line-height:22px',
  code: `margin:20px 0;padding:18px 0;border-radius:12px;background:${LIGHT.tint};color:${LIGHT.accent};font-size:34px;font-weight:800;letter-spacing:8px;text-align:center`,
  footer: `padding:18px 28px;border-top:1px solid ${LIGHT.border};color:${LIGHT.muted};font-size:13px;line-height:19px`,
};

export function codeMail(purpose: CodePurpose, code: string, minutes: number, language: Language): Mail {
  const { validity, unasked, [purpose]: texts } = MAIL_TEXTS[language];
  const page = html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${texts.title}</title>
      </head>
      <body style="${STYLES.body}">
        <table role="presentation" align="center" width="100%" cellspacing="0" style="${STYLES.card}">
          <tr>
            <td style="${STYLES.band}">Odomark</td>
          </tr>
          <tr>
            <td style="padding:28px">
              <h1 style="${STYLES.title}">${texts.title}</h1>
              <p style="${STYLES.text}">${texts.lead}</p>
              <p style="${STYLES.code}">${code}</p>
              <p style="${STYLES.text}">${validity(minutes)}</p>
            </td>
          </tr>
          <tr>
            <td style="${STYLES.footer}">${unasked}</td>
          </tr>
        </table>
      </body>
    </html>`;
  return {
    subject: texts.subject(code),
    text: [texts.lead, code, validity(minutes), unasked].join('\n\n'),
    html: page.markup,
  };
}
