export { AnniversaryCountdown } from './AnniversaryCountdown';
export { LoveCounterEditor } from './LoveCounterEditor';
export { LoveCounterSummary } from './LoveCounterSummary';
export { MemoryEditor } from './MemoryEditor';
export { MemoryTimeline } from './MemoryTimeline';
export { useLoveCounter } from './useLoveCounter';
