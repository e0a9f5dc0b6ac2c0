export { countUntranslatedWords, normalizeMessage } from './normalize';
