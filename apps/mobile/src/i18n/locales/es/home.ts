import type { home as source } from '../en/home';
import type { Translation } from '../translation';

export const home: Translation<typeof source> = {
  greetings: { morning: 'Buenos días', afternoon: 'Buenas tardes', evening: 'Buenas noches' },
  settings: 'Ajustes',
  scanReceipt: 'Escanear',
  chat: 'Chat',
  noEvents: 'Hoy no hay eventos',
  ongoing: 'En curso',
  addFirstWallet: 'Añade tu primera cartera',
  addFirstWalletHint: 'Y verás lo que entra y sale cada mes.',
};
