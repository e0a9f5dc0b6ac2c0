import { z } from 'zod';

import { categoryKeySchema, transactionTypeSchema } from './categories';
import { lineItemSchema, paymentMethodSchema } from './finance';
import { LIMITS } from './limits';
import { boxSchema, imageDefectSchema, uprightImageSchema, type Box } from './ocr';
import {
  amountMinorSchema,
  calendarDateSchema,
  currencyCodeSchema,
  timeOfDaySchema,
  titleSchema,
  type CalendarDate,
  type CurrencyCode,
} from './primitives';

/** What a scan knows about the user. It decides only what the image leaves open. */
export interface ScanContext {
  baseCurrency: CurrencyCode;
  region: string | null;
  today: CalendarDate;
}

/** A value and its source in the image. `boxes` is empty for an inferred value. */
export interface Candidate<Value> {
  value: Value;
  boxes: Box[];
}

export interface DraftField<Value> extends Candidate<Value> {
  isConfident: boolean;
  /** Other readings, best first. */
  alternatives: Candidate<NonNullable<Value>>[];
}

function createCandidateSchema<Value>(value: z.ZodType<Value>): z.ZodType<Candidate<Value>> {
  return z.object({ value, boxes: z.array(boxSchema) });
}

function createFieldSchema<Value>(
  value: z.ZodType<Value>,
  alternative: z.ZodType<NonNullable<Value>>
): z.ZodType<DraftField<Value>> {
  return z.object({
    value,
    boxes: z.array(boxSchema),
    isConfident: z.boolean(),
    alternatives: z.array(createCandidateSchema(alternative)),
  });
}

const amountFieldSchema = createFieldSchema(amountMinorSchema.nullable(), amountMinorSchema);
const titleFieldSchema = createFieldSchema(titleSchema.nullable(), titleSchema);
const dateFieldSchema = createFieldSchema(calendarDateSchema, calendarDateSchema);

const textDraftSchema = z.object({
  kind: z.literal('text'),
  image: uprightImageSchema,
  defects: z.array(imageDefectSchema),
  /** The printed rows in reading order, with card numbers masked. */
  rows: z.array(createCandidateSchema(z.string())),
});

/** Every date in the image, for the user to pick from. */
const datesSchema = z.array(createCandidateSchema(calendarDateSchema));

const transactionDraftSchema = textDraftSchema.extend({
  kind: z.enum(['receipt', 'payment']),
  transactionType: createFieldSchema(transactionTypeSchema, transactionTypeSchema),
  /** All amounts of the draft are minor units of `currency.value`. */
  currency: createFieldSchema(currencyCodeSchema, currencyCodeSchema),
  total: amountFieldSchema,
  /** Today, with no boxes and not confident, when the image has no date. */
  date: dateFieldSchema,
  merchant: titleFieldSchema,
  subtotal: amountFieldSchema,
  discount: amountFieldSchema,
  tax: amountFieldSchema,
  /** Includes any service charge. */
  tip: amountFieldSchema,
  paymentMethod: paymentMethodSchema.nullable(),
  categoryKey: categoryKeySchema,
  lineItems: z
    .array(lineItemSchema.extend({ boxes: z.array(boxSchema) }))
    .max(LIMITS.lineItemCount),
  /** Every amount in the image, for the user to pick from. */
  amounts: z.array(createCandidateSchema(amountMinorSchema)),
  dates: datesSchema,
});

const eventDraftSchema = textDraftSchema.extend({
  kind: z.literal('event'),
  title: titleFieldSchema,
  date: dateFieldSchema,
  /** A null value makes an all-day event. */
  time: createFieldSchema(timeOfDaySchema.nullable(), timeOfDaySchema),
  dates: datesSchema,
});

export const scanDraftSchema = z.discriminatedUnion('kind', [
  transactionDraftSchema,
  eventDraftSchema,
  textDraftSchema,
]);
export type ScanDraft = z.infer<typeof scanDraftSchema>;
export type TransactionDraft = z.infer<typeof transactionDraftSchema>;
export type EventDraft = z.infer<typeof eventDraftSchema>;
export type TextDraft = z.infer<typeof textDraftSchema>;
