import type { CalendarDate } from '@homnay/contracts';

const ID_PREFIX = 'reminder';

export interface ReminderKey {
  kind: string;
  /** The date that a press shows. */
  date: CalendarDate;
  /** Milliseconds since the Unix epoch. */
  dueAt: number;
}

/** 32-bit FNV-1a. */
function hashText(text: string): string {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index++) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return (hash >>> 0).toString(36);
}

/** The id changes with the time and the content, so the pending ids describe the current plan. */
export function formatReminderId({ kind, date, dueAt }: ReminderKey, content: string): string {
  return [ID_PREFIX, kind, date, dueAt, hashText(content)].join(':');
}

/** Returns null for the id of any other notification. */
export function parseReminderId(id: string): ReminderKey | null {
  const [prefix, kind, date, dueAt] = id.split(':');
  return prefix === ID_PREFIX && kind && date ? { kind, date, dueAt: Number(dueAt) } : null;
}
