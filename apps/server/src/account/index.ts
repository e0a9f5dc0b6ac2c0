export { assertConsent, updateConsents } from './consents';
export { createAccountRoutes } from './routes';
