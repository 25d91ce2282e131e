import type { photos as english } from '../en/photos';
import type { Translation } from '../translation';

export const photos: Translation<typeof english> = {
  add: 'Foto hinzufügen',
  camera: 'Foto aufnehmen',
  library: 'Aus Mediathek wählen',
  position: 'Foto {{position, number}} von {{total, number}}',
  count_one: '{{count}} Foto',
  count_other: '{{count}} Fotos',
  enlarge: 'Im Vollbild ansehen',
  viewer: 'Fotos',
  previous: 'Vorheriges Foto',
  next: 'Nächstes Foto',
  waiting_one: '{{count}} Foto wartet auf den Upload.',
  waiting_other: '{{count}} Fotos warten auf den Upload.',
  remove: 'Foto {{position, number}} entfernen',
  removeTitle: 'Dieses Foto entfernen?',
  removeMessage: 'Es verschwindet auf all deinen Geräten aus Odomark.',
  denied: {
    camera: 'Odomark darf die Kamera nicht nutzen',
    library: 'Odomark darf deine Fotos nicht öffnen',
    message: 'Erlaube es in den Einstellungen und versuche es erneut.',
  },
};
