import { ApiError } from '../errors';
import type { Database, Queryable } from './connection';

export function createAccountDeletedError(): ApiError {
  return new ApiError('account_deleted', 'The account was deleted');
}

/**
 * Runs `operation` in a transaction that holds the user's row lock. This serializes one user's
 * writes, and the account's deletion, across replicas.
 */
export function withUserLock<Result>(
  database: Database,
  userId: string,
  operation: (transaction: Queryable) => Promise<Result>
): Promise<Result> {
  return database.$transaction(async transaction => {
    const rowCount = await transaction.$executeRaw`
      SELECT FROM users WHERE id = ${userId}::uuid FOR NO KEY UPDATE`;
    if (rowCount === 0) throw createAccountDeletedError();
    return operation(transaction);
  });
}
