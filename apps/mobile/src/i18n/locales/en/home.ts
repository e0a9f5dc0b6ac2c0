export const home = {
  greetings: { morning: 'Good morning', afternoon: 'Good afternoon', evening: 'Good evening' },
  settings: 'Settings',
  scanReceipt: 'Scan receipt',
  chat: 'Chat',
  noEvents: 'No events today',
  ongoing: 'Ongoing',
  addFirstWallet: 'Add your first wallet',
  addFirstWalletHint: 'Then see what comes in and goes out each month.',
} as const;
