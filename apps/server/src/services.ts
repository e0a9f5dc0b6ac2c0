import type { Logger } from 'pino';

import type { Mailer } from './auth';
import type { PurchaseVerifier } from './billing';
import type { AnswerChatTurn } from './chat';
import type { Clock } from './clock';
import type { Database, RateLimiters } from './database';
import type { MediaStore, NormalizePhoto } from './media';
import type { GetRateTable } from './rates';

/** Everything that a request handler uses. The entry point chooses the implementations. */
export interface Services {
  database: Database;
  rateLimiters: RateLimiters;
  mailer: Mailer;
  mediaStore: MediaStore;
  normalizePhoto: NormalizePhoto;
  answerChatTurn: AnswerChatTurn;
  chatTimeoutMs: number;
  purchaseVerifier: PurchaseVerifier;
  getRateTable: GetRateTable;
  clock: Clock;
  logger: Logger;
  /** The address at which phones reach the server, with no trailing slash. */
  publicUrl: string;
}
