import type { expenses as english } from '../en/expenses';
import type { Translation } from '../translation';

export const expenses: Translation<typeof english> = {
  title: 'Ausgabe',
  count_one: '{{count}} Ausgabe',
  count_other: '{{count}} Ausgaben',
  add: 'Ausgabe hinzufügen',
  edit: 'Ausgabe bearbeiten',
  deleteTitle: 'Diese Ausgabe löschen?',
  deleteLinked: 'Der Wartungseintrag bleibt, die Kosten zählen aber nicht mehr zu deinen Ausgaben.',
  linked: 'Diese Ausgabe gehört zu einer Wartung. Änderungen gelten für beide.',
  empty: {
    title: 'Noch keine Ausgaben',
    message:
      'Erfasse Tanken, Laden und alle anderen Kosten. Zwei volle Tankfüllungen ergeben deinen ersten Verbrauch.',
  },
  search: 'Ausgaben durchsuchen',
  noMatch: {
    title: 'Keine passende Ausgabe',
    message: 'Gesucht wird in Kategorie, Tankstelle, Notiz und Betrag.',
    action: 'Alle Ausgaben anzeigen',
  },
  partial: 'Teilfüllung',
  afterMissed: 'Nach Lücke',
  yes: 'Ja',
  no: 'Nein',
  field: {
    category: 'Kategorie',
    amount: 'Betrag',
    total: 'Gesamtbetrag',
    quantity: 'Menge',
    quantityUnit: 'Verkauft in',
    unitPrice: 'Preis pro {{unit}}',
    payee: 'Bezahlt an',
    recentStations: 'Letzte Orte',
    note: 'Notiz',
  },
  fuel: { station: 'Tankstelle', full: 'Vollgetankt', missed: 'Davor fehlt eine Tankfüllung' },
  charging: {
    station: 'Ladepunkt',
    full: 'Bis zum üblichen Stand geladen',
    missed: 'Davor fehlt ein Ladevorgang',
  },
  priceReadAs: 'Das sind {{price}}',
  freeFill:
    'War es kostenlos? Lass den Eintrag weg und aktiviere beim nächsten Mal „{{missed}}“. So bleibt der Verbrauch richtig.',
  missedHint: 'Diese Strecke zählt nicht zum Verbrauch.',
  saved: 'Ausgabe gespeichert',
};
