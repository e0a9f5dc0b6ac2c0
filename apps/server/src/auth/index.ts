export { createSmtpMailer, type Mailer } from './mailer';
export { createAuthRoutes } from './routes';
export { requireSession } from './sessions';
export { findOrCreateUser, issueSignInToken } from './signIn';
