import type pg from 'pg';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { ApiError } from '../errors';
import { computeSha256 } from '../hash';

interface RateLimit {
  name: string;
  maxCount: number;
  windowMinutes: number;
}

interface RateLimiter {
  /** Counts one use by `subject`, and throws `rate_limited` above the limit. */
  consume: (subject: string) => Promise<void>;
  refund: (subject: string) => Promise<void>;
  reset: (subject: string) => Promise<void>;
}

export type RateLimiters = Record<'signInMail' | 'crashReport', RateLimiter>;

/** Subjects are stored hashed, because an e-mail address is one. */
function createRateLimiter(
  pool: pg.Pool,
  { name, maxCount, windowMinutes }: RateLimit
): RateLimiter {
  const limiter = new RateLimiterPostgres({
    storeClient: pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: maxCount,
    duration: windowMinutes * 60,
  });

  return {
    async consume(subject) {
      try {
        await limiter.consume(computeSha256(subject));
      } catch (error) {
        if (!(error instanceof RateLimiterRes)) throw error;
        const message = `${name} is limited to ${maxCount} in ${windowMinutes} minutes`;
        const retryAfterSeconds = Math.ceil(error.msBeforeNext / 1000);
        throw new ApiError('rate_limited', message, { retryAfterSeconds });
      }
    },
    async refund(subject) {
      await limiter.reward(computeSha256(subject));
    },
    async reset(subject) {
      await limiter.delete(computeSha256(subject));
    },
  };
}

export function createRateLimiters(pool: pg.Pool): RateLimiters {
  return {
    signInMail: createRateLimiter(pool, { name: 'signInMail', maxCount: 5, windowMinutes: 15 }),
    crashReport: createRateLimiter(pool, { name: 'crashReport', maxCount: 20, windowMinutes: 60 }),
  };
}
