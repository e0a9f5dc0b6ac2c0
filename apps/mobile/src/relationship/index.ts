export { buildMemory } from './memory';
export { readLoveCounter } from './queries';
