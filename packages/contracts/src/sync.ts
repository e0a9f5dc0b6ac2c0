import { z } from 'zod';

import { accountSchema } from './account';
import { LIMITS } from './limits';
import { idSchema, timestampSchema } from './primitives';
import { entitySchema, PAYLOAD_SCHEMAS } from './records';

/** One version of a record. A tombstone has a `deletedAt` and a null `payload`. */
export const changeSchema = z
  .object({
    entity: entitySchema,
    id: idSchema,
    updatedAt: timestampSchema,
    deletedAt: timestampSchema.nullable(),
    payload: z.unknown(),
  })
  .transform((change, context) => {
    if (change.deletedAt !== null) return { ...change, payload: null };
    const result = PAYLOAD_SCHEMAS[change.entity].safeParse(change.payload);
    if (result.success) return { ...change, payload: result.data };
    // One issue explains the rejection, and a payload can have thousands.
    for (const { message, path } of result.error.issues.slice(0, 1)) {
      context.addIssue({ code: 'custom', message, path: ['payload', ...path] });
    }
    return z.NEVER;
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
