import type { photos as english } from '../en/photos';
import type { Translation } from '../translation';

export const photos: Translation<typeof english> = {
  add: 'Ajouter une photo',
  camera: 'Prendre une photo',
  library: 'Choisir dans la galerie',
  position: 'Photo {{position, number}} sur {{total, number}}',
  count_one: '{{count}} photo',
  count_other: '{{count}} photos',
  enlarge: 'Afficher en plein écran',
  viewer: 'Photos',
  previous: 'Photo précédente',
  next: 'Photo suivante',
  waiting_one: '{{count}} photo attend d’être envoyée.',
  waiting_other: '{{count}} photos attendent d’être envoyées.',
  remove: 'Retirer la photo {{position, number}}',
  removeTitle: 'Retirer cette photo ?',
  removeMessage: 'Elle disparaîtra d’Odomark sur tous vos appareils.',
  denied: {
    camera: 'Odomark n’a pas accès à l’appareil photo',
    library: 'Odomark n’a pas accès à vos photos',
    message: 'Autorisez l’accès dans les réglages, puis réessayez.',
  },
};
