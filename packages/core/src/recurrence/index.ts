export {
  countCoveredDays,
  countOccurrencesByDate,
  expandEvents,
  listStartDays,
  moveEvent,
  type EventTimes,
  type Occurrence,
} from './occurrences';
export { addPeriods, findOccurrenceIndex } from './periods';
export {
  editSeries,
  excludeOccurrence,
  listEditScopes,
  type EditScope,
  type EventEdit,
} from './series';
