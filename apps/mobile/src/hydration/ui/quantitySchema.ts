import type { Range } from '@homnay/contracts';
import { z } from 'zod';

import { createNumberInputSchema } from '../../forms';
import { convertUnitInput, type Unit } from '../unitInput';

/** Like `createNumberInputSchema`, for a number that may end in one of `units`. */
export function createQuantitySchema<Value>(
  schema: z.ZodType<Value>,
  range: Range,
  units: readonly Unit[],
  message: string
): z.ZodType<Value, string> {
  return z
    .string()
    .overwrite(text => convertUnitInput(text, units, range))
    .pipe(createNumberInputSchema(schema, range, message));
}
