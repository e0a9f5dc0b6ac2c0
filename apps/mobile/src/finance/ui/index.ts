export * from './dashboard';
export { TransactionEditor } from './editor';
export { AmountField, CategorySheet, RateField, TypeField, WalletSheet } from './fields';
export {
  BudgetEditor,
  BudgetList,
  CategoryEditor,
  CategoryList,
  WalletEditor,
  WalletList,
} from './management';
export { RateNotice } from './RateNotice';
export { useBudgetAlerts } from './useBudgetAlerts';
export { useFinanceLabels } from './useFinanceLabels';
