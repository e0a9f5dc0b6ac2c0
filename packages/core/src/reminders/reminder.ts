import type { LocalDateTime, TimeOfDay } from '@homnay/contracts';

import type { Occurrence } from '../recurrence';

/** When all-day events, anniversaries and 100-day marks remind. */
export const ALL_DAY_REMINDER_TIME: TimeOfDay = '09:00';

/** A `refresh` reminder asks the user to open the app, so that the plan can be extended. */
export type Reminder = { at: LocalDateTime } & (
  | { kind: 'water' | 'refresh' }
  | { kind: 'event'; occurrence: Occurrence }
  | { kind: 'anniversary' | 'dayMark'; partnerName: string; count: number }
);
