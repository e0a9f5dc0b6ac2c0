import { useEffect, type ReactNode } from 'react';

import { useSessionManager } from '../auth';
import { LoadError } from '../components';
import { CrashReporter } from '../diagnostics/ui';
import { UpdateRequiredScreen } from '../screens/UpdateRequiredScreen';
import { SessionProvider, useObservable } from '../state';
import { SyncProvider } from '../sync';
import { LockGate } from './LockGate';
import { OnboardingGate } from './OnboardingGate';
import { RootNavigator } from './RootNavigator';
import { SignInNavigator } from './SignInNavigator';

export function AppNavigator(): ReactNode {
  const { state, restoreSession, suspendSession } = useSessionManager();
  const authState = useObservable(state);

  useEffect(() => {
    void restoreSession();
    // Android can mount the app again in the same process, which must not open a second connection.
    return () => void suspendSession();
  }, [restoreSession, suspendSession]);

  switch (authState.status) {
    case 'loading':
      return null;
    case 'failed':
      return <LoadError onRetry={() => void restoreSession()} />;
    case 'outdated':
      return <UpdateRequiredScreen />;
    case 'signedOut':
      return <SignInNavigator />;
    case 'signedIn':
      return (
        <SessionProvider session={authState.session}>
          <SyncProvider>
            <CrashReporter>
              <LockGate>
                <OnboardingGate>
                  <RootNavigator />
                </OnboardingGate>
              </LockGate>
            </CrashReporter>
          </SyncProvider>
        </SessionProvider>
      );
  }
}
