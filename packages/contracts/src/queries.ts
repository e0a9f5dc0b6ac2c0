import { z } from 'zod';

import { transactionTypeSchema } from './categories';
import { calendarDateSchema, idSchema } from './primitives';

/** Both bounds are inclusive. */
const period = { from: calendarDateSchema, to: calendarDateSchema };

/** A read-only question that the app answers from its own database. A null id means all. */
export const dataQuerySchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('transaction_total'),
    transactionType: transactionTypeSchema,
    categoryId: idSchema.nullable(),
    ...period,
  }),
  z.object({ type: z.literal('budget_remaining'), categoryId: idSchema.nullable() }),
  z.object({ type: z.literal('wallet_balance'), walletId: idSchema.nullable() }),
  z.object({ type: z.literal('water_intake'), date: calendarDateSchema }),
  z.object({ type: z.literal('schedule'), ...period }),
  z.object({ type: z.literal('days_together') }),
]);
export type DataQuery = z.infer<typeof dataQuerySchema>;
