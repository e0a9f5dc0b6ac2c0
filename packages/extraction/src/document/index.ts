export * from './names';
export * from './parseDocument';
export { createPhraseMatcher, getSkeleton } from './phraseMatcher';
export { eraseSpans } from './repairs';
export * from './row';
