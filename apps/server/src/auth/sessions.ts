import { addDays } from 'date-fns/addDays';
import type { MiddlewareHandler } from 'hono';

import { createAccountDeletedError, type Queryable } from '../database';
import { ApiError } from '../errors';
import { computeSha256 } from '../hash';
import type { Services } from '../services';
import { generateToken } from './tokens';

const SESSION_IDLE_DAYS = 180;

interface SessionEnv {
  Variables: { userId: string; sessionTokenHash: string };
}

export async function createSession(
  database: Queryable,
  userId: string,
  now: Date
): Promise<string> {
  const { token, tokenHash } = generateToken();
  await database.session.create({
    data: { tokenHash, userId, expiresAt: addDays(now, SESSION_IDLE_DAYS) },
  });
  return token;
}

/** Returns the session's user id, and extends the session at most once a day. */
async function resumeSession({ database, clock }: Services, tokenHash: string): Promise<string> {
  const now = clock.now();
  const session = await database.session.findUnique({ where: { tokenHash } });
  if (session?.userId === null) throw createAccountDeletedError();
  if (!session || session.expiresAt <= now) {
    throw new ApiError('unauthorized', 'The bearer token is missing, revoked or expired');
  }

  if (session.expiresAt < addDays(now, SESSION_IDLE_DAYS - 1)) {
    const expiresAt = addDays(now, SESSION_IDLE_DAYS);
    await database.session.updateMany({ where: { tokenHash }, data: { expiresAt } });
  }
  return session.userId;
}

export function requireSession(services: Services): MiddlewareHandler<SessionEnv> {
  return async (context, next) => {
    const token = /^Bearer (\S+)$/i.exec(context.req.header('authorization') ?? '')?.[1] ?? '';
    const tokenHash = computeSha256(token);
    context.set('userId', await resumeSession(services, tokenHash));
    context.set('sessionTokenHash', tokenHash);
    await next();
  };
}
