import { z } from 'zod';

import { accountSchema } from './account';
import { actionSchema } from './actions';
import { categoryKeySchema, transactionTypeSchema, type TransactionType } from './categories';
import { chatMessageSchema, conversationSummarySchema } from './conversation';
import { scanDraftSchema, type TransactionDraft } from './drafts';
import { LIMITS } from './limits';
import {
  amountMinorSchema,
  calendarDateSchema,
  currencyCodeSchema,
  idSchema,
  languageSchema,
  localDateTimeSchema,
  nameSchema,
  noteSchema,
  regionCodeSchema,
  timeOfDaySchema,
  titleSchema,
  type CurrencyCode,
} from './primitives';
import { profileSchema } from './profile';
import { dataQuerySchema } from './queries';
import { replySchema } from './replies';

const summarySchema = conversationSummarySchema.shape.summary;

/** The unsaved draft to which a correction such as "it was 54k" refers. */
const openDraftSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('transaction'),
    transactionType: transactionTypeSchema,
    currency: currencyCodeSchema,
  }),
  z.object({ kind: z.literal('event') }),
]);
export type OpenDraft = z.infer<typeof openDraftSchema>;

/** The fields that a scanned draft and an edited one have in common. */
type DraftFields =
  | { kind: 'event' }
  | {
      kind: 'transaction' | TransactionDraft['kind'];
      transactionType: { value: TransactionType };
      currency: { value: CurrencyCode };
    };

export function toOpenDraft(draft: DraftFields): OpenDraft {
  if (draft.kind === 'event') return { kind: 'event' };
  return {
    kind: 'transaction',
    transactionType: draft.transactionType.value,
    currency: draft.currency.value,
  };
}

/** Values that the user set on a draft. They take precedence over what the scan read. */
export const draftEditsSchema = z
  .object({
    transactionType: transactionTypeSchema,
    amountMinor: amountMinorSchema,
    currency: currencyCodeSchema,
    date: calendarDateSchema,
    merchant: titleSchema,
    categoryId: idSchema,
    walletId: idSchema,
    note: noteSchema,
    title: titleSchema,
    time: timeOfDaySchema,
  })
  .partial();
export type DraftEdits = z.infer<typeof draftEditsSchema>;

export const draftUpdateSchema = z.object({
  edits: draftEditsSchema,
  command: z.enum(['confirm', 'discard']).nullable(),
});
export type DraftUpdate = z.infer<typeof draftUpdateSchema>;

const chatContextSchema = z.object({
  now: localDateTimeSchema,
  language: languageSchema,
  region: regionCodeSchema.nullable(),
  baseCurrency: currencyCodeSchema,
  personality: profileSchema.shape.personality,
  wallets: z.array(z.object({ id: idSchema, name: nameSchema })).max(500),
  categories: z
    .array(
      z.object({
        id: idSchema,
        name: nameSchema,
        kind: transactionTypeSchema,
        defaultKey: categoryKeySchema.nullable(),
      })
    )
    .max(500),
  openDraft: openDraftSchema.nullable(),
});
export type ChatContext = z.infer<typeof chatContextSchema>;

/**
 * Body of `POST /chat`. With an image the body is multipart: this JSON in the field `request`, and
 * the file in the field `image`.
 */
export const chatRequestSchema = z.object({
  requestId: z.uuid(),
  /** The new message, or the image's caption, which may be empty. */
  text: chatMessageSchema.shape.text,
  inputMode: z.enum(['typed', 'spoken']),
  /** The messages before `text`, oldest first. */
  history: z
    .array(chatMessageSchema.pick({ role: true, text: true, template: true }))
    .max(LIMITS.contextMessageCount),
  summary: summarySchema,
  shouldRefreshSummary: z.boolean(),
  context: chatContextSchema,
});
export type ChatRequest = z.infer<typeof chatRequestSchema>;

export const assistantOutputSchema = z.object({
  reply: replySchema,
  actions: z.array(actionSchema),
  query: dataQuerySchema.nullable(),
  /** Applies to the response's `draft` when it has one, else to the request's open draft. */
  draftUpdate: draftUpdateSchema.nullable(),
  /** The refreshed summary, when the request asked for one. */
  summary: summarySchema.nullable(),
});
export type AssistantOutput = z.infer<typeof assistantOutputSchema>;

export const chatResponseSchema = assistantOutputSchema.extend({
  draft: scanDraftSchema.nullable(),
  account: accountSchema,
});
export type ChatResponse = z.infer<typeof chatResponseSchema>;
