export { createAppLock } from './appLock';
export { AppLockContext, useAppLock, useUnlockPrompt, type UnlockPrompt } from './lockHooks';
