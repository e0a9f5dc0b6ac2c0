import type { chat as source } from '../en/chat';
import type { Translation } from '../translation';

export const chat: Translation<typeof source> = {
  placeholder: 'Message',
  send: 'Envoyer',
  scan: 'Scanner une photo',
  offline: 'L’assistant a besoin d’une connexion',
  thinking: 'Homnay répond',
  notConverted:
    'Je n’ai pas pu convertir le montant en {{currency}}, il n’est donc pas enregistré. Ajoutez-le dans Argent, où vous pourrez saisir le taux.',
  tooLong: 'Ce message est trop long : {{max, number}} caractères au maximum.',
  empty: {
    title: 'Quoi de neuf aujourd’hui ?',
    message: 'Scannez un reçu, ou parlez-moi de vos dépenses, boissons et projets. Essayez :',
    examples: {
      expense: 'Déjeuner {{amount}}',
      drink: 'J’ai bu 500 ml d’eau',
      reminder: 'Rappelle-moi d’appeler maman demain à 19 h',
      query: 'Combien ai-je dépensé ce mois-ci ?',
    },
  },
  consent: { title: 'L’assistant est désactivé', enable: 'Activer l’analyse par IA' },
  failures: {
    unsent: 'Aucune réponse reçue.',
    timeout: 'L’assistant a mis trop de temps.',
    unreachable: 'L’assistant est injoignable.',
    credits: 'Vous n’avez plus de crédits.',
  },
  voice: {
    start: 'Parler',
    hint: 'Touchez pour le mode mains libres, ou maintenez pour parler',
    stop: 'Arrêter et envoyer',
    handsFree: 'J’écoute. Faites une pause pour envoyer.',
    holding: 'J’écoute. Relâchez pour envoyer.',
    silent: 'Je n’ai rien entendu. Réessayez.',
    failed: 'La reconnaissance vocale est indisponible pour le moment. Écrivez votre message.',
  },
  answers: {
    expense: '{{period}} : vous avez dépensé {{amount}}.',
    expenseInCategory: '{{period}} : vous avez dépensé {{amount}} en {{category}}.',
    income: '{{period}} : vous avez reçu {{amount}}.',
    incomeInCategory: '{{period}} : vous avez reçu {{amount}} en {{category}}.',
    budgetLeft: '{{category}} : il reste {{amount}} sur {{limit}}',
    budgetExceeded: '{{category}} : plafond de {{limit}} dépassé de {{amount}}',
    noBudget: 'Il n’y a pas encore de budget pour cela. Vous pouvez en créer un dans Argent.',
    noWallet: 'Vous n’avez pas encore de portefeuille. Vous pouvez en ajouter un dans Argent.',
    labelledValue: '{{label}} : {{value}}',
    water: '{{period}} : {{hydrationMl, number}} sur {{goalMl, number}} ml.',
    noEvents: '{{period}} : rien de prévu.',
    moreEvents_one: 'et {{count, number}} événement de plus',
    moreEvents_many: 'et {{count, number}} d’événements de plus',
    moreEvents_other: 'et {{count, number}} événements de plus',
    daysTogether_one: '{{name}} et vous êtes ensemble depuis {{count, number}} jour.',
    daysTogether_many: '{{name}} et vous êtes ensemble depuis {{count, number}} de jours.',
    daysTogether_other: '{{name}} et vous êtes ensemble depuis {{count, number}} jours.',
    noLoveCounter:
      'Le compteur d’amour n’est pas encore configuré. Vous pouvez le lancer depuis l’accueil.',
  },
};
