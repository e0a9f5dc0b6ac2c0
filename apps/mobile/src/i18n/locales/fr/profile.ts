import type { profile as source } from '../en/profile';
import type { Translation } from '../translation';

export const profile: Translation<typeof source> = {
  weight: 'Poids',
  weightUnit: 'kg',
  weightHint: 'Facultatif. Il détermine votre objectif d’eau quotidien.',
  weightRange: 'Saisissez entre {{min}} et {{max}} kg',
  activity: 'Niveau d’activité',
  activityLevels: { low: 'Faible', medium: 'Moyen', high: 'Élevé' },
  wakeTime: 'Réveil',
  sleepTime: 'Coucher',
  baseCurrency: 'Devise principale',
  consents: {
    ai: {
      title: 'Analyse par IA',
      description:
        'Nécessaire pour le chat et les scans. Vos messages, vos photos et les noms de vos portefeuilles et catégories sont envoyés au serveur Homnay. Les messages et les noms peuvent être transmis au modèle de langage qu’il utilise. La voix est envoyée au service de dictée de votre téléphone.',
    },
    diagnostics: {
      title: 'Rapports d’erreur',
      description:
        'En cas de plantage ou d’erreur, l’emplacement dans le code et la version de l’app sont envoyés au serveur Homnay. Jamais vos messages, montants ou photos.',
    },
  },
};
