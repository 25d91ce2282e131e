import type { ImportMessages } from './en';

export const fr: ImportMessages = {
  files: {
    tooLarge: 'Ce fichier dépasse 20 Mo : divisez-le et importez chaque partie.',
    noTable:
      'Ce fichier ne contient aucun tableau daté : décompressez-le s’il s’agit d’une archive ZIP, ou enregistrez le tableur en CSV (UTF-8).',
    noRows: 'Ce fichier ne contient aucune entrée.',
    openQuote: 'Un guillemet de la ligne {} est mal refermé : les lignes suivantes sont illisibles.',
    routeList:
      'Cette liste de trajets ne contient pas leurs tracés : importez plutôt le fichier GPX de chacun.',
  },
  rows: {
    duplicate: 'Déjà dans Odomark.',
    repeated: 'Doublon du plein de la ligne {}.',
    otherVehicle: 'Concerne un autre véhicule.',
    noDate: 'La date manque.',
    noAmount: 'Le montant manque, et une dépense en exige un.',
    badDate: '« {} » n’est pas une date.',
    badNumber: '« {} » n’est pas un nombre.',
    badFlag: '« {} » ne signifie ni oui ni non.',
    badCurrency: '« {} » n’est pas une devise.',
    futureDate: 'La date est dans le futur.',
    amountRange: 'Le montant atteint ou dépasse 1 000 000.',
    quantityRange: 'La quantité n’est pas comprise entre 0 et 100 000.',
    odometerRange: 'Le compteur n’est pas compris entre 0 et 10 000 000 km.',
    income: 'C’est une recette ou un remboursement, et Odomark ne garde que les coûts.',
    template: 'C’est un modèle, pas une dépense.',
    totals: 'C’est le total d’autres lignes.',
    notARecord: 'Ce n’est ni un plein, ni une dépense, ni un entretien.',
    unknownColumns:
      'Les colonnes de son tableau ont été déplacées ou renommées. Importez le fichier tel que l’app l’a exporté.',
    shortTrack: 'Il fait moins de 100 m ou de 30 secondes.',
    extraCells:
      'Il y a plus de cellules que de colonnes. Mettez entre guillemets les valeurs qui contiennent le séparateur.',
  },
};
