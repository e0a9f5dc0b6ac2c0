import { createRequiredContext } from '../state';
import type { SessionManager } from './sessionManager';

export const [SessionManagerContext, useSessionManager] =
  createRequiredContext<SessionManager>('SessionManagerContext');
