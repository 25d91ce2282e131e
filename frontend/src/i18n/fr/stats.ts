import type { stats as english } from '../en/stats';
import type { Translation } from '../translation';

export const stats: Translation<typeof english> = {
  period: 'Période',
  month: { name: 'Mois', earlier: 'Mois précédent', later: 'Mois suivant' },
  year: { name: 'Année', earlier: 'Année précédente', later: 'Année suivante' },
  spent: 'Dépensé',
  consumption: 'Conso. moyenne',
  overall: 'Depuis le début : {{figure}}',
  costPer: { km: 'Coût au km', mi: 'Coût au mile' },
  costPerHint: {
    km: 'Notez deux relevés de compteur différents sur cette période pour savoir ce que coûte chaque kilomètre.',
    mi: 'Notez deux relevés de compteur différents sur cette période pour savoir ce que coûte chaque mile.',
  },
  noSpending: 'Aucune dépense sur cette période. Ajoutez-en une sous Dépenses pour voir vos coûts.',
  byCategory: 'Dépenses par catégorie ({{currency}})',
  overTime: 'Évolution des dépenses ({{currency}})',
  trend: 'Consommation ({{unit}})',
  fillHint:
    'Notez deux pleins complets, chacun avec son relevé de compteur et sa quantité, pour voir la consommation.',
  chargeHint:
    'Notez deux recharges à votre niveau habituel, chacune avec son relevé de compteur et ses kWh, pour voir la consommation.',
  driving: 'Vos trajets enregistrés',
  distance: 'Distance',
  time: 'Durée',
  trips: 'Trajets',
  noDrives:
    'Aucun trajet sur cette période. Enregistrez-en un avec ce véhicule pour voir la distance et la durée.',
  emptyTitle: 'Pas encore de chiffres',
  emptyMessage:
    'Notez une dépense ou enregistrez un trajet : vos coûts, votre consommation et vos distances s’afficheront ici.',
};
