export { buildEvent } from './event';
export { createEventFormatters, useEventFormatters } from './eventFormatters';
export { listEventsWithReminders, listOccurrences } from './queries';
