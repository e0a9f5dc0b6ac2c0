import { getDatePart, toEarliestInstant, type Reminder } from '@homnay/core';
import type { TFunction } from 'i18next';

import { createEventFormatters } from '../calendar';
import type { Formatters } from '../i18n';
import { formatReminderId } from './notificationId';

export interface Localization {
  t: TFunction;
  formatters: Formatters;
}

interface NotificationText {
  title: string;
  body: string;
}

export interface ReminderNotification extends NotificationText {
  id: string;
  at: Date;
}

function translateReminder(reminder: Reminder, { t, formatters }: Localization): NotificationText {
  switch (reminder.kind) {
    case 'event': {
      const { formatEventTime } = createEventFormatters(t, formatters);
      const { occurrence, at } = reminder;
      return { title: occurrence.title, body: formatEventTime(occurrence, getDatePart(at)) };
    }
    case 'anniversary':
    case 'dayMark': {
      const { kind, partnerName, count } = reminder;
      return {
        title: t(`reminders.${kind}.title`),
        body: t(`reminders.${kind}.body`, { partnerName, count }),
      };
    }
    case 'water':
    case 'refresh':
      return {
        title: t(`reminders.${reminder.kind}.title`),
        body: t(`reminders.${reminder.kind}.body`),
      };
  }
}

/** Resolves the reminder's wall-clock time in the device's current time zone. */
export function buildNotification(
  reminder: Reminder,
  localization: Localization
): ReminderNotification {
  const { title, body } = translateReminder(reminder, localization);
  const at = toEarliestInstant(reminder.at);
  const occurrence = reminder.kind === 'event' ? reminder.occurrence : null;
  const key = {
    kind: reminder.kind,
    date: getDatePart(occurrence?.start ?? reminder.at),
    dueAt: at.getTime(),
  };
  return { id: formatReminderId(key, [occurrence?.id, title, body].join('\n')), at, title, body };
}
