export { AmountField, FormAmountField } from './AmountField';
export { buildCategoryOption, CategorySheet, useCategoryOptions } from './CategorySheet';
export { RateField } from './RateField';
export { TypeField } from './TypeField';
export { useWalletOptions, WalletSheet } from './WalletSheet';
