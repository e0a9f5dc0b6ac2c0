export { AmountField, CategorySheet, RateField, useCategoryOptions, WalletSheet } from './fields';
export { useFinanceLabels } from './useFinanceLabels';
