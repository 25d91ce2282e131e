import type { members as english } from '../en/members';
import type { Translation } from '../translation';

export const members: Translation<typeof english> = {
  emptyTitle: 'Teile dieses Fahrzeug',
  emptyMessage:
    'Lade jemanden ein, eigene Fahrten damit aufzuzeichnen, die Einträge mitzuführen oder beides.',
  invite: 'Jemanden einladen',
  inviteBy: 'Art der Einladung',
  byUsername: 'Per Name',
  byLink: 'Per Link',
  username: 'Benutzername',
  linkHint: 'Der Link gilt einmal, für die erste Person, die ihn annimmt, und läuft nach 7 Tagen ab.',
  sendInvite: 'Einladung senden',
  createLink: 'Link erstellen und teilen',
  shareLink: 'Link teilen',
  invited: 'Einladung gesendet.',
  shareText: 'Nutze „{{vehicle}}“ mit mir in Odomark:',
  routesAccess: 'Fahrten aufzeichnen',
  routesHint:
    'Die Person kann eigene Fahrten mit diesem Fahrzeug aufzeichnen. Deine privaten Fahrten bleiben privat.',
  recordsAccess: 'Zugriff auf Einträge',
  recordsHint: 'Ausgaben, Wartung, Dokumente und Statistik.',
  can: { route: 'Fahrten aufzeichnen', view: 'Einträge ansehen', edit: 'Einträge bearbeiten' },
  list: { accepted: 'Mitglieder', pending: 'Einladungen' },
  state: { accepted: 'Aktiv', pending: 'Offen', expired: 'Abgelaufen' },
  places: 'Belegte Plätze: {{taken, number}} von {{places, number}}',
  link: 'Einladungslink',
  expires: 'Bis {{day}}',
  changeRights: 'Rechte ändern',
  revoke: 'Widerrufen',
  revokeTitle: 'Zugriff für {{name}} widerrufen?',
  revokeMessage:
    'Das Fahrzeug verschwindet aus der Garage der Person. Ihre Einträge bleiben bei dir, ihre Fahrten bei ihr.',
  withdrawTitle: 'Diese Einladung widerrufen?',
  withdrawMessage: 'Sie kann dann nicht mehr angenommen werden.',
  invitation: 'Einladung',
  invitesYou: '{{name}} lädt dich ein zu',
  invitationHint:
    'Ein geteiltes Fahrzeug zählt nicht zu deinem Limit. Fahrten, die du damit aufzeichnest, gehören dir, und private sieht niemand sonst.',
  usedLink: 'Hast du sie selbst angenommen, steht das Fahrzeug in deiner Garage.',
  ownLink: 'Das ist dein eigener Einladungslink. Sende ihn an die Person, die du einladen möchtest.',
  joined: '{{vehicle}} steht jetzt in deiner Garage.',
  yourRights: '{{name}} erlaubt dir',
  leave: 'Freigabe verlassen',
  leaveTitle: 'Freigabe für {{vehicle}} verlassen?',
  leaveMessage:
    'Das Fahrzeug verschwindet aus deiner Garage. Deine Fahrten bleiben bei dir, deine Einträge beim Fahrzeug.',
};
