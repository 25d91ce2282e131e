import type { expenses as english } from '../en/expenses';
import type { Translation } from '../translation';

export const expenses: Translation<typeof english> = {
  title: 'Dépense',
  count_one: '{{count}} dépense',
  count_other: '{{count}} dépenses',
  add: 'Ajouter une dépense',
  edit: 'Modifier la dépense',
  deleteTitle: 'Supprimer cette dépense ?',
  deleteLinked: 'L’entretien lié est conservé et son coût ne compte plus dans vos dépenses.',
  linked: 'Cette dépense est liée à un entretien. Les modifications s’appliquent aux deux.',
  empty: {
    title: 'Aucune dépense',
    message:
      'Notez carburant, recharges et autres frais. Deux pleins complets donnent votre première consommation.',
  },
  search: 'Rechercher une dépense',
  noMatch: {
    title: 'Aucune dépense trouvée',
    message: 'La recherche porte sur la catégorie, la station, la note et le montant.',
    action: 'Afficher toutes les dépenses',
  },
  partial: 'Partiel',
  afterMissed: 'Après un oubli',
  yes: 'Oui',
  no: 'Non',
  field: {
    category: 'Catégorie',
    amount: 'Montant',
    total: 'Total',
    quantity: 'Quantité',
    quantityUnit: 'Vendu en',
    unitPrice: 'Prix par {{unit}}',
    payee: 'Payé à',
    recentStations: 'Lieux récents',
    note: 'Note',
  },
  fuel: { station: 'Station', full: 'Plein complet', missed: 'J’ai oublié un plein avant celui-ci' },
  charging: {
    station: 'Borne',
    full: 'Chargé au niveau habituel',
    missed: 'J’ai oublié une recharge avant celle-ci',
  },
  priceReadAs: 'Soit {{price}}',
  freeFill:
    'Si c’était gratuit, ne le notez pas et activez « {{missed}} » la prochaine fois. Votre consommation restera juste.',
  missedHint: 'Exclut cette distance de la consommation.',
  saved: 'Dépense enregistrée',
};
