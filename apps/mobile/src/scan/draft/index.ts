export { toScanEdits } from './amounts';
export { addDateSuggestions, listDateNotices } from './dates';
export { resolveEventValues, type EventValues } from './eventValues';
export { listFieldValues, type Field } from './field';
export { getFullText } from './text';
export { toTransactionReading } from './transactionReading';
export {
  resolveTransactionValues,
  type MerchantPreference,
  type TransactionValues,
} from './transactionValues';
