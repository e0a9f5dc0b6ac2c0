import { z } from 'zod';

import { RANGES } from './limits';
import { createListSchema } from './nestedSchemas';
import {
  calendarDateSchema,
  createIntegerSchema,
  localDateTimeSchema,
  titleSchema,
} from './primitives';

export const REPEAT_RULES = ['none', 'daily', 'weekly', 'monthly', 'yearly'] as const;
export type RepeatRule = (typeof REPEAT_RULES)[number];

export const eventSchema = z
  .object({
    title: titleSchema,
    /** An all-day event uses only the dates of `start` and `end`, both inclusive. */
    start: localDateTimeSchema,
    end: localDateTimeSchema,
    allDay: z.boolean(),
    repeat: z.enum(REPEAT_RULES),
    repeatUntil: calendarDateSchema.nullable(),
    /** Minutes before the start. Null for no reminder. */
    reminderMin: createIntegerSchema(RANGES.reminderMin).nullable(),
    /** Start dates of the occurrences that were removed from the series. */
    exceptions: createListSchema(calendarDateSchema, 10_000),
  })
  .refine(event => event.end >= event.start, { path: ['end'], error: 'end must be >= start' });
