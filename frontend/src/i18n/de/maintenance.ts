import type { maintenance as english } from '../en/maintenance';
import type { Translation } from '../translation';

export const maintenance: Translation<typeof english> = {
  title: 'Wartung',
  count_one: '{{count}} Wartungseintrag',
  count_other: '{{count}} Wartungseinträge',
  add: 'Wartung hinzufügen',
  edit: 'Wartung bearbeiten',
  deleteTitle: 'Diesen Eintrag löschen?',
  deleteLinked: 'Die verknüpfte Ausgabe wird ebenfalls gelöscht. Das lässt sich nicht rückgängig machen.',
  empty: {
    title: 'Noch keine Wartung',
    message:
      'Halte hier Inspektionen, Reparaturen und Reifenwechsel fest. Mit einem Intervall siehst du, wann sie wieder fällig sind.',
  },
  next: 'Als Nächstes fällig',
  history: 'Verlauf',
  dueAt: 'Bei {{reading}}',
  dueOn: 'Am {{day}}',
  dueEither: 'Bei {{reading}} oder am {{day}}',
  logDone: 'Als erledigt eintragen',
  months_one: '{{count}} Monat',
  months_other: '{{count}} Monate',
  field: {
    description: 'Beschreibung',
    descriptionExample: 'Öl- und Filterwechsel',
    workshop: 'Werkstatt',
    cost: 'Kosten',
    linked: 'Zu den Ausgaben hinzufügen',
    linkedHint: 'Führt eine verknüpfte Reparaturausgabe, die einmal zählt.',
    repeatDistance: 'Nach Strecke',
    repeatMonths: 'Nach Zeit',
    monthsUnit: 'Monate',
  },
  section: { payment: 'Bezahlung', repeat: 'Wiederholen' },
  repeatHint: 'Optional. Bei beiden Angaben zählt, was zuerst eintritt.',
  saved: 'Wartung gespeichert',
};
