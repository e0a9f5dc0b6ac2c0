export { TransactionEditor } from './TransactionEditor';
