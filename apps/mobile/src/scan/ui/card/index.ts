export { AmountLine } from './AmountLine';
export { BreakdownStatus } from './BreakdownStatus';
export { ConfirmBar } from './ConfirmBar';
export { DefectBanner } from './DefectBanner';
export { DiscardButton } from './DiscardButton';
export { DraftCard } from './DraftCard';
export { DraftRateField } from './DraftRateField';
export { SplitSummary } from './SplitSummary';
