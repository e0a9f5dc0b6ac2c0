import { z } from 'zod';

import { eventSchema } from './calendar';
import { transactionTypeSchema } from './categories';
import { paymentMethodSchema } from './finance';
import { drinkLogSchema } from './hydration';
import {
  amountMinorSchema,
  calendarDateSchema,
  currencyCodeSchema,
  idSchema,
  localDateTimeSchema,
  noteSchema,
} from './primitives';
import { memorySchema } from './relationship';

const { title, start, allDay, repeat } = eventSchema.shape;

/** A write that the assistant asks the app to perform. A null field takes the app's default. */
export const actionSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('add_transaction'),
    transactionType: transactionTypeSchema,
    amountMinor: amountMinorSchema,
    currency: currencyCodeSchema,
    date: calendarDateSchema,
    categoryId: idSchema.nullable(),
    walletId: idSchema.nullable(),
    paymentMethod: paymentMethodSchema.nullable(),
    note: noteSchema,
  }),
  z.object({
    type: z.literal('add_drink'),
    drinkType: drinkLogSchema.shape.drinkType,
    volumeMl: drinkLogSchema.shape.volumeMl.nullable(),
    loggedAt: localDateTimeSchema.nullable(),
  }),
  z
    .object({
      type: z.literal('add_event'),
      title,
      start,
      end: localDateTimeSchema.nullable(),
      allDay,
      repeat,
    })
    .refine(event => (event.end ?? event.start) >= event.start, {
      path: ['end'],
      error: 'end must be >= start',
    }),
  z.object({ type: z.literal('set_reminder'), title, start, allDay, repeat }),
  memorySchema
    .pick({ title: true, date: true, note: true, milestone: true })
    .extend({ type: z.literal('add_memory') }),
]);
export type Action = z.infer<typeof actionSchema>;
export type ActionOf<Type extends Action['type']> = Extract<Action, { type: Type }>;
