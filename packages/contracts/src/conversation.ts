import { z } from 'zod';

import { LIMITS } from './limits';
import { createListSchema } from './nestedSchemas';
import { createTextSchema, idSchema, timestampSchema } from './primitives';
import { templateReplySchema } from './replies';

/** What one executed action wrote. Its card shows these records, and Undo deletes them. */
const actionResultSchema = z.object({
  entity: z.enum(['transaction', 'drinkLog', 'event', 'memory']),
  /** One id, or one per part of a split receipt. */
  recordIds: createListSchema(idSchema, LIMITS.lineItemCount).min(1),
  /** The wallet that the action created because the user had none. */
  createdWalletId: idSchema.nullable(),
  executedAt: timestampSchema,
});
export type ActionResult = z.infer<typeof actionResultSchema>;

export const chatMessageSchema = z.object({
  role: z.enum(['user', 'assistant']),
  text: createTextSchema(LIMITS.messageLength),
  /** The built-in reply from which `text` was rendered. */
  template: templateReplySchema.nullable(),
  actions: createListSchema(actionResultSchema, LIMITS.messageActionCount),
  createdAt: timestampSchema,
});

export const conversationSummarySchema = z.object({
  summary: createTextSchema(LIMITS.summaryLength),
  /** `createdAt` of the last message that `summary` covers. */
  summarizedThrough: timestampSchema,
});
