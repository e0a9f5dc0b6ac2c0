export { normalizeReminderMin } from './eventReminders';
export { planReminders } from './plan';
export { ALL_DAY_REMINDER_TIME, type Reminder } from './reminder';
export type { WaterSchedule } from './waterReminders';
