import type { garage as english } from '../en/garage';
import type { Translation } from '../translation';

export const garage: Translation<typeof english> = {
  count_one: '{{count}} Fahrzeug',
  count_other: '{{count}} Fahrzeuge',
  add: 'Fahrzeug hinzufügen',
  edit: 'Fahrzeug bearbeiten',
  empty: {
    title: 'Deine Garage ist leer',
    message:
      'Füge ein Auto oder Motorrad hinzu, um Fahrten aufzuzeichnen und Kosten, Wartung und Fristen im Blick zu behalten.',
  },
  badge: { owned: 'Eigenes', shared: 'Geteilt', readOnly: 'Nur lesen', due: '{{count}} fällig' },
  card: { details: 'Details', fuel: 'Tanken', charging: 'Laden', record: 'Fahren' },
  alerts: { title: 'Bald fällig ({{count}})', more: '{{count}} weitere anzeigen' },
  due: {
    today: 'Heute',
    inDays_one: 'Morgen',
    inDays_other: 'In {{count}} Tagen',
    inMonths: 'In {{count}} Monaten',
    inDistance: 'In {{distance}}',
    overdue: 'Überfällig',
  },
  tabs: {
    label: 'Fahrzeugbereiche',
    overview: 'Übersicht',
    expenses: 'Ausgaben',
    maintenance: 'Wartung',
    documents: 'Dokumente',
    stats: 'Statistik',
    members: 'Mitglieder',
  },
  field: {
    kind: 'Art',
    name: 'Name',
    nameHint: 'Leer lassen, um Marke und Modell zu verwenden.',
    make: 'Marke',
    model: 'Modell',
    year: 'Baujahr',
    plate: 'Kennzeichen',
    fuelType: 'Antrieb',
    odometer: 'Kilometerstand',
    odometerHint: 'Die Einträge reichen bis {{reading}}. Angezeigt wird der höchste Stand.',
    owner: 'Gehört',
  },
  section: {
    identity: 'Fahrzeug',
    details: 'Details',
    photos: 'Fotos',
    sharing: 'Teilen',
    manage: 'Verwalten',
  },
  sharingNote:
    'Andere sehen Übersicht und Fotos. Kennzeichen, Ausgaben, Wartung und Dokumente bleiben privat.',
  link: {
    routes: 'Deine Fahrten mit diesem Fahrzeug',
    share: 'Dieses Fahrzeug teilen',
    export: 'Einträge exportieren',
    import: 'Aus anderer App importieren',
    makePrivate: 'Auf privat stellen',
  },
  readOnly: {
    title: 'Dieses Fahrzeug ist schreibgeschützt',
    owner: 'Dein Abo ist beendet, und der kostenlose Tarif umfasst ein Fahrzeug. Alles bleibt erhalten.',
    member: 'Das Abo für dieses Fahrzeug ist beendet. Alles bleibt erhalten.',
    upgrade: 'Odomark GTR ansehen',
  },
  deletion: {
    action: 'Fahrzeug löschen',
    title: '{{name}} löschen?',
    goes: 'Das löscht auch, für dich und alle Mitglieder:',
    stays:
      'Die Fahrten bleiben, ohne Verknüpfung zu diesem Fahrzeug. Das lässt sich nicht rückgängig machen.',
  },
  gone: {
    title: 'Das ist nicht mehr da',
    message: 'Es wurde gelöscht oder wird nicht mehr mit dir geteilt.',
    action: 'Zur Garage',
  },
  record: {
    date: 'Datum',
    type: 'Art',
    currency: 'Währung',
    final: 'Das lässt sich nicht rückgängig machen.',
    nothingToRead: 'Einträge erscheinen hier, sobald sie hinzugefügt werden.',
  },
  odometer: {
    last: 'Letzter Stand: {{reading}}',
    estimate: 'Etwa {{estimate}}, mit {{driven}} an Fahrten seit dem letzten Stand',
    higher: 'Weit über dem vorherigen Stand ({{reading}} am {{day}}). Prüfe die Ziffern.',
    lower: 'Niedriger als der vorherige Stand ({{reading}} am {{day}}). Du kannst trotzdem speichern.',
  },
};
