export * from './budgets';
export * from './hydration';
export * from './money';
export * from './recurrence';
export * from './relationship';
export * from './reminders';
export * from './text';
export * from './time';
