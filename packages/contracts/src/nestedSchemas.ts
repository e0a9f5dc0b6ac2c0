import { z } from 'zod';

/** Parses the value at `key` inside a refinement, and reports only its first issue. */
export function parseNestedValue<Output>(
  schema: z.ZodType<Output>,
  value: unknown,
  key: string | number,
  context: z.RefinementCtx
): Output {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  for (const { message, path } of result.error.issues.slice(0, 1)) {
    context.addIssue({ code: 'custom', message, path: [key, ...path] });
  }
  return z.NEVER;
}

/**
 * An array that stops parsing at its first invalid item. `z.array(itemSchema)` collects an issue
 * per item, which takes seconds for the millions of items that fit in one push.
 */
export function createListSchema<Item>(
  itemSchema: z.ZodType<Item>,
  maxCount: number
): z.ZodArray<z.ZodType<Item, Item>> {
  return z
    .array(z.unknown() as z.ZodType<Item, Item>)
    .max(maxCount)
    .superRefine((items, context) => {
      for (const [index, item] of items.entries()) {
        items[index] = parseNestedValue(itemSchema, item, index, context);
        if (context.issues.length > 0) return;
      }
    });
}
