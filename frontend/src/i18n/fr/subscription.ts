import type { subscription as english } from '../en/subscription';
import type { Translation } from '../translation';

export const subscription: Translation<typeof english> = {
  title: 'Abonnement',
  see: 'Découvrir Odomark GTR',
  notNow: 'Pas maintenant',
  upgradeFor: 'Avec l’abonnement',
  benefit: {
    vehicles: 'Jusqu’à {{vehicles, number}} véhicules',
    photos: '{{photosPerRoute, number}} photos par trajet',
    members: '{{collaboratorsPerVehicle, number}} membres par véhicule',
    excel: 'Export Excel',
  },
  limit: {
    vehicle_limit: {
      title: 'Limite de véhicules atteinte',
      free: 'La formule gratuite comprend un véhicule. Ceux que l’on partage avec vous ne comptent pas.',
      gtr: 'Votre formule comprend {{vehicles, number}} véhicules. Supprimez-en un pour en ajouter un autre.',
    },
    photo_limit: {
      title: 'Limite de photos atteinte',
      free: 'La formule gratuite comprend {{photosPerRoute, number}} photos par trajet.',
      gtr: 'Un trajet contient {{photosPerRoute, number}} photos au plus. Retirez-en une pour en ajouter une autre.',
    },
    collaborator_limit: {
      title: 'Limite de membres atteinte',
      free: 'La formule gratuite permet de partager un véhicule avec une personne. Une invitation en attente compte.',
      gtr: 'Un véhicule compte {{collaboratorsPerVehicle, number}} membres au plus, invitations comprises. Révoquez un accès pour inviter quelqu’un d’autre.',
    },
    excel_limit: {
      title: 'Excel nécessite un abonnement',
      free: 'L’export CSV reste gratuit. L’abonnement ajoute un classeur avec une synthèse et une feuille par type de données.',
      gtr: 'Votre formule comprend l’export Excel. Réessayez.',
    },
    vehicle_read_only: {
      title: 'Ce véhicule est en lecture seule',
      free: 'L’abonnement de son propriétaire a pris fin. Tout reste consultable, et redevient modifiable dès son réabonnement.',
      gtr: 'L’abonnement de son propriétaire a pris fin. Le véhicule redevient modifiable dès son réabonnement.',
    },
  },
  current: 'Formule actuelle',
  paidUntil: 'Payé jusqu’au {{date}}',
  noEnd: 'Sans date de fin',
  freeSummary: 'Trajets illimités, statistiques et un véhicule.',
  lapsedTitle: 'Votre abonnement a pris fin',
  lapsed_one:
    'Rien n’est perdu. {{count}} véhicule reste en lecture seule jusqu’à votre réabonnement ou sa suppression.',
  lapsed_other:
    'Rien n’est perdu. {{count}} véhicules restent en lecture seule jusqu’à votre réabonnement ou leur suppression.',
  compare: {
    gtr: 'GTR',
    vehicles: 'Véhicules',
    photos: 'Photos par trajet',
    members: 'Membres par véhicule',
    routes: 'Trajets et statistiques',
    csv: 'Export CSV',
    excel: 'Export Excel',
    included: 'inclus',
    notIncluded: 'non inclus',
  },
  period: 'Période de facturation',
  periodName: { month: 'Mensuel', year: 'Annuel' },
  per: { month: 'par mois', year: 'par an' },
  buy: 'S’abonner',
  restore: 'Restaurer les achats',
  renewal:
    'Le paiement est débité de votre compte de la boutique. L’abonnement se renouvelle automatiquement à {{price}} {{per}}, sauf résiliation dans les réglages de ce compte au moins 24 heures avant la fin de la période.',
  manage:
    'Pour modifier ou résilier l’abonnement, ouvrez les réglages d’abonnement de la boutique où vous l’avez acheté.',
  unavailableTitle: 'Les achats sont indisponibles',
  unavailable:
    'Cette version d’Odomark n’est reliée à aucune boutique. Un abonnement déjà lié à votre compte fonctionne aussi ici.',
  noProducts: 'La boutique n’a pas transmis ses prix. Vérifiez votre connexion et réessayez.',
  outcome: {
    success: 'Bienvenue dans Odomark GTR. Vos nouvelles limites s’appliquent dès maintenant.',
    restored: 'Votre abonnement est restauré.',
    cancelled: 'L’achat a été annulé. Rien ne vous a été facturé.',
    failed: 'La boutique n’a pas pu finaliser l’achat. Vérifiez votre moyen de paiement et réessayez.',
    pending:
      'L’achat attend une validation. Une fois confirmé par la boutique, choisissez Restaurer les achats.',
    unreported:
      'Odomark est injoignable. Votre achat est conservé : choisissez Restaurer les achats une fois en ligne.',
    nothingToRestore: 'Ce compte de la boutique n’a aucun abonnement à restaurer.',
  },
};
