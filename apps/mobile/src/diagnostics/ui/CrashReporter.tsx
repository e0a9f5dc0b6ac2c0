import { useEffect, type PropsWithChildren, type ReactElement } from 'react';

import { useSession } from '../../state';
import { reportCrash } from '../crashReport';
import { CrashBoundary } from './CrashBoundary';

/** Reports a session's errors. Its own boundary keeps the session and its sync alive in a crash. */
export function CrashReporter({ children }: PropsWithChildren): ReactElement {
  const session = useSession();
  useEffect(
    () => session.taskErrors.subscribe(error => void reportCrash(session, error)),
    [session]
  );
  return (
    <CrashBoundary onError={error => void reportCrash(session, error)}>{children}</CrashBoundary>
  );
}
