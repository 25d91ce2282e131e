import type { documents as english } from '../en/documents';
import type { Translation } from '../translation';

export const documents: Translation<typeof english> = {
  title: 'Document',
  count_one: '{{count}} document',
  count_other: '{{count}} documents',
  add: 'Ajouter un document',
  edit: 'Modifier le document',
  deleteTitle: 'Supprimer ce document ?',
  deleteMessage: 'Ses rappels seront aussi annulés. Cette action est définitive.',
  empty: {
    title: 'Aucun document',
    message:
      'Ajoutez les dates d’assurance et de contrôle technique : Odomark vous prévient avant l’échéance.',
  },
  renew: 'Renouveler',
  renewTitle: 'Renouveler le document',
  renewNote: 'Celui qui court jusqu’au {{day}} reste dans l’historique, sans rappel.',
  earlier: 'Précédents',
  status: { valid: 'Valide', expired: 'Expiré', renewed: 'Renouvelé' },
  field: {
    provider: 'Organisme',
    number: 'Numéro',
    startDate: 'Date de début',
    expiryDate: 'Date d’expiration',
    name: 'Nom ou organisme',
  },
  leads: {
    title: 'Rappels',
    hint: 'À {{time}}, ce nombre de jours avant l’expiration.',
    tooLate: 'Les rappels choisis sont déjà passés. Ajoutez un délai plus court ci-dessous.',
    sameDay: 'Le jour même',
    days_one: '{{count}} jour',
    days_other: '{{count}} jours',
    other: 'Autre délai',
    unit: 'jours',
    next: 'Prochain rappel',
    none: 'Aucun',
  },
  off: {
    title: 'Les notifications sont désactivées',
    listed: 'Ces échéances sont dépassées ou tombent sous 30 jours.',
    message: 'Odomark ne peut pas vous prévenir. Le garage affiche les échéances sous 30 jours.',
    allow: 'Activer les rappels',
  },
  notification: {
    channel: 'Rappels d’échéance',
    today: '{{document}} : expire aujourd’hui',
    ahead_one: '{{document}} : expire demain',
    ahead_other: '{{document}} : expire dans {{count}} jours',
    body: '{{vehicle}} · valable jusqu’au {{day}}',
    failed: 'Les rappels n’ont pas pu être mis à jour. Odomark réessaiera à la prochaine ouverture.',
  },
  saved: 'Document enregistré',
  validUntil: 'Valable jusqu’au {{day}}',
  expiredOn: 'Expiré le {{day}}',
  current: 'En cours',
};
