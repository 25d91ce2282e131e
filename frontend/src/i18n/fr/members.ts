import type { members as english } from '../en/members';
import type { Translation } from '../translation';

export const members: Translation<typeof english> = {
  emptyTitle: 'Partagez ce véhicule',
  emptyMessage:
    'Invitez un autre conducteur à y enregistrer ses trajets, à tenir son carnet avec vous, ou les deux.',
  invite: 'Inviter quelqu’un',
  inviteBy: 'Mode d’invitation',
  byUsername: 'Par nom',
  byLink: 'Par lien',
  username: 'Nom d’utilisateur',
  linkHint: 'Le lien ne sert qu’une fois, à la première personne qui l’accepte, et expire après 7 jours.',
  sendInvite: 'Envoyer l’invitation',
  createLink: 'Créer et partager le lien',
  shareLink: 'Partager le lien',
  invited: 'Invitation envoyée.',
  shareText: 'Rejoignez-moi sur « {{vehicle}} » dans Odomark :',
  routesAccess: 'Accès aux trajets',
  routesHint: 'Cette personne peut enregistrer ses trajets avec ce véhicule. Vos trajets privés le restent.',
  recordsAccess: 'Accès au carnet',
  recordsHint: 'Dépenses, entretien, documents et statistiques.',
  can: { route: 'Enregistrer des trajets', view: 'Consulter le carnet', edit: 'Modifier le carnet' },
  list: { accepted: 'Membres', pending: 'Invitations' },
  state: { accepted: 'Acceptée', pending: 'En attente', expired: 'Expirée' },
  places: 'Places utilisées : {{taken, number}} sur {{places, number}}',
  link: 'Lien d’invitation',
  expires: 'Jusqu’au {{day}}',
  changeRights: 'Modifier les droits',
  revoke: 'Révoquer',
  revokeTitle: 'Révoquer l’accès de {{name}} ?',
  revokeMessage:
    'Le véhicule quitte le garage de cette personne. Elle garde ses trajets, et vous gardez ce qu’elle a noté dans le carnet.',
  withdrawTitle: 'Révoquer cette invitation ?',
  withdrawMessage: 'Elle ne pourra plus être acceptée.',
  invitation: 'Invitation',
  invitesYou: '{{name}} vous invite à partager',
  invitationHint:
    'Un véhicule partagé ne compte pas dans votre limite. Les trajets que vous y enregistrez restent les vôtres, et son propriétaire ne voit pas ceux qui sont privés.',
  usedLink: 'Si c’est vous qui l’avez acceptée, le véhicule est dans votre garage.',
  ownLink: 'Il s’agit de votre propre lien d’invitation. Envoyez-le à la personne à inviter.',
  joined: '{{vehicle}} est maintenant dans votre garage.',
  yourRights: '{{name}} vous autorise à',
  leave: 'Quitter ce véhicule',
  leaveTitle: 'Quitter {{vehicle}} ?',
  leaveMessage:
    'Il quitte votre garage. Vous gardez vos trajets, et son propriétaire garde ce que vous avez noté dans le carnet.',
};
