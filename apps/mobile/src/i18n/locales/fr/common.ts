import type { common as source } from '../en/common';
import type { Translation } from '../translation';

export const common: Translation<typeof source> = {
  back: 'Retour',
  cancel: 'Annuler',
  close: 'Fermer',
  continue: 'Continuer',
  delete: 'Supprimer',
  done: 'Terminé',
  edit: 'Modifier',
  loading: 'Chargement',
  noResults: 'Aucun résultat. Essayez un autre mot.',
  remove: 'Retirer',
  save: 'Enregistrer',
  search: 'Rechercher',
  tryAgain: 'Réessayer',
  today: 'Aujourd’hui',
  tomorrow: 'Demain',
  yesterday: 'Hier',
  nextMonth: 'Mois suivant',
  previousMonth: 'Mois précédent',
  tabs: { Home: 'Accueil', Money: 'Argent', Chat: 'Chat', Water: 'Eau', Calendar: 'Agenda' },
  errors: {
    crashTitle: 'Un problème est survenu',
    crashMessage: 'Ce que vous avez enregistré est intact. Essayez de rouvrir Homnay.',
    loadTitle: 'Chargement impossible',
    loadMessage: 'Rien n’est perdu. Réessayez.',
    outdatedTitle: 'Mettez Homnay à jour pour continuer',
    outdatedMessage:
      'Les données de ce téléphone viennent d’une version plus récente. Rien n’est perdu.',
    recordDeleted: 'Cet élément a été supprimé',
    saveFailed: 'Enregistrement impossible. Réessayez.',
    unreachable: 'Homnay est injoignable. Vérifiez votre connexion et réessayez.',
  },
  validation: {
    required: 'Ce champ est obligatoire',
    invalid: 'Vérifiez ce champ',
    email: 'Saisissez une adresse comme nom@example.com',
    tooLong: '{{max, number}} caractères au maximum',
  },
  unsavedChanges: {
    title: 'Abandonner les modifications ?',
    message: 'Votre saisie n’a pas été enregistrée.',
    discard: 'Abandonner',
    keepEditing: 'Continuer la saisie',
  },
  permissions: {
    openSettings: 'Ouvrir Réglages',
    camera:
      'L’accès à l’appareil photo est désactivé. Autorisez-le dans Réglages, ou choisissez une photo dans votre galerie.',
    microphone:
      'L’accès au micro est désactivé. Autorisez-le dans Réglages pour parler, ou écrivez votre message.',
    notifications:
      'Les notifications sont désactivées. Autorisez-les dans Réglages pour recevoir vos rappels.',
  },
  photos: {
    add: 'Ajouter une photo',
    take: 'Prendre une photo',
    choose: 'Choisir dans la galerie',
    view: 'Voir la photo',
    remove: 'Retirer la photo',
    title: 'Photo',
    zoomIn: 'Agrandir',
    zoomOut: 'Réduire',
    unavailable: 'Impossible d’afficher cette photo pour le moment',
    noCamera: 'Aucun appareil photo n’est disponible. Choisissez une photo dans votre galerie.',
    tooLarge: 'Cette photo dépasse {{megabytes}} Mo. Choisissez-en une plus légère.',
    importFailed: 'Impossible d’ouvrir cette photo. Réessayez.',
  },
};
