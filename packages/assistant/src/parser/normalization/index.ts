export { normalizeMessage } from './normalize';
