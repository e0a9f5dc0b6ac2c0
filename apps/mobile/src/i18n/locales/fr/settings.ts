import type { settings as source } from '../en/settings';
import type { Translation } from '../translation';

export const settings: Translation<typeof source> = {
  title: 'Réglages',
  groups: {
    account: 'Compte',
    preferences: 'Préférences',
    notifications: 'Notifications',
    privacy: 'Confidentialité',
    data: 'Vos données',
  },
  profile: 'Profil',
  language: 'Langue',
  personality: 'Ton de l’assistant',
  personalities: {
    friendly: 'Amical',
    professional: 'Professionnel',
    playful: 'Espiègle',
    concise: 'Concis',
  },
  waterReminders: 'Rappels d’hydratation',
  anniversaryReminders: 'Rappels d’anniversaire',
  sync: {
    title: 'Synchronisation',
    synced: 'Tout est synchronisé',
    running: 'Synchronisation en cours',
    offline: 'Hors ligne. La synchronisation reprendra au retour de la connexion.',
    failed: 'Le serveur est injoignable. Homnay continue d’essayer.',
    pending_one: '{{count, number}} modification n’est que sur ce téléphone',
    pending_many: '{{count, number}} de modifications ne sont que sur ce téléphone',
    pending_other: '{{count, number}} modifications ne sont que sur ce téléphone',
    outdated: 'Mettez Homnay à jour pour voir toutes les données de vos autres téléphones.',
    now: 'Synchroniser',
    rejected:
      'Le serveur a refusé cet élément. Il reste sur ce téléphone : modifiez-le, ou touchez Synchroniser.',
  },
  entities: {
    profile: 'Profil',
    wallet: 'Portefeuille',
    category: 'Catégorie',
    transaction: 'Opération',
    budget: 'Budget',
    drinkLog: 'Boisson',
    waterSettings: 'Réglages d’hydratation',
    event: 'Événement',
    relationship: 'Compteur d’amour',
    memory: 'Souvenir',
    chatMessage: 'Message du chat',
    conversationSummary: 'Résumé du chat',
  },
  export: {
    json: 'Tout exporter',
    jsonHint: 'Toutes vos données dans un fichier JSON, sans les photos',
    csv: 'Exporter les opérations',
    baseAmount: 'Montant en devise principale',
    csvHint: 'Un fichier CSV pour tableur',
  },
  signOut: {
    action: 'Se déconnecter',
    title: 'Se déconnecter de Homnay ?',
    message:
      'Vos données sont retirées de ce téléphone et reviendront à votre prochaine connexion.',
    unsynced_one: '{{count, number}} modification non synchronisée sera perdue.',
    unsynced_many: '{{count, number}} de modifications non synchronisées seront perdues.',
    unsynced_other: '{{count, number}} modifications non synchronisées seront perdues.',
    unsaved_one: '{{count, number}} scan ou message inachevé dans le chat sera perdu.',
    unsaved_many: '{{count, number}} de scans ou messages inachevés dans le chat seront perdus.',
    unsaved_other: '{{count, number}} scans ou messages inachevés dans le chat seront perdus.',
  },
  deleteAccount: {
    action: 'Supprimer le compte',
    title: 'Supprimer votre compte ?',
    message:
      'Vos données, photos et crédits seront tous supprimés du serveur et de chaque téléphone. Cette action est définitive.',
    confirm: 'Tout supprimer',
  },
  version: 'Homnay {{version}}',
};
