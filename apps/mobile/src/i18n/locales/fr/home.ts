import type { home as source } from '../en/home';
import type { Translation } from '../translation';

export const home: Translation<typeof source> = {
  greetings: { morning: 'Bonjour', afternoon: 'Bonjour', evening: 'Bonsoir' },
  settings: 'Réglages',
  scanReceipt: 'Scanner',
  chat: 'Chat',
  noEvents: 'Aucun événement aujourd’hui',
  ongoing: 'En cours',
  addFirstWallet: 'Ajoutez un premier portefeuille',
  addFirstWalletHint: 'Pour voir ce qui entre et sort chaque mois.',
};
