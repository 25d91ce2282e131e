import type { routes as english } from '../en/routes';
import type { Translation } from '../translation';

export const routes: Translation<typeof english> = {
  show: 'Angezeigte Fahrten',
  mine: 'Meine Fahrten',
  feed: 'Feed',
  count_one: '{{count}} Fahrt · {{distance}}',
  count_other: '{{count}} Fahrten · {{distance}}',
  filter: {
    vehicle: 'Nach Fahrzeug filtern',
    visibility: 'Nach Sichtbarkeit filtern',
    allVehicles: 'Alle Fahrzeuge',
  },
  noVehicle: 'Ohne Fahrzeug',
  empty: {
    title: 'Noch keine Fahrten. Starte eine Aufzeichnung.',
    message: 'Jede gespeicherte Fahrt erscheint hier mit Karte und Zahlen.',
    action: 'Fahrt aufzeichnen',
  },
  noMatch: { title: 'Keine Fahrt passt zu diesen Filtern', action: 'Alle Fahrten zeigen' },
  gone: {
    title: 'Diese Fahrt gibt es nicht mehr',
    message: 'Sie wurde hier oder auf einem anderen Gerät gelöscht.',
  },
  figure: {
    distance: 'Strecke',
    duration: 'Dauer',
    movingTime: 'Fahrzeit',
    climb: 'Anstieg',
    gain: 'Anstieg',
    loss: 'Abstieg',
    averageSpeed: 'Tempo im Schnitt',
    topSpeed: 'Höchstes Tempo',
  },
  map: {
    label: 'Karte von {{title}}',
    zoomIn: 'Vergrößern',
    zoomOut: 'Verkleinern',
    recentre: 'Karte zentrieren',
    expand: 'Karte im Vollbild öffnen',
    hidden: 'Die ganze Fahrt liegt in einem geschützten Bereich und hat daher keine Karte.',
    outlineOnly:
      'Das ist der grobe Verlauf. Die ganze Aufzeichnung und das Höhenprofil ließen sich nicht laden.',
  },
  elevation: {
    title: 'Höhenprofil',
    summary: 'Zwischen {{lowest}} und {{highest}}, mit {{gain}} Anstieg und {{loss}} Abstieg.',
    at: '{{altitude}} nach {{distance}}',
    none: 'Auf dieser Fahrt wurde keine Höhe aufgezeichnet.',
  },
  cost: {
    title: 'Geschätzte Kosten',
    basis: 'Nach den laufenden Kosten von {{vehicle}} in den letzten zwölf Monaten.',
    unknown:
      'Trage für {{vehicle}} zwei Ausgaben mit Kilometerstand ein, um zu sehen, was eine Fahrt kostet.',
  },
  photos: 'Fotos',
  sharing: 'Teilen',
  form: { editTitle: 'Fahrt bearbeiten', title: 'Titel' },
  protection: {
    label: 'Routenschutz',
    hint: 'Verbirgt Start und Ziel vor allen anderen.',
    radius: 'Mindestens verbergen',
    hides:
      'Andere sehen nichts im Umkreis von {{radius}} um Start, Ziel und Orte, an denen deine Fahrten oft beginnen oder enden. Das verbirgt ein Haus, kein Viertel: Wähle auf dem Land einen größeren Abstand. Titel und Fotos werden nicht verborgen.',
    exposed: 'Andere sehen genau, wo diese Fahrt beginnt und endet, vielleicht also dein Zuhause.',
    on: 'Geschützt · {{radius}}',
    off: 'Nicht geschützt',
  },
  preview: {
    title: 'Was andere sehen',
    hint: 'Prüfe die Karte und die Zahlen, die andere bekommen.',
    private: 'Diese Fahrt ist privat, niemand sieht sie. Wenn du sie teilst, sieht sie so aus.',
    protected: 'Die verborgenen Teile fehlen auf der Karte und in allen Zahlen.',
    waitingTitle: 'Wartet auf Synchronisierung',
    waitingMessage: 'Die Vorschau erscheint, sobald diese Fahrt und ihre letzten Änderungen gesendet sind.',
  },
  exportGpx: { label: 'Als GPX exportieren', hint: 'Die ganze Aufzeichnung mit Start, Ziel und Uhrzeiten.' },
  remove: {
    label: 'Fahrt löschen',
    title: 'Diese Fahrt löschen?',
    message: '„{{title}}“ und die Fotos dazu werden endgültig von all deinen Geräten gelöscht.',
    done: 'Fahrt gelöscht',
  },
};
