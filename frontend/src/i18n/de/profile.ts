import type { profile as english } from '../en/profile';
import type { Translation } from '../translation';

export const profile: Translation<typeof english> = {
  avatar: {
    title: 'Profilbild',
    add: 'Profilbild hinzufügen',
    change: 'Profilbild ändern',
    replace: 'Foto ersetzen',
    remove: 'Foto entfernen',
  },
  username: {
    given: 'Andere kennen dich bisher nur als {{name}}.',
    choose: 'Namen wählen',
    label: 'Benutzername',
    edit: 'Benutzernamen ändern',
    hint: 'Unter diesem Namen finden dich Freunde. 3 bis 20 Zeichen.',
  },
  friends: 'Freunde',
  requests_one: '{{count}} offene Anfrage',
  requests_other: '{{count}} offene Anfragen',
  preferences: 'Einstellungen',
  units: {
    title: 'Einheiten',
    system: 'System',
    systemHint: 'Legt alle vier Einheiten unten fest.',
    separately: 'Einzeln wählen',
    distance: 'Strecke',
    volume: 'Kraftstoffmenge',
    economy: 'Kraftstoffverbrauch',
    energy: 'Stromverbrauch',
    note: 'Einheiten ändern nur die Anzeige. Deine Einträge bleiben exakt.',
  },
  visibility: {
    label: 'Standard-Sichtbarkeit',
    hint: 'Gilt für neue Fahrten. Du kannst sie jeweils ändern.',
  },
  language: {
    label: 'Sprache',
    device: 'Automatisch',
    deviceHint: 'Folgt der Sprache dieses Handys.',
  },
  data: 'Deine Daten',
  export: 'Exportieren',
  import: 'Importieren',
  about: 'Über Odomark',
  version: 'Version',
  pages: {
    terms: 'Nutzungsbedingungen',
    privacy: 'Datenschutzerklärung',
    contact: 'Kontakt',
  },
  signOut: {
    label: 'Abmelden',
    question: 'Abmelden?',
    anyway: 'Trotzdem abmelden',
    safe: 'Alles ist synchronisiert. Erinnerungen auf diesem Handy pausieren, bis du dich wieder anmeldest.',
    recording:
      'Eine Fahrt ist noch nicht gespeichert. Das Abmelden stoppt ihre Aufzeichnung; sie bleibt auf diesem Handy, bis du dich wieder anmeldest.',
    unsent_one:
      '{{count}} Änderung wurde noch nicht gesendet. Sie bleibt nur auf diesem Handy und wird gesendet, wenn du dich hier wieder anmeldest.',
    unsent_other:
      '{{count}} Änderungen wurden noch nicht gesendet. Sie bleiben nur auf diesem Handy und werden gesendet, wenn du dich hier wieder anmeldest.',
  },
  deletion: {
    title: 'Konto löschen',
    intro:
      'Dein Konto wird sofort auf allen Geräten geschlossen. Alle seine Daten werden innerhalb von 30 Tagen von unseren Servern gelöscht.',
    erased: {
      label: 'Deine Daten werden gelöscht',
      hint: 'Fahrzeuge, Fahrten, Ausgaben, Wartungen, Dokumente und Fotos.',
    },
    sharing: {
      label: 'Das Teilen endet',
      hint: 'Freunde sehen dich nicht mehr, und Mitglieder verlieren den Zugriff auf deine Fahrzeuge und deren Einträge.',
    },
    kept: {
      label: 'Andere behalten ihre Daten',
      hint: 'Ihre Fahrten bleiben, ebenso deine Einträge zu ihren Fahrzeugen, aber ohne deinen Namen.',
    },
    subscription:
      'Das Löschen kündigt dein Abo nicht. Kündige es zuerst in deinem Store-Konto, sonst verlängert es sich weiter.',
    exportFirst: 'Vorher Daten exportieren',
    action: 'Mein Konto löschen',
    question: 'Dein Konto löschen?',
    final: 'Das lässt sich nicht rückgängig machen, und wir können deine Daten nicht zurückholen.',
    confirm: 'Endgültig löschen',
    done: 'Dein Konto wurde gelöscht.',
  },
};
