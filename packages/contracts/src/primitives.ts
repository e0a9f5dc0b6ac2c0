import { z } from 'zod';

import { LIMITS, type Range } from './limits';

export const LANGUAGES = ['en', 'vi', 'es', 'fr'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

export const idSchema = z.string().regex(/^[\w:-]{1,100}$/);

/** Milliseconds since the Unix epoch. */
export const timestampSchema = z.int().nonnegative();

/** `YYYY-MM-DD`, with no time zone. */
export type CalendarDate = string;
export const calendarDateSchema = z.iso.date();

/** `YYYY-MM`. */
export type YearMonth = string;
export const yearMonthSchema = z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/);

/** `HH:mm`. */
export type TimeOfDay = string;
export const timeOfDaySchema = z.iso.time({ precision: -1 });

/** `YYYY-MM-DDTHH:mm`, a wall-clock time with no time zone. */
export type LocalDateTime = string;
export const localDateTimeSchema = z.iso.datetime({ local: true, precision: -1 }).length(16);

/** An ISO 4217 code. Withdrawn codes stay valid, so that stored records always parse. */
export type CurrencyCode = string;
export const currencyCodeSchema = z.string().regex(/^[A-Z]{3}$/);

/** An ISO 3166-1 alpha-2 code. */
export const regionCodeSchema = z.string().regex(/^[A-Z]{2}$/);

export const signedAmountMinorSchema = z.int().min(-LIMITS.amountMinor).max(LIMITS.amountMinor);
export const amountMinorSchema = signedAmountMinorSchema.positive();

/** A positive decimal string: major units of the target currency per major unit of the source. */
export type ExchangeRate = string;
export const exchangeRateSchema = z.string().regex(/^(?=.*[1-9])\d{1,18}(\.\d{1,24})?$/);

// With the `u` flag the surrogate range matches unpaired surrogates only.
const UNSTORABLE_CHARACTERS = /[\0\uD800-\uDFFF]/gu;
// Normalization takes quadratic time in a run of combining marks. UAX #15 limits a run to 30.
const COMBINING_MARK_RUNS = /(\p{M}{1,30})\p{M}*/gu;

/** Trimmed NFC text without NUL or unpaired surrogates, which PostgreSQL cannot store. */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite(text => text.replace(UNSTORABLE_CHARACTERS, '').replace(COMBINING_MARK_RUNS, '$1'))
    .normalize('NFC')
    .trim()
    .max(maxLength);
}

export function createIntegerSchema({ min, max }: Range): z.ZodInt {
  return z.int().min(min).max(max);
}

export const nameSchema = createTextSchema(LIMITS.nameLength).min(1);
export const titleSchema = createTextSchema(LIMITS.titleLength).min(1);
export const noteSchema = createTextSchema(LIMITS.noteLength);
