export { countUnfinishedEntries } from './timeline';
