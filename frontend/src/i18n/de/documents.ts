import type { documents as english } from '../en/documents';
import type { Translation } from '../translation';

export const documents: Translation<typeof english> = {
  title: 'Dokument',
  count_one: '{{count}} Dokument',
  count_other: '{{count}} Dokumente',
  add: 'Dokument hinzufügen',
  edit: 'Dokument bearbeiten',
  deleteTitle: 'Dieses Dokument löschen?',
  deleteMessage: 'Die Erinnerungen entfallen ebenfalls. Das lässt sich nicht rückgängig machen.',
  empty: {
    title: 'Noch keine Dokumente',
    message: 'Trage Versicherung und Hauptuntersuchung ein, und Odomark erinnert dich vor dem Ablauf.',
  },
  renew: 'Verlängern',
  renewTitle: 'Dokument verlängern',
  renewNote: 'Das bisherige (bis {{day}}) bleibt im Verlauf und erinnert nicht mehr.',
  earlier: 'Frühere',
  status: { valid: 'Gültig', expired: 'Abgelaufen', renewed: 'Verlängert' },
  field: {
    provider: 'Anbieter',
    number: 'Nummer',
    startDate: 'Beginn',
    expiryDate: 'Ablaufdatum',
    name: 'Name oder Anbieter',
  },
  leads: {
    title: 'Erinnerungen',
    hint: 'Um {{time}}, so lange vor dem Ablauf.',
    tooLate: 'Die gewählten Erinnerungen sind schon vorbei. Wähle unten eine kürzere Frist.',
    sameDay: 'Am selben Tag',
    days_one: '{{count}} Tag',
    days_other: '{{count}} Tage',
    other: 'Weiterer Vorlauf',
    unit: 'Tage',
    next: 'Nächste Erinnerung',
    none: 'Keine',
  },
  off: {
    title: 'Mitteilungen sind aus',
    listed: 'Diese Fristen sind abgelaufen oder enden innerhalb von 30 Tagen.',
    message: 'Odomark kann dich nicht erinnern. Die Garage zeigt, was innerhalb von 30 Tagen fällig ist.',
    allow: 'Erinnerungen einschalten',
  },
  notification: {
    channel: 'Erinnerungen an Fristen',
    today: '{{document}} läuft heute ab',
    ahead_one: '{{document}} läuft morgen ab',
    ahead_other: '{{document}} läuft in {{count}} Tagen ab',
    body: '{{vehicle}} · gültig bis {{day}}',
    failed:
      'Die Erinnerungen konnten nicht aktualisiert werden. Odomark versucht es beim nächsten Öffnen erneut.',
  },
  saved: 'Dokument gespeichert',
  validUntil: 'Gültig bis {{day}}',
  expiredOn: 'Abgelaufen am {{day}}',
  current: 'Aktuell',
};
