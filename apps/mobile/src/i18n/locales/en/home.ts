export const home = {
  greetings: { morning: 'Good morning', afternoon: 'Good afternoon', evening: 'Good evening' },
  settings: 'Settings',
  scanReceipt: 'Scan receipt',
  chat: 'Chat',
  noEvents: 'No events today',
  ongoing: 'Ongoing',
  moreEvents_one: '{{count, number}} more event',
  moreEvents_other: '{{count, number}} more events',
  income: 'Income',
  expense: 'Expenses',
  addFirstWallet: 'Add your first wallet',
  addFirstWalletHint: 'Then see what comes in and goes out each month.',
} as const;
