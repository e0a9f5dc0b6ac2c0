import {
  LIMITS,
  actionSchema,
  createTextSchema,
  dataQuerySchema,
  draftEditsSchema,
  draftUpdateSchema,
} from '@homnay/contracts';
import { z } from 'zod';

// Models misjudge currency exponents, so they write major units and the server converts them.
const amountSchema = z.string().regex(/^\d{1,15}(\.\d{1,4})?$/);

const [transactionSchema, ...otherActionSchemas] = actionSchema.options;
const edits = draftEditsSchema.required().shape;

/** Strict structured output allows neither optional fields nor `oneOf`. */
export const modelOutputSchema = z.object({
  actions: z
    .array(
      z.union([
        transactionSchema.omit({ amountMinor: true }).extend({ amount: amountSchema }),
        ...otherActionSchemas,
      ])
    )
    .max(LIMITS.messageActionCount),
  query: z.union(dataQuerySchema.options).nullable(),
  draftUpdate: z
    .object({
      transactionType: edits.transactionType.nullable(),
      amount: amountSchema.nullable(),
      currency: edits.currency.nullable(),
      date: edits.date.nullable(),
      merchant: edits.merchant.nullable(),
      categoryId: edits.categoryId.nullable(),
      walletId: edits.walletId.nullable(),
      note: edits.note.nullable(),
      title: edits.title.nullable(),
      time: edits.time.nullable(),
      command: draftUpdateSchema.shape.command,
    })
    .nullable(),
  reply: createTextSchema(LIMITS.messageLength).min(1),
});
export type ModelOutput = z.infer<typeof modelOutputSchema>;

// Grammar-based servers reject these keywords or expand them into huge grammars.
const UNSUPPORTED_KEYWORDS = ['pattern', 'format', 'minLength', 'maxLength', 'maxItems'];

export const OUTPUT_JSON_SCHEMA = z.toJSONSchema(modelOutputSchema, {
  override({ jsonSchema }) {
    for (const keyword of UNSUPPORTED_KEYWORDS) Reflect.deleteProperty(jsonSchema, keyword);
  },
});
