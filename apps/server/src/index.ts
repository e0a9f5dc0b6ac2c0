export { updateConsents } from './account';
export { createApp } from './app';
export { createSmtpMailer, findOrCreateUser, issueSignInToken } from './auth';
export type { PurchaseVerifier } from './billing';
export {
  createChatAnswerer,
  createImageScanner,
  type AnswerChatTurn,
  type ChatAnswer,
  type ScanImage,
} from './chat';
export { SYSTEM_CLOCK, type Clock } from './clock';
export { addCredits, deductCredits, getAccount } from './credits';
export { withConnection, withUserLock } from './database';
export { ApiError, getErrorCode, StartupError } from './errors';
export { parseInput, parseJsonBody } from './http';
export { createLogger } from './logger';
export { deleteExpiredData } from './maintenance';
export { createDirectoryMediaStore } from './media';
export { startServer, type RunningServer, type ServerOptions } from './server';
export type { Services } from './services';
export { storeChanges } from './sync';
