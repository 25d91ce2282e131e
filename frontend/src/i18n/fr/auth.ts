import type { auth as english } from '../en/auth';
import type { Translation } from '../translation';

export const auth: Translation<typeof english> = {
  tagline: 'Vos trajets, vos frais et vos échéances au même endroit.',
  email: 'E-mail',
  emailPlaceholder: 'vous@example.com',
  emailHint: 'Nouveau compte ou non, nous vous envoyons un code. Aucun mot de passe.',
  sendCode: 'Envoyer le code',
  or: 'ou',
  continueWith: 'Continuer avec {{provider}}',
  consent: 'En continuant, vous acceptez :',
  checkMail: 'Consultez vos e-mails',
  sentTo: 'Nous avons envoyé un code à six chiffres à {{email}}. Il est valable dix minutes.',
  code: 'Code',
  signIn: 'Se connecter',
  resend: 'Envoyer un nouveau code',
  resendIn: 'Nouveau code dans {{seconds, number}} s',
  resent: 'Un nouveau code est en route.',
  otherEmail: 'Utiliser une autre adresse',
  expired: 'Votre connexion a expiré',
  signInAgain: 'Reconnectez-vous pour continuer.',
  unsent_one:
    '{{count}} modification non envoyée est conservée sur ce téléphone. Reconnectez-vous au même compte pour l’envoyer.',
  unsent_other:
    '{{count}} modifications non envoyées sont conservées sur ce téléphone. Reconnectez-vous au même compte pour les envoyer.',
  unreadable: {
    title: 'Odomark n’accède pas à son stockage',
    message: 'Rien n’a été effacé. Libérez de l’espace sur ce téléphone, puis réessayez.',
  },
};
