import type { SignInLinkRequest, VerifyRequest, VerifyResponse } from '@homnay/contracts';
import { addMinutes } from 'date-fns/addMinutes';

import { getAccount } from '../credits';
import type { Queryable, User } from '../database';
import { ApiError } from '../errors';
import { computeSha256 } from '../hash';
import type { Services } from '../services';
import { createSession } from './sessions';
import { renderSignInMail } from './signInTemplates';
import { SIGN_IN_LINK_MINUTES } from './signInTexts';
import { generateToken } from './tokens';

export async function issueSignInToken(
  { database, clock }: Services,
  email: string
): Promise<string> {
  const { token, tokenHash } = generateToken();
  const expiresAt = addMinutes(clock.now(), SIGN_IN_LINK_MINUTES);
  await database.signInToken.create({ data: { tokenHash, email, expiresAt } });
  return token;
}

/** Never reads the users table, so neither response nor timing tells whether `email` is known. */
export async function sendSignInLink(
  services: Services,
  { email, language }: SignInLinkRequest
): Promise<void> {
  const { mailer, publicUrl, rateLimiters } = services;
  await rateLimiters.signInMail.consume(email);

  const token = await issueSignInToken(services, email);
  const content = await renderSignInMail(language, `${publicUrl}/auth/open?token=${token}`);
  try {
    await mailer.sendMail({ to: email, ...content });
  } catch (cause) {
    await rateLimiters.signInMail.refund(email);
    throw new ApiError('upstream_failed', 'The SMTP server did not accept the mail', { cause });
  }
}

export function findOrCreateUser(database: Queryable, email: string, now: Date): Promise<User> {
  // A non-empty `update` makes Prisma use INSERT ... ON CONFLICT, which is safe under concurrency.
  return database.user.upsert({
    where: { email },
    create: { email, createdAt: now },
    update: { email },
  });
}

export function redeemSignInToken(
  { database, clock }: Services,
  { token, email }: VerifyRequest
): Promise<VerifyResponse> {
  const now = clock.now();
  return database.$transaction(async transaction => {
    const [signInToken] = await transaction.$queryRaw<{ email: string }[]>`
      DELETE FROM sign_in_tokens
      WHERE token_hash = ${computeSha256(token)}
        AND expires_at > ${now}
        AND email = coalesce(${email ?? null}, email)
      RETURNING email`;
    if (!signInToken) {
      throw new ApiError('link_expired', 'token is expired, used, or was sent to another address');
    }

    const user = await findOrCreateUser(transaction, signInToken.email, now);
    return {
      sessionToken: await createSession(transaction, user.id, now),
      account: await getAccount(transaction, user.id, now),
    };
  });
}
