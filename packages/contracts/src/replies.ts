import { z } from 'zod';

import { LIMITS } from './limits';
import { amountMinorSchema, createTextSchema, currencyCodeSchema } from './primitives';

/** Replies that ask for a value. The user's next message completes the pending action. */
export const QUESTION_KEYS = [
  'askAmount',
  /** "Did you mean 45,000 ₫?", with the proposed `amount` as a parameter. */
  'askAmountConfirmation',
  /** "What was it for?", after an amount with no description. */
  'askPurpose',
  'askVolume',
  'askDate',
  'askDateTime',
  'askTitle',
  'askRephrase',
] as const;

const messageKeySchema = z.enum([
  ...QUESTION_KEYS,
  'actionsDone',
  'queryAnswered',
  'imageScanned',
  'draftUpdated',
  'nothingLogged',
  /** The assistant changes no saved record: Undo, Edit or the record's screen does. */
  'cannotEdit',
  'capabilities',
  'greeting',
  'thanks',
]);
export type MessageKey = z.infer<typeof messageKeySchema>;

/** A built-in reply, which the app renders in the user's language and personality. */
export const templateReplySchema = z.object({
  messageKey: messageKeySchema,
  parameters: z.object({
    amount: z.object({ amountMinor: amountMinorSchema, currency: currencyCodeSchema }).optional(),
  }),
});
export type TemplateReply = z.infer<typeof templateReplySchema>;

export const replySchema = z.union([
  templateReplySchema,
  z.object({ text: createTextSchema(LIMITS.messageLength) }),
]);
