import type { auth as english } from '../en/auth';
import type { Translation } from '../translation';

export const auth: Translation<typeof english> = {
  tagline: 'Deine Fahrten, Kosten und Fristen an einem Ort.',
  email: 'E-Mail',
  emailPlaceholder: 'du@example.com',
  emailHint: 'Ob neu oder schon dabei: Wir schicken dir einen Code. Ganz ohne Passwort.',
  sendCode: 'Code senden',
  or: 'oder',
  continueWith: 'Mit {{provider}} fortfahren',
  consent: 'Wenn du fortfährst, akzeptierst du:',
  checkMail: 'Sieh in dein Postfach',
  sentTo: 'Wir haben einen sechsstelligen Code an {{email}} geschickt. Er gilt zehn Minuten.',
  code: 'Code',
  signIn: 'Anmelden',
  resend: 'Neuen Code senden',
  resendIn: 'Neuer Code in {{seconds, number}} s',
  resent: 'Ein neuer Code ist unterwegs.',
  otherEmail: 'Andere Adresse verwenden',
  expired: 'Deine Anmeldung ist abgelaufen',
  signInAgain: 'Melde dich erneut an, um weiterzumachen.',
  unsent_one:
    '{{count}} nicht gesendete Änderung liegt sicher auf diesem Handy. Melde dich mit demselben Konto an, um sie zu senden.',
  unsent_other:
    '{{count}} nicht gesendete Änderungen liegen sicher auf diesem Handy. Melde dich mit demselben Konto an, um sie zu senden.',
  unreadable: {
    title: 'Odomark kann seinen Speicher nicht öffnen',
    message: 'Es wurde nichts gelöscht. Schaffe Platz auf diesem Handy und versuche es erneut.',
  },
};
