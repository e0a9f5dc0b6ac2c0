export { applyDraftUpdate, findOpenDraft, type DraftUpdateOutcome } from './corrections';
export { useScanQueue } from './useScanQueue';
