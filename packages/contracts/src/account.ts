import { z } from 'zod';

import { timestampSchema } from './primitives';

export const planSchema = z.enum(['free', 'pro', 'ultra']);
export type Plan = z.infer<typeof planSchema>;

export const consentSchema = z.enum(['ai', 'diagnostics']);
export type Consent = z.infer<typeof consentSchema>;

/** State that the server owns. The app caches it and cannot push it. */
export const accountSchema = z.object({
  id: z.uuid(),
  email: z.string(),
  plan: planSchema,
  planExpiresAt: timestampSchema.nullable(),
  credits: z.int().nonnegative(),
  consents: z.record(consentSchema, z.boolean()),
});
export type Account = z.infer<typeof accountSchema>;

/** Body of `PUT /account/consents/{consent}`, which responds with the account. */
export const consentRequestSchema = z.object({ isGranted: z.boolean() });
