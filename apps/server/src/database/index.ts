export type { CreditReason, User } from '../../generated/prisma/client';
export { openDatabase, type Database, type Queryable } from './connection';
export { EXAMPLE_DATABASE_URL, migrateDatabase, withConnection } from './migrations';
export type { RateLimiters } from './rateLimiters';
export { createAccountDeletedError, withUserLock } from './userLock';
