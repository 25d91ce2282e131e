import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime, { type Email } from 'postal-mime';
import { SMTPServer } from 'smtp-server';

export interface CaughtMail extends Pick<Email, 'from' | 'subject' | 'text' | 'html'> {
  email: string;
  code: string | null;
}

export interface MailCatcher {
  url: string;
  /** The last mail to this address, or to anyone. */
  latest(email?: string): CaughtMail | undefined;
  close(): Promise<void>;
}

/** An SMTP server on loopback that keeps what it is sent and delivers nothing. It knows nobody at refused.test. */
export async function startMailCatcher(onMail?: (mail: CaughtMail) => void): Promise<MailCatcher> {
  const caught: CaughtMail[] = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onRcptTo: ({ address }, _session, done) =>
      done(address.endsWith('@refused.test') ? new Error('No such user') : null),
    onData(stream, { envelope }, done) {
      buffer(stream)
        .then((raw) => PostalMime.parse(raw))
        .then(({ from, subject, text, html }) => {
          for (const { address: email } of envelope.rcptTo) {
            const mail = { email, from, subject, text, html, code: text?.match(/\b\d{6}\b/)?.[0] ?? null };
            caught.push(mail);
            onMail?.(mail);
          }
          done();
        }, done);
    },
  });
  // A sender that hangs up is no reason to stop.
  smtp.on('error', () => {});
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    latest: (email) => caught.findLast((mail) => !email || mail.email === email.trim().toLowerCase()),
    close: () => new Promise((resolve) => smtp.close(resolve)),
  };
}
