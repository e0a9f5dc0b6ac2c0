import { readFile } from 'node:fs/promises';

import { currencyCodeSchema, languageSchema } from '@homnay/contracts';
import { z } from 'zod';

const caseSchema = z.object({
  id: z.string(),
  language: languageSchema,
  baseCurrency: currencyCodeSchema,
  /** The user's earlier messages, which are played before `text`. */
  history: z.array(z.string()).default([]),
  text: z.string(),
  tags: z.array(z.string()).default([]),
  /** An array in place of a value lists the acceptable values. */
  expected: z.object({
    outcome: z.union([z.string(), z.array(z.string())]),
    actions: z.array(z.record(z.string(), z.unknown())),
  }),
});
export type EvalCase = z.infer<typeof caseSchema>;

export async function readCases(path: string): Promise<EvalCase[]> {
  const lines = (await readFile(path, 'utf8')).split('\n');
  return lines.flatMap((line, index) => {
    if (line.trim() === '') return [];
    try {
      return caseSchema.parse(JSON.parse(line.trim()));
    } catch (cause) {
      throw new Error(`Invalid case at ${path}:${index + 1}`, { cause });
    }
  });
}
