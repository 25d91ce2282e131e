import { INVITE_LIFETIME_DAYS, type Language } from '@odomark/core';

const en = {
  languageName: 'English',
  openApp: 'Open in Odomark',
  links: { terms: 'Terms', privacy: 'Privacy', contact: 'Contact' },
  problemTitle: 'That did not work',
  invite: {
    title: 'You are invited to share a vehicle',
    lead: 'Open the invitation in the app to see who sent it and what you may do, then accept or decline.',
    noApp: 'Don’t have the app yet?',
    install:
      'Odomark records drives and keeps a vehicle’s costs, servicing and renewals. Install it on your phone, then open this link there.',
    validity: `An invitation works once and expires after ${INVITE_LIFETIME_DAYS} days.`,
  },
  deletion: {
    title: 'Delete your account',
    lead: 'You can also do this in the app, under Profile. It cannot be undone.',
    effects: [
      'Your profile, vehicles, routes, expenses, maintenance, documents and photos are deleted.',
      'Records that you added to other people’s vehicles stay, without your name.',
      'A subscription does not end by itself. Cancel it in the App Store or on Google Play.',
    ],
    email: 'E-mail address of the account',
    sendCode: 'Send me a code',
    confirmTitle: 'Check your e-mail',
    sentTo: 'Enter the six-digit code that we sent to',
    code: 'Code',
    confirm: 'Delete my account for good',
    back: 'Cancel',
    doneTitle: 'Your account is deleted',
    done: 'You are signed out everywhere, and nobody can see your content. The last copies leave our backups within 30 days.',
    unknownTitle: 'No account has this address',
    unknown:
      'Nothing was deleted. If you sign in with Apple and hide your address, use the relay address shown in your Apple Account.',
    tryAnother: 'Try another address',
  },
};

export type PageTexts = typeof en;

const fr: PageTexts = {
  languageName: 'Français',
  openApp: 'Ouvrir dans Odomark',
  links: { terms: 'Conditions', privacy: 'Confidentialité', contact: 'Contact' },
  problemTitle: 'Cela n’a pas fonctionné',
  invite: {
    title: 'On vous invite à partager un véhicule',
    lead: 'Ouvrez l’invitation dans l’application pour voir qui l’envoie et ce que vous pourrez faire, puis acceptez ou refusez.',
    noApp: 'Vous n’avez pas encore l’application\u00a0?',
    install:
      'Odomark enregistre vos trajets et suit les dépenses, l’entretien et les échéances d’un véhicule. Installez-la sur votre téléphone, puis ouvrez-y ce lien.',
    validity: `Une invitation ne sert qu’une fois et expire au bout de ${INVITE_LIFETIME_DAYS} jours.`,
  },
  deletion: {
    title: 'Supprimer votre compte',
    lead: 'Vous pouvez aussi le faire dans l’application, sous Profil. Cette action est définitive.',
    effects: [
      'Votre profil et vos véhicules, trajets, dépenses, entretiens, documents et photos sont supprimés.',
      'Ce que vous avez ajouté au carnet des véhicules d’autres personnes reste, sans votre nom.',
      'Un abonnement ne s’arrête pas tout seul. Résiliez-le dans l’App Store ou sur Google Play.',
    ],
    email: 'Adresse e-mail du compte',
    sendCode: 'Recevoir un code',
    confirmTitle: 'Consultez vos e-mails',
    sentTo: 'Saisissez le code à six chiffres envoyé à',
    code: 'Code',
    confirm: 'Supprimer définitivement mon compte',
    back: 'Annuler',
    doneTitle: 'Votre compte est supprimé',
    done: 'Tous vos appareils sont déconnectés et plus personne ne voit votre contenu. Les dernières copies quittent nos sauvegardes sous 30 jours.',
    unknownTitle: 'Aucun compte n’a cette adresse',
    unknown:
      'Rien n’a été supprimé. Si vous vous connectez avec Apple en masquant votre adresse, utilisez l’adresse relais indiquée dans votre compte Apple.',
    tryAnother: 'Essayer une autre adresse',
  },
};

const de: PageTexts = {
  languageName: 'Deutsch',
  openApp: 'In Odomark öffnen',
  links: { terms: 'Bedingungen', privacy: 'Datenschutz', contact: 'Kontakt' },
  problemTitle: 'Das hat nicht geklappt',
  invite: {
    title: 'Du bist eingeladen, ein Fahrzeug zu teilen',
    lead: 'Öffne die Einladung in der App. Dort siehst du, von wem sie kommt und was du darfst, und kannst annehmen oder ablehnen.',
    noApp: 'Du hast die App noch nicht?',
    install:
      'Odomark zeichnet Fahrten auf und behält Ausgaben, Wartung und Fristen eines Fahrzeugs im Blick. Installiere die App auf deinem Handy und öffne diesen Link dort.',
    validity: `Eine Einladung gilt einmal und läuft nach ${INVITE_LIFETIME_DAYS} Tagen ab.`,
  },
  deletion: {
    title: 'Konto löschen',
    lead: 'Das geht auch in der App unter Profil. Es lässt sich nicht rückgängig machen.',
    effects: [
      'Dein Profil und deine Fahrzeuge, Fahrten, Ausgaben, Wartungen, Dokumente und Fotos werden gelöscht.',
      'Deine Einträge zu Fahrzeugen anderer bleiben erhalten, ohne deinen Namen.',
      'Ein Abo endet nicht von selbst. Kündige es im App Store oder bei Google Play.',
    ],
    email: 'E-Mail-Adresse des Kontos',
    sendCode: 'Code senden',
    confirmTitle: 'Sieh in dein Postfach',
    sentTo: 'Gib den sechsstelligen Code ein. Er ging an',
    code: 'Code',
    confirm: 'Mein Konto endgültig löschen',
    back: 'Abbrechen',
    doneTitle: 'Dein Konto ist gelöscht',
    done: 'Du bist überall abgemeldet, und niemand sieht mehr deine Inhalte. Die letzten Kopien verschwinden innerhalb von 30 Tagen aus unseren Sicherungen.',
    unknownTitle: 'Zu dieser Adresse gibt es kein Konto',
    unknown:
      'Es wurde nichts gelöscht. Wenn du dich mit Apple anmeldest und deine Adresse verbirgst, nimm die Relay-Adresse aus deinem Apple Account.',
    tryAnother: 'Andere Adresse versuchen',
  },
};

export const PAGE_TEXTS: Record<Language, PageTexts> = { en, fr, de };
