import { useCallback, useEffect, type PropsWithChildren, type ReactElement } from 'react';

import { useSession } from '../../state';
import { reportCrash } from '../crashReport';
import { CrashBoundary } from './CrashBoundary';

/** Reports a session's errors. Its own boundary keeps the session and its sync alive in a crash. */
export function CrashReporter({ children }: PropsWithChildren): ReactElement {
  const session = useSession();
  const reportError = useCallback((error: unknown) => reportCrash(session, error), [session]);

  useEffect(() => session.handleUncaughtErrors(reportError), [session, reportError]);
  useEffect(
    () => session.taskErrors.subscribe(error => void reportError(error)),
    [session, reportError]
  );

  return <CrashBoundary onError={error => void reportError(error)}>{children}</CrashBoundary>;
}
