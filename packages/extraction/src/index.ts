export { extractDraft } from './extractDraft';
