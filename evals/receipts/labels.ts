import { readFile } from 'node:fs/promises';

import {
  calendarDateSchema,
  currencyCodeSchema,
  localDateTimeSchema,
  transactionTypeSchema,
} from '@homnay/contracts';
import { z } from 'zod';

const labelSchema = z.object({
  /** Relative to the directory of the labels file. */
  file: z.string(),
  source: z.string(),
  kind: z.string(),
  transactionType: transactionTypeSchema.nullable().default(null),
  totalMinor: z.int().nullable(),
  currency: currencyCodeSchema.nullable().default(null),
  date: calendarDateSchema.nullable().default(null),
  merchant: z.string().nullable().default(null),
  eventStart: localDateTimeSchema.nullable().default(null),
  lineItems: z
    .array(z.object({ amountMinor: z.int() }))
    .nullable()
    .default(null),
  referenceText: z.array(z.string()).nullable().default(null),
  context: z.object({
    baseCurrency: currencyCodeSchema,
    region: z.string().nullable(),
    today: calendarDateSchema,
  }),
});
export type Label = z.infer<typeof labelSchema>;

function parseLabel(line: string, location: string): Label {
  try {
    return labelSchema.parse(JSON.parse(line));
  } catch (error) {
    const reason = error instanceof z.ZodError ? z.prettifyError(error) : String(error);
    throw new Error(`Invalid label at ${location}: ${reason}`, { cause: error });
  }
}

export async function readLabels(path: string): Promise<Label[]> {
  const lines = new TextDecoder().decode(await readFile(path)).split('\n');
  return lines.flatMap((line, index) =>
    line.trim() === '' ? [] : [parseLabel(line, `${path}:${index + 1}`)]
  );
}

export function isSynthetic({ source }: Label): boolean {
  return source.endsWith('synthetic');
}
