import { z } from 'zod';

import { mediaUrlSchema } from './media';
import { calendarDateSchema, idSchema, nameSchema, noteSchema, titleSchema } from './primitives';

/** `partnerName` and `startDate` are null after the love counter is removed. */
export const relationshipSchema = z.object({
  partnerName: nameSchema.nullable(),
  startDate: calendarDateSchema.nullable(),
  notify: z.boolean(),
});

export const memorySchema = z.object({
  relationshipId: idSchema,
  title: titleSchema,
  date: calendarDateSchema,
  note: noteSchema,
  photoUrl: mediaUrlSchema.nullable(),
  milestone: z.boolean(),
});
