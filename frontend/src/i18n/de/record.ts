import type { record as english } from '../en/record';
import type { Translation } from '../translation';

export const record: Translation<typeof english> = {
  vehicle: 'Fahrzeug',
  liveMap: 'Live-Karte dieser Fahrt',
  start: 'Start',
  pause: 'Pause',
  resume: 'Weiter',
  stop: 'Stopp',
  finish: 'Speichern',
  distance: 'Strecke',
  duration: 'Dauer',
  speed: 'Tempo',
  status: { ready: 'Bereit', recording: 'Aufzeichnung', paused: 'Pausiert', stopped: 'Nicht gespeichert' },
  signal: { searching: 'GPS-Suche', good: 'GPS gut', weak: 'GPS schwach', lost: 'Kein GPS' },
  readyHint: 'Zeichnet auch bei gesperrtem Display auf.',
  notification: { title: 'Fahrt wird aufgezeichnet', body: 'Öffne Odomark zum Pausieren oder Stoppen.' },
  noVehicle: {
    title: 'Füge zuerst ein Fahrzeug hinzu',
    message: 'Jede Fahrt gehört zu einem deiner Fahrzeuge oder zu einem, das mit dir geteilt ist.',
    action: 'Fahrzeug hinzufügen',
  },
  permission: {
    allow: 'Standort erlauben',
    unasked: {
      title: 'Odomark braucht deinen Standort',
      message:
        'Odomark nutzt deinen Standort, um eine Fahrt zwischen Start und Stopp aufzuzeichnen, auch wenn die App geschlossen oder das Display aus ist. Erlaube den genauen Standort bitte „immer“.',
    },
    denied: {
      title: 'Der Standortzugriff ist aus',
      message:
        'Ohne deinen Standort kann Odomark keine Fahrt aufzeichnen. Erlaube ihn in den Einstellungen „immer“, damit die Aufzeichnung bei gesperrtem Display weiterläuft.',
    },
    foregroundOnly: {
      title: 'Erlaube den Standort „immer“',
      message:
        'Odomark darf deinen Standort nur nutzen, solange es geöffnet ist. Eine Fahrt würde enden, sobald das Display ausgeht. Erlaube ihn in den Einstellungen „immer“.',
    },
    approximate: {
      title: 'Schalte den genauen Standort ein',
      message:
        'Mit dem ungefähren Standort lässt sich keine Fahrt messen. Schalte in den Einstellungen den genauen Standort für Odomark ein.',
    },
    servicesOff: {
      title: 'Die Ortung ist ausgeschaltet',
      message: 'Schalte die Ortung in den Einstellungen deines Handys ein, um eine Fahrt aufzuzeichnen.',
    },
  },
  notice: {
    dismiss: 'Ausblenden',
    recovered: 'Odomark wurde während der Fahrt beendet. Das Aufgezeichnete ist wieder da.',
    partlyRecovered: 'Ein Teil dieser Fahrt wurde auf dem Handy beschädigt. Der Rest ist wieder da.',
    receiverFailed: 'Das GPS ist nicht gestartet. Prüfe, ob die Ortung an ist, und tippe auf Weiter.',
    longestReached: 'Diese Fahrt hat die maximale Länge erreicht. Speichere sie und starte eine neue.',
  },
  diskFull: {
    title: 'Dein Speicher ist voll',
    message:
      'Der letzte Teil dieser Fahrt ginge verloren, wenn Odomark beendet würde. Gib Speicher frei, dann wird er gesichert.',
  },
  unreadable: {
    title: 'Der Speicher ließ sich nicht lesen',
    message: 'Odomark muss nach einer ungespeicherten Fahrt suchen, bevor es eine neue startet.',
  },
  nothingRecorded: 'Es kam keine GPS-Position an, daher gibt es nichts zu speichern.',
  save: {
    title: 'Fahrt speichern',
    saved: 'Fahrt gespeichert',
    photosFailed: 'Die Fahrt ist gespeichert, ihre Fotos aber nicht. {{reason}}',
    short: {
      title: 'Diese kurze Fahrt speichern?',
      message: 'Sie umfasst nur {{distance}} in {{duration}}.',
      confirm: 'Trotzdem speichern',
    },
    discard: { title: 'Diese Fahrt verwerfen?', message: 'Die Aufzeichnung wird endgültig gelöscht.' },
  },
  suggestedTitle: {
    car: {
      morning: 'Fahrt am Morgen',
      afternoon: 'Fahrt am Nachmittag',
      evening: 'Fahrt am Abend',
      night: 'Nachtfahrt',
    },
    motorbike: {
      morning: 'Tour am Morgen',
      afternoon: 'Tour am Nachmittag',
      evening: 'Tour am Abend',
      night: 'Nachttour',
    },
  },
};
