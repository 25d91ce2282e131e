import type { garage as english } from '../en/garage';
import type { Translation } from '../translation';

export const garage: Translation<typeof english> = {
  count_one: '{{count}} véhicule',
  count_other: '{{count}} véhicules',
  add: 'Ajouter un véhicule',
  edit: 'Modifier le véhicule',
  empty: {
    title: 'Votre garage est vide',
    message:
      'Ajoutez une voiture ou une moto pour enregistrer ses trajets et suivre ses dépenses, son entretien et ses échéances.',
  },
  badge: { owned: 'À vous', shared: 'Partagé', readOnly: 'Lecture seule', due: '{{count}} à prévoir' },
  card: { details: 'Détails', fuel: 'Plein', charging: 'Recharge', record: 'Rouler' },
  alerts: { title: 'Échéances ({{count}})', more: 'Afficher {{count}} de plus' },
  due: {
    today: 'Aujourd’hui',
    inDays_one: 'Demain',
    inDays_other: 'Dans {{count}} jours',
    inMonths: 'Dans {{count}} mois',
    inDistance: 'Dans {{distance}}',
    overdue: 'En retard',
  },
  tabs: {
    label: 'Rubriques du véhicule',
    overview: 'Aperçu',
    expenses: 'Dépenses',
    maintenance: 'Entretien',
    documents: 'Documents',
    stats: 'Statistiques',
    members: 'Membres',
  },
  field: {
    kind: 'Type',
    name: 'Nom',
    nameHint: 'Laissez vide pour reprendre la marque et le modèle.',
    make: 'Marque',
    model: 'Modèle',
    year: 'Année',
    plate: 'Plaque',
    fuelType: 'Énergie',
    odometer: 'Compteur',
    odometerHint: 'Son carnet atteint {{reading}}. Le relevé le plus élevé est affiché.',
    owner: 'Propriétaire',
  },
  section: {
    identity: 'Véhicule',
    details: 'Détails',
    photos: 'Photos',
    sharing: 'Partage',
    manage: 'Gérer',
  },
  sharingNote:
    'Les autres voient l’aperçu et les photos. La plaque, les dépenses, l’entretien et les documents restent privés.',
  link: {
    routes: 'Vos trajets avec ce véhicule',
    share: 'Partager ce véhicule',
    export: 'Exporter le carnet',
    import: 'Importer depuis une autre app',
    makePrivate: 'Rendre privé',
  },
  readOnly: {
    title: 'Ce véhicule est en lecture seule',
    owner: 'Votre abonnement a pris fin et la formule gratuite couvre un seul véhicule. Tout est conservé.',
    member: 'L’abonnement de son propriétaire a pris fin. Tout est conservé.',
    upgrade: 'Découvrir Odomark GTR',
  },
  deletion: {
    action: 'Supprimer le véhicule',
    title: 'Supprimer {{name}} ?',
    goes: 'Cela supprime aussi, pour vous et ses membres :',
    stays: 'Ses trajets sont conservés, sans lien avec ce véhicule. Cette action est définitive.',
  },
  gone: {
    title: 'Cet élément n’est plus là',
    message: 'Il a été supprimé ou n’est plus partagé avec vous.',
    action: 'Aller au garage',
  },
  record: {
    date: 'Date',
    type: 'Type',
    currency: 'Devise',
    final: 'Cette action est définitive.',
    nothingToRead: 'Les éléments apparaîtront ici dès leur ajout.',
  },
  odometer: {
    last: 'Dernier relevé : {{reading}}',
    estimate: 'Environ {{estimate}}, avec {{driven}} de trajets depuis le dernier relevé',
    higher: 'Très supérieur au relevé précédent ({{reading}} le {{day}}). Vérifiez les chiffres.',
    lower: 'Inférieur au relevé précédent ({{reading}} le {{day}}). Vous pouvez tout de même enregistrer.',
  },
};
