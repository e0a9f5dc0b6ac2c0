export { DayList } from './DayList';
export { EventEditor } from './EventEditor';
export { MonthView } from './MonthView';
export { useDayOccurrences } from './useDayOccurrences';
