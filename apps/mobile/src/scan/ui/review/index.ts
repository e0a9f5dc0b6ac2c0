export { DraftReview } from './DraftReview';
