import type { routes as english } from '../en/routes';
import type { Translation } from '../translation';

export const routes: Translation<typeof english> = {
  show: 'Trajets à afficher',
  mine: 'Mes trajets',
  feed: 'Fil',
  count_one: '{{count}} trajet · {{distance}}',
  count_other: '{{count}} trajets · {{distance}}',
  filter: {
    vehicle: 'Filtrer par véhicule',
    visibility: 'Filtrer par visibilité',
    allVehicles: 'Tous les véhicules',
  },
  noVehicle: 'Sans véhicule',
  empty: {
    title: 'Pas encore de trajet. Lancez un enregistrement.',
    message: 'Chaque trajet enregistré apparaît ici avec sa carte et ses chiffres.',
    action: 'Démarrer un trajet',
  },
  noMatch: { title: 'Aucun trajet ne correspond à ces filtres', action: 'Afficher tous les trajets' },
  gone: { title: 'Ce trajet n’existe plus', message: 'Il a été supprimé, ici ou sur un autre appareil.' },
  figure: {
    distance: 'Distance',
    duration: 'Durée',
    movingTime: 'Temps de conduite',
    climb: 'Dénivelé',
    gain: 'Dénivelé positif',
    loss: 'Dénivelé négatif',
    averageSpeed: 'Vitesse moyenne',
    topSpeed: 'Vitesse maximale',
  },
  map: {
    label: 'Carte de {{title}}',
    zoomIn: 'Zoom avant',
    zoomOut: 'Zoom arrière',
    recentre: 'Recentrer la carte',
    expand: 'Ouvrir la carte en plein écran',
    hidden: 'Tout le trajet se trouve dans une zone protégée : il n’a donc pas de carte.',
    outlineOnly: 'Voici le tracé simplifié. La trace complète et l’altitude n’ont pas pu être chargées.',
  },
  elevation: {
    title: 'Altitude',
    summary: 'Entre {{lowest}} et {{highest}}, avec {{gain}} de montée et {{loss}} de descente.',
    at: '{{altitude}} après {{distance}}',
    none: 'Aucune altitude n’a été enregistrée sur ce trajet.',
  },
  cost: {
    title: 'Coût estimé',
    basis: 'D’après le coût d’usage de {{vehicle}} sur les douze derniers mois.',
    unknown:
      'Saisissez deux dépenses avec relevé du compteur pour {{vehicle}} afin de connaître le coût d’un trajet.',
  },
  photos: 'Photos',
  sharing: 'Partage',
  form: { editTitle: 'Modifier le trajet', title: 'Titre' },
  protection: {
    label: 'Protection du trajet',
    hint: 'Masque le départ et l’arrivée aux autres.',
    radius: 'Masquer au moins',
    hides:
      'Les autres ne voient rien à moins de {{radius}} du départ, de l’arrivée ou des lieux où vos trajets commencent ou finissent souvent. Cela masque une maison, pas un quartier : à la campagne, choisissez une distance plus grande. Le titre et les photos ne sont pas masqués.',
    exposed: 'Les autres verront exactement où ce trajet commence et finit, peut-être chez vous.',
    on: 'Protégé · {{radius}}',
    off: 'Non protégé',
  },
  preview: {
    title: 'Ce que voient les autres',
    hint: 'Vérifiez la carte et les chiffres qu’ils reçoivent.',
    private: 'Ce trajet est privé : personne ne le voit. Si vous le partagez, il apparaîtra ainsi.',
    protected: 'Les parties masquées sont exclues de la carte et de tous les chiffres.',
    waitingTitle: 'En attente de synchronisation',
    waitingMessage: 'L’aperçu s’affichera une fois ce trajet et ses dernières modifications envoyés.',
  },
  exportGpx: { label: 'Exporter en GPX', hint: 'La trace entière, avec le départ, l’arrivée et les heures.' },
  remove: {
    label: 'Supprimer le trajet',
    title: 'Supprimer ce trajet ?',
    message: '« {{title}} » et ses photos seront supprimés définitivement de tous vos appareils.',
    done: 'Trajet supprimé',
  },
};
