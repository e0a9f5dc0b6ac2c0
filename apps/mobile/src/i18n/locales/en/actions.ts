export const actions = {
  card: 'Saved entry',
  undo: 'Undo',
  removed: 'This entry was removed',
  expense: 'Expense {{amount}}',
  income: 'Income {{amount}}',
  wallet: '{{name}} wallet',
  walletCreated: 'You had no wallet, so “{{name}}” was created',
  drink: '{{name}} {{volumeMl, number}} ml',
  memory: 'Memory',
} as const;
