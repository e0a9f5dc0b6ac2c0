import type { relationship as source } from '../en/relationship';
import type { Translation } from '../translation';

export const relationship: Translation<typeof source> = {
  title: 'Compteur d’amour',
  couple: '{{partnerName}} et vous',
  dayCount_one: '{{count, number}} jour',
  dayCount_many: '{{count, number}} de jours',
  dayCount_other: '{{count, number}} jours',
  dayNumber: 'Jour {{dayCount, number}}',
  since: 'Ensemble depuis le {{date}}',
  anniversaryToday: 'C’est votre anniversaire de couple',
  anniversaryIn_one: 'Anniversaire dans {{count}} jour',
  anniversaryIn_many: 'Anniversaire dans {{count}} de jours',
  anniversaryIn_other: 'Anniversaire dans {{count}} jours',
  empty: {
    title: 'Comptez vos jours à deux',
    message: 'Ajoutez votre moitié et le jour où tout a commencé.',
    action: 'Configurer',
  },
  setup: {
    edit: 'Modifier le compteur',
    partnerName: 'Surnom de votre moitié',
    startDate: 'Date de début',
    futureStartDate: 'La date de début ne peut pas être dans le futur',
    notify: 'Rappels d’anniversaire',
    notifyHint: 'Chaque année et tous les 100 jours, à {{time}}.',
    deleteTitle: 'Supprimer le compteur d’amour ?',
    deleteMessage: 'Vos souvenirs sont conservés.',
  },
  memories: {
    title: 'Souvenirs',
    add: 'Ajouter un souvenir',
    empty:
      'Pas encore de souvenirs. Ajoutez un premier rendez-vous, un voyage ou un jour qui compte.',
    milestone: 'Moment fort',
  },
  memoryEditor: {
    newTitle: 'Nouveau souvenir',
    editTitle: 'Modifier le souvenir',
    title: 'Titre',
    date: 'Date',
    note: 'Note',
    milestoneHint: 'Les moments forts ressortent parmi vos souvenirs.',
    deleteTitle: 'Supprimer ce souvenir ?',
  },
};
