import type { subscription as english } from '../en/subscription';
import type { Translation } from '../translation';

export const subscription: Translation<typeof english> = {
  title: 'Abo',
  see: 'Odomark GTR ansehen',
  notNow: 'Jetzt nicht',
  upgradeFor: 'Mit dem Abo',
  benefit: {
    vehicles: 'Bis zu {{vehicles, number}} Fahrzeuge',
    photos: '{{photosPerRoute, number}} Fotos pro Fahrt',
    members: '{{collaboratorsPerVehicle, number}} Mitglieder pro Fahrzeug',
    excel: 'Excel-Export',
  },
  limit: {
    vehicle_limit: {
      title: 'Fahrzeuglimit erreicht',
      free: 'Der kostenlose Tarif umfasst ein eigenes Fahrzeug. Mit dir geteilte Fahrzeuge zählen nicht.',
      gtr: 'Dein Tarif umfasst {{vehicles, number}} Fahrzeuge. Lösche eines, um ein weiteres anzulegen.',
    },
    photo_limit: {
      title: 'Fotolimit erreicht',
      free: 'Der kostenlose Tarif umfasst {{photosPerRoute, number}} Fotos pro Fahrt.',
      gtr: 'Eine Fahrt fasst {{photosPerRoute, number}} Fotos. Entferne eines, um ein weiteres hinzuzufügen.',
    },
    collaborator_limit: {
      title: 'Mitgliederlimit erreicht',
      free: 'Im kostenlosen Tarif teilst du ein Fahrzeug mit einer Person. Eine offene Einladung zählt mit.',
      gtr: 'Ein Fahrzeug hat höchstens {{collaboratorsPerVehicle, number}} Mitglieder, offene Einladungen eingeschlossen. Entziehe einen Zugriff, um jemand anderen einzuladen.',
    },
    excel_limit: {
      title: 'Excel gibt es im Abo',
      free: 'Der CSV-Export bleibt kostenlos. Im Abo bekommst du zusätzlich eine Arbeitsmappe mit Übersicht und einem Blatt je Datenart.',
      gtr: 'Dein Tarif enthält den Excel-Export. Versuche es erneut.',
    },
    vehicle_read_only: {
      title: 'Dieses Fahrzeug ist schreibgeschützt',
      free: 'Das Abo des Besitzers ist abgelaufen. Alles bleibt lesbar und lässt sich wieder ändern, sobald das Abo erneuert wird.',
      gtr: 'Das Abo des Besitzers ist abgelaufen. Das Fahrzeug lässt sich wieder ändern, sobald es erneuert wird.',
    },
  },
  current: 'Aktueller Tarif',
  paidUntil: 'Bezahlt bis {{date}}',
  noEnd: 'Ohne Enddatum',
  freeSummary: 'Unbegrenzt Fahrten, Statistiken und ein Fahrzeug.',
  lapsedTitle: 'Dein Abo ist abgelaufen',
  lapsed_one:
    'Nichts geht verloren. {{count}} Fahrzeug ist schreibgeschützt, bis du wieder abonnierst oder es löschst.',
  lapsed_other:
    'Nichts geht verloren. {{count}} Fahrzeuge sind schreibgeschützt, bis du wieder abonnierst oder sie löschst.',
  compare: {
    gtr: 'GTR',
    vehicles: 'Fahrzeuge',
    photos: 'Fotos pro Fahrt',
    members: 'Mitglieder pro Fahrzeug',
    routes: 'Fahrten und Statistiken',
    csv: 'CSV-Export',
    excel: 'Excel-Export',
    included: 'enthalten',
    notIncluded: 'nicht enthalten',
  },
  period: 'Abrechnungszeitraum',
  periodName: { month: 'Monatlich', year: 'Jährlich' },
  per: { month: 'pro Monat', year: 'pro Jahr' },
  buy: 'Abonnieren',
  restore: 'Käufe wiederherstellen',
  renewal:
    'Die Zahlung läuft über dein Store-Konto. Das Abo verlängert sich automatisch für {{price}} {{per}}, wenn du es nicht spätestens 24 Stunden vor Ablauf in den Einstellungen deines Store-Kontos kündigst.',
  manage:
    'Ändern oder kündigen kannst du das Abo in den Abo-Einstellungen des Stores, in dem du es gekauft hast.',
  unavailableTitle: 'Käufe sind nicht verfügbar',
  unavailable:
    'Diese Version von Odomark ist mit keinem Store verbunden. Ein Abo, das dein Konto schon hat, gilt auch hier.',
  noProducts: 'Der Store hat keine Preise gesendet. Prüfe deine Verbindung und versuche es erneut.',
  outcome: {
    success: 'Willkommen bei Odomark GTR. Deine neuen Limits gelten ab sofort.',
    restored: 'Dein Abo ist wiederhergestellt.',
    cancelled: 'Der Kauf wurde abgebrochen. Dir wurde nichts berechnet.',
    failed:
      'Der Store konnte den Kauf nicht abschließen. Prüfe deine Zahlungsmethode und versuche es erneut.',
    pending: 'Der Kauf wartet auf Freigabe. Sobald der Store ihn bestätigt, wähle „Käufe wiederherstellen“.',
    unreported:
      'Odomark war nicht erreichbar. Dein Kauf ist sicher: Wähle „Käufe wiederherstellen“, sobald du online bist.',
    nothingToRestore: 'Dieses Store-Konto hat kein Abo zum Wiederherstellen.',
  },
};
