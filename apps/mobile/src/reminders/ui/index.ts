export { NotificationPermissionNotice } from './NotificationPermissionNotice';
export { useNotificationRouting } from './useNotificationRouting';
export { useReminderScheduler } from './useReminderScheduler';
