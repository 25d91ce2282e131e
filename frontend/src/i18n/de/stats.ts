import type { stats as english } from '../en/stats';
import type { Translation } from '../translation';

export const stats: Translation<typeof english> = {
  period: 'Zeitraum',
  month: { name: 'Monat', earlier: 'Voriger Monat', later: 'Nächster Monat' },
  year: { name: 'Jahr', earlier: 'Voriges Jahr', later: 'Nächstes Jahr' },
  spent: 'Ausgaben',
  consumption: 'Verbrauch',
  overall: 'Insgesamt: {{figure}}',
  costPer: { km: 'Kosten pro km', mi: 'Kosten pro Meile' },
  costPerHint: {
    km: 'Erfasse zwei verschiedene Kilometerstände in diesem Zeitraum, um zu sehen, was jeder Kilometer kostet.',
    mi: 'Erfasse zwei verschiedene Zählerstände in diesem Zeitraum, um zu sehen, was jede Meile kostet.',
  },
  noSpending: 'Keine Ausgaben in diesem Zeitraum. Erfasse eine unter Ausgaben, um deine Kosten zu sehen.',
  byCategory: 'Ausgaben nach Kategorie ({{currency}})',
  overTime: 'Ausgaben im Verlauf ({{currency}})',
  trend: 'Verbrauchsverlauf ({{unit}})',
  fillHint: 'Tanke zweimal voll und erfasse jeweils Kilometerstand und Menge, um den Verbrauch zu sehen.',
  chargeHint:
    'Lade zweimal bis zum üblichen Stand und erfasse jeweils Kilometerstand und kWh, um den Verbrauch zu sehen.',
  driving: 'Deine aufgezeichneten Fahrten',
  distance: 'Strecke',
  time: 'Fahrzeit',
  trips: 'Fahrten',
  noDrives:
    'Keine Fahrten in diesem Zeitraum. Zeichne eine mit diesem Fahrzeug auf, um Strecke und Fahrzeit zu sehen.',
  emptyTitle: 'Noch keine Zahlen',
  emptyMessage:
    'Erfasse eine Ausgabe oder zeichne eine Fahrt auf, dann erscheinen hier Kosten, Verbrauch und Strecke.',
};
