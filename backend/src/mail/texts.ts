import type { Language } from '@odomark/core';

const en = {
  signIn: {
    subject: (code: string): string => `${code} is your Odomark code`,
    title: 'Sign in to Odomark',
    lead: 'Enter this code in the app to sign in.',
  },
  deleteAccount: {
    subject: (code: string): string => `${code} is the code to delete your Odomark account`,
    title: 'Delete your account',
    lead: 'Enter this code on the deletion page to delete your Odomark account for good.',
  },
  validity: (minutes: number): string => `It works once and expires in ${minutes} minutes. Do not share it.`,
  unasked: 'If you did not ask for this code, ignore this e-mail. Nothing happens without it.',
};

const fr: typeof en = {
  signIn: {
    subject: (code) => `${code} est votre code Odomark`,
    title: 'Connexion à Odomark',
    lead: 'Saisissez ce code dans l’application pour vous connecter.',
  },
  deleteAccount: {
    subject: (code) => `${code} est le code pour supprimer votre compte Odomark`,
    title: 'Supprimer votre compte',
    lead: 'Saisissez ce code sur la page de suppression pour supprimer définitivement votre compte Odomark.',
  },
  validity: (minutes) => `Il ne sert qu’une fois et expire dans ${minutes} minutes. Ne le partagez pas.`,
  unasked: 'Si vous n’avez pas demandé ce code, ignorez cet e-mail. Sans lui, rien ne se passe.',
};

const de: typeof en = {
  signIn: {
    subject: (code) => `${code} ist dein Odomark-Code`,
    title: 'Bei Odomark anmelden',
    lead: 'Gib diesen Code in der App ein, um dich anzumelden.',
  },
  deleteAccount: {
    subject: (code) => `${code} ist der Code zum Löschen deines Odomark-Kontos`,
    title: 'Konto löschen',
    lead: 'Gib diesen Code auf der Löschseite ein, um dein Odomark-Konto endgültig zu löschen.',
  },
  validity: (minutes) => `Er gilt einmal und läuft in ${minutes} Minuten ab. Gib ihn nicht weiter.`,
  unasked: 'Wenn du diesen Code nicht angefordert hast, ignoriere diese E-Mail. Ohne ihn passiert nichts.',
};

export const MAIL_TEXTS: Record<Language, typeof en> = { en, fr, de };
