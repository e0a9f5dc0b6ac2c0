export { applyDraftUpdate, findOpenDraft } from './corrections';
export { useScanQueue } from './useScanQueue';
