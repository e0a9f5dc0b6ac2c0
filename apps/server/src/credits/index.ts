export { getAccount } from './balance';
export { addCredits, assertSufficientCredits, deductCredits } from './ledger';
