import type { record as english } from '../en/record';
import type { Translation } from '../translation';

export const record: Translation<typeof english> = {
  vehicle: 'Véhicule',
  liveMap: 'Carte en direct de ce trajet',
  start: 'Démarrer',
  pause: 'Pause',
  resume: 'Reprendre',
  stop: 'Arrêter',
  finish: 'Enregistrer',
  distance: 'Distance',
  duration: 'Durée',
  speed: 'Vitesse',
  status: { ready: 'Prêt', recording: 'En cours', paused: 'En pause', stopped: 'Non enregistré' },
  signal: { searching: 'Recherche GPS', good: 'Bon signal GPS', weak: 'GPS faible', lost: 'Pas de GPS' },
  readyHint: 'Le suivi continue écran éteint.',
  notification: { title: 'Trajet en cours', body: 'Ouvrez Odomark pour mettre en pause ou arrêter.' },
  noVehicle: {
    title: 'Ajoutez d’abord un véhicule',
    message: 'Chaque trajet est rattaché à l’un de vos véhicules, ou à un véhicule partagé avec vous.',
    action: 'Ajouter un véhicule',
  },
  permission: {
    allow: 'Autoriser la position',
    unasked: {
      title: 'Odomark a besoin de votre position',
      message:
        'Odomark utilise votre position pour enregistrer un trajet entre Démarrer et Arrêter, même quand l’app est fermée ou l’écran éteint. Autorisez la position précise en permanence.',
    },
    denied: {
      title: 'L’accès à la position est refusé',
      message:
        'Odomark ne peut pas enregistrer de trajet sans votre position. Dans les réglages, autorisez-la en permanence pour que le suivi continue écran éteint.',
    },
    foregroundOnly: {
      title: 'Autorisez la position en permanence',
      message:
        'Odomark n’a accès à votre position que lorsqu’il est ouvert : un trajet s’arrêterait avec l’écran. Dans les réglages, autorisez-la en permanence.',
    },
    approximate: {
      title: 'Activez la position précise',
      message:
        'Une position approximative ne permet pas de mesurer un trajet. Dans les réglages, activez la position précise pour Odomark.',
    },
    servicesOff: {
      title: 'La localisation est désactivée',
      message: 'Activez la localisation dans les réglages de votre téléphone pour enregistrer un trajet.',
    },
  },
  notice: {
    dismiss: 'Masquer',
    recovered: 'Odomark a été fermé pendant ce trajet. Ce qui était enregistré a été récupéré.',
    partlyRecovered: 'Une partie de ce trajet a été endommagée sur le téléphone. Le reste a été récupéré.',
    receiverFailed:
      'Le GPS n’a pas démarré. Vérifiez que la localisation est activée, puis touchez Reprendre.',
    longestReached: 'Ce trajet a atteint la longueur maximale. Enregistrez-le et démarrez-en un autre.',
  },
  diskFull: {
    title: 'Votre téléphone est plein',
    message:
      'La fin de ce trajet serait perdue si Odomark était fermé. Libérez de l’espace et elle sera conservée.',
  },
  unreadable: {
    title: 'Lecture du stockage impossible',
    message: 'Odomark doit vérifier s’il reste un trajet non enregistré avant d’en démarrer un autre.',
  },
  nothingRecorded: 'Aucune position GPS n’a été reçue : il n’y a rien à enregistrer.',
  save: {
    title: 'Enregistrer le trajet',
    saved: 'Trajet enregistré',
    photosFailed: 'Le trajet est enregistré, mais pas ses photos. {{reason}}',
    short: {
      title: 'Enregistrer ce court trajet ?',
      message: 'Il ne fait que {{distance}} en {{duration}}.',
      confirm: 'Enregistrer quand même',
    },
    discard: { title: 'Abandonner ce trajet ?', message: 'Sa trace sera supprimée définitivement.' },
  },
  suggestedTitle: {
    car: {
      morning: 'Trajet du matin',
      afternoon: 'Trajet de l’après-midi',
      evening: 'Trajet du soir',
      night: 'Trajet de nuit',
    },
    motorbike: {
      morning: 'Balade du matin',
      afternoon: 'Balade de l’après-midi',
      evening: 'Balade du soir',
      night: 'Balade de nuit',
    },
  },
};
