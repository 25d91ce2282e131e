import { Refusal } from '@odomark/core';
import { createTransport } from 'nodemailer';
import type { Settings } from '../settings';

export interface Mail {
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Rejects with a `Refusal` if the address can never be mailed. */
  send(to: string, mail: Mail): Promise<void>;
}

export function smtpMailer({ smtpUrl, mailFrom }: Settings): Mailer {
  // Someone is waiting on the sign-in screen, and nodemailer's own limits run to minutes.
  const transport = createTransport(
    { url: smtpUrl, connectionTimeout: 5000, greetingTimeout: 8000, socketTimeout: 10_000 },
    { from: mailFrom, headers: { 'Auto-Submitted': 'auto-generated' } },
  );
  return {
    async send(to, mail) {
      await transport
        .sendMail({ to, ...mail })
        .catch((cause: { command?: string; responseCode?: number }) => {
          const isUnknown = cause.command === 'RCPT TO' && Number(cause.responseCode) >= 500;
          throw isUnknown ? Object.assign(new Refusal('invalid', { email: 'badEmail' }), { cause }) : cause;
        });
    },
  };
}
