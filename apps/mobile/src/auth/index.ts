export { loadPendingEmail, savePendingEmail } from './pendingEmail';
export { createSessionManager, type SessionEndReason } from './sessionManager';
export { SessionManagerContext, useSessionManager } from './sessionManagerContext';
export { parseSignInToken, requestSignInLink, verifySignInToken } from './signIn';
