import type { ImportMessages } from './en';

export const de: ImportMessages = {
  files: {
    tooLarge: 'Diese Datei ist größer als 20 MB. Teile sie auf und importiere die Teile einzeln.',
    noTable:
      'Diese Datei enthält keine Tabelle mit Datumsangaben: Entpacke ein ZIP-Archiv zuerst, oder speichere die Tabelle als CSV (UTF-8).',
    noRows: 'Diese Datei enthält keine Einträge.',
    openQuote:
      'Ein Anführungszeichen in Zeile {} ist nicht richtig geschlossen, daher sind die folgenden Zeilen nicht lesbar.',
    routeList: 'Diese Fahrtenliste enthält keine Strecken. Importiere stattdessen die GPX-Datei jeder Fahrt.',
  },
  rows: {
    duplicate: 'Schon in Odomark.',
    repeated: 'Duplikat der Tankfüllung in Zeile {}.',
    otherVehicle: 'Gehört zu einem anderen Fahrzeug.',
    noDate: 'Das Datum fehlt.',
    noAmount: 'Der Betrag fehlt, und eine Ausgabe braucht einen.',
    badDate: '„{}“ ist kein Datum.',
    badNumber: '„{}“ ist keine Zahl.',
    badFlag: '„{}“ heißt weder ja noch nein.',
    badCurrency: '„{}“ ist keine Währung.',
    futureDate: 'Das Datum liegt in der Zukunft.',
    amountRange: 'Der Betrag ist 1.000.000 oder höher.',
    quantityRange: 'Die Menge liegt nicht zwischen 0 und 100.000.',
    odometerRange: 'Der Kilometerstand liegt nicht zwischen 0 und 10.000.000 km.',
    income: 'Das ist eine Einnahme oder Erstattung, und Odomark führt nur Kosten.',
    template: 'Das ist eine Vorlage, keine Ausgabe.',
    totals: 'Das ist die Summe anderer Zeilen.',
    notARecord: 'Das ist weder Tankfüllung noch Ausgabe oder Wartung.',
    unknownColumns:
      'Die Spalten der Tabelle wurden verschoben oder umbenannt. Importiere die Datei so, wie die App sie exportiert hat.',
    shortTrack: 'Sie ist kürzer als 100 m oder 30 Sekunden.',
    extraCells:
      'Die Zeile hat mehr Zellen als die Tabelle Spalten. Setze Werte mit dem Trennzeichen in Anführungszeichen.',
  },
};
