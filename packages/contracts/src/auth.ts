import { z } from 'zod';

import { accountSchema } from './account';
import { languageSchema } from './primitives';

/** The page behind the mailed link opens the app at this prefix, followed by the token. */
export const SIGN_IN_DEEP_LINK_PREFIX = 'homnay://auth?token=';

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());

/** Unpadded base64url. */
export const tokenSchema = z.string().regex(/^[\w-]{1,200}$/);

/** Body of `POST /auth/link`, which responds with 204. */
export const signInLinkRequestSchema = z.object({
  email: emailSchema,
  language: languageSchema.default('en'),
});
export type SignInLinkRequest = z.infer<typeof signInLinkRequestSchema>;

/** Body of `POST /auth/verify`. A token that was not mailed to `email` is refused unconsumed. */
export const verifyRequestSchema = z.object({ token: tokenSchema, email: emailSchema.optional() });
export type VerifyRequest = z.infer<typeof verifyRequestSchema>;

export const verifyResponseSchema = z.object({ sessionToken: tokenSchema, account: accountSchema });
export type VerifyResponse = z.infer<typeof verifyResponseSchema>;
