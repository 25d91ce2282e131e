import type { profile as english } from '../en/profile';
import type { Translation } from '../translation';

export const profile: Translation<typeof english> = {
  avatar: {
    title: 'Photo de profil',
    add: 'Ajouter une photo de profil',
    change: 'Changer la photo de profil',
    replace: 'Remplacer la photo',
    remove: 'Retirer la photo',
  },
  username: {
    given: 'Les autres ne vous connaissent que sous le nom {{name}}.',
    choose: 'Choisir un nom',
    label: 'Nom d’utilisateur',
    edit: 'Modifier le nom',
    hint: 'Vos amis vous trouvent grâce à ce nom. De 3 à 20 caractères.',
  },
  friends: 'Amis',
  requests_one: '{{count}} demande en attente',
  requests_other: '{{count}} demandes en attente',
  preferences: 'Préférences',
  units: {
    title: 'Unités',
    system: 'Système',
    systemHint: 'Règle les quatre choix ci-dessous.',
    separately: 'Choisir séparément',
    distance: 'Distance',
    volume: 'Volume de carburant',
    economy: 'Consommation de carburant',
    energy: 'Consommation électrique',
    note: 'Les unités ne changent que l’affichage. Vos données restent exactes.',
  },
  visibility: {
    label: 'Visibilité par défaut',
    hint: 'S’applique aux nouveaux trajets. Vous pouvez la changer pour chacun.',
  },
  language: {
    label: 'Langue',
    device: 'Automatique',
    deviceHint: 'Suit la langue de ce téléphone.',
  },
  data: 'Vos données',
  export: 'Exporter',
  import: 'Importer',
  about: 'À propos',
  version: 'Version',
  pages: {
    terms: 'Conditions d’utilisation',
    privacy: 'Politique de confidentialité',
    contact: 'Nous contacter',
  },
  signOut: {
    label: 'Se déconnecter',
    question: 'Se déconnecter ?',
    anyway: 'Se déconnecter quand même',
    safe: 'Tout est synchronisé. Les rappels d’échéance cessent sur ce téléphone jusqu’à votre prochaine connexion.',
    recording:
      'Un trajet n’est pas encore sauvegardé. La déconnexion arrête son enregistrement ; il reste sur ce téléphone jusqu’à votre prochaine connexion.',
    unsent_one:
      '{{count}} modification n’a pas été envoyée. Elle reste sur ce téléphone et partira à votre prochaine connexion ici.',
    unsent_other:
      '{{count}} modifications n’ont pas été envoyées. Elles restent sur ce téléphone et partiront à votre prochaine connexion ici.',
  },
  deletion: {
    title: 'Supprimer le compte',
    intro:
      'Votre compte est fermé aussitôt, sur tous vos appareils. Toutes ses données sont effacées de nos serveurs sous 30 jours.',
    erased: {
      label: 'Vos données sont effacées',
      hint: 'Véhicules, trajets, dépenses, entretiens, documents et photos.',
    },
    sharing: {
      label: 'Le partage prend fin',
      hint: 'Vos amis ne vous voient plus, et les membres perdent l’accès à vos véhicules et à leur carnet.',
    },
    kept: {
      label: 'Les autres gardent leurs données',
      hint: 'Leurs trajets restent, tout comme vos saisies sur leurs véhicules, sans votre nom.',
    },
    subscription:
      'Supprimer votre compte ne résilie pas votre abonnement. Résiliez-le d’abord dans la boutique, sinon il continue de se renouveler.',
    exportFirst: 'Exporter d’abord mes données',
    action: 'Supprimer mon compte',
    question: 'Supprimer votre compte ?',
    final: 'Cette action est définitive, et nous ne pourrons pas récupérer vos données.',
    confirm: 'Supprimer définitivement',
    done: 'Votre compte a été supprimé.',
  },
};
