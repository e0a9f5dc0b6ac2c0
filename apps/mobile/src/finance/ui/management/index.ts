export { BudgetEditor } from './BudgetEditor';
export { BudgetList } from './BudgetList';
export { CategoryEditor } from './CategoryEditor';
export { CategoryList } from './CategoryList';
export { WalletEditor } from './WalletEditor';
export { NoWallets, WalletList } from './WalletList';
