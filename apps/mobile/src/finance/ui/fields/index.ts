export { AmountField } from './AmountField';
export { CategorySheet, useCategoryOptions } from './CategorySheet';
export { RateField } from './RateField';
export { useWalletOptions, WalletSheet } from './WalletSheet';
