import { useEffect, type ReactNode } from 'react';

import { useSessionManager } from '../auth';
import { LoadError } from '../components';
import { SessionProvider, useObservable } from '../state';
import { SyncProvider } from '../sync';
import { LockGate } from './LockGate';
import { OnboardingGate } from './OnboardingGate';
import { RootNavigator } from './RootNavigator';
import { SignInNavigator } from './SignInNavigator';

export function AppNavigator(): ReactNode {
  const { state, restoreSession } = useSessionManager();
  const authState = useObservable(state);

  useEffect(() => void restoreSession(), [restoreSession]);

  switch (authState.status) {
    case 'loading':
      return null;
    case 'failed':
      return <LoadError onRetry={() => void restoreSession()} />;
    case 'signedOut':
      return <SignInNavigator />;
    case 'signedIn':
      return (
        <SessionProvider session={authState.session}>
          <SyncProvider>
            <LockGate>
              <OnboardingGate>
                <RootNavigator />
              </OnboardingGate>
            </LockGate>
          </SyncProvider>
        </SessionProvider>
      );
  }
}
