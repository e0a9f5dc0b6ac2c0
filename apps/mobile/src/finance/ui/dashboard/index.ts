export { ManageMenu } from './ManageMenu';
export { MonthOverview } from './MonthOverview';
export { TransactionSearch } from './TransactionSearch';
export { useDashboardFilter } from './useDashboardFilter';
export { WalletFilter } from './WalletFilter';
