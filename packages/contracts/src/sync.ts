import { z } from 'zod';

import { accountSchema } from './account';
import { LIMITS } from './limits';
import { parseNestedValue } from './nestedSchemas';
import { idSchema, timestampSchema } from './primitives';
import { entitySchema, PAYLOAD_SCHEMAS, SINGLETON_IDS, type Entity, type Payload } from './records';

/** A tombstone is permanent, and these entities reuse their ids, so their records are emptied. */
const UNDELETABLE_ENTITIES = new Set(['budget', ...Object.keys(SINGLETON_IDS)]);

/** One version of a record. A tombstone has a `deletedAt` and a null `payload`. */
export const changeSchema = z
  .object({
    entity: entitySchema,
    id: idSchema,
    updatedAt: timestampSchema,
    deletedAt: timestampSchema.nullable(),
    payload: z.unknown(),
  })
  .refine(({ entity, deletedAt }) => deletedAt === null || !UNDELETABLE_ENTITIES.has(entity), {
    path: ['deletedAt'],
    error: 'deletedAt must be null for a singleton or a budget',
  })
  .transform((change, context) => {
    if (change.deletedAt !== null) return { ...change, payload: null };
    const schema: z.ZodType<Payload<Entity>> = PAYLOAD_SCHEMAS[change.entity];
    return { ...change, payload: parseNestedValue(schema, change.payload, 'payload', context) };
  });
export type Change = z.infer<typeof changeSchema>;

/** Body of `POST /sync/push`. Each item is parsed with `changeSchema` and rejected on its own. */
export const pushRequestSchema = z.object({
  items: z.array(z.unknown()).max(LIMITS.pushItemCount),
});

export const pushResponseSchema = z.object({
  rejected: z.array(z.object({ index: z.int().nonnegative(), reason: z.string() })),
});
export type PushResponse = z.infer<typeof pushResponseSchema>;

/** Query of `GET /sync/pull`. `since` is a per-user revision. */
export const pullQuerySchema = z.object({
  since: z.coerce.number().int().nonnegative().default(0),
});

export const pullResponseSchema = z.object({
  changes: z.array(changeSchema),
  /** The `since` of the next pull. */
  cursor: z.int().nonnegative(),
  /** The user's newest revision. More pages follow while `cursor` is below it. */
  latestRevision: z.int().nonnegative(),
  account: accountSchema,
});
export type PullResponse = z.infer<typeof pullResponseSchema>;
