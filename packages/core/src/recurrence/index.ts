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
export { editSeries, excludeOccurrence, type EventEdit } from './series';
