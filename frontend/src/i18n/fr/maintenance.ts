import type { maintenance as english } from '../en/maintenance';
import type { Translation } from '../translation';

export const maintenance: Translation<typeof english> = {
  title: 'Entretien',
  count_one: '{{count}} entretien',
  count_other: '{{count}} entretiens',
  add: 'Ajouter un entretien',
  edit: 'Modifier l’entretien',
  deleteTitle: 'Supprimer cet entretien ?',
  deleteLinked: 'La dépense liée sera aussi supprimée. Cette action est définitive.',
  empty: {
    title: 'Aucun entretien',
    message:
      'Notez ici révisions, réparations et pneus. Ajoutez un intervalle pour connaître la prochaine échéance.',
  },
  next: 'À prévoir',
  history: 'Historique',
  dueAt: 'À {{reading}}',
  dueOn: 'Le {{day}}',
  dueEither: 'À {{reading}} ou le {{day}}',
  logDone: 'Noter comme fait',
  months_one: '{{count}} mois',
  months_other: '{{count}} mois',
  field: {
    description: 'Description',
    descriptionExample: 'Vidange et filtre',
    workshop: 'Atelier',
    cost: 'Coût',
    linked: 'Ajouter aux dépenses',
    linkedHint: 'Crée une dépense de réparation liée, comptée une seule fois.',
    repeatDistance: 'Après une distance',
    repeatMonths: 'Après une durée',
    monthsUnit: 'mois',
  },
  section: { payment: 'Paiement', repeat: 'Répéter' },
  repeatHint: 'Facultatif. Avec les deux, la première échéance atteinte compte.',
  saved: 'Entretien enregistré',
};
