import { CoverProvider, ToastProvider } from '@homnay/design';
import { useEffect, useState, type PropsWithChildren, type ReactElement } from 'react';

import { AppLockContext, createAppLock, useUnlockPrompt } from '../lock';
import { CoverScreen } from '../screens/CoverScreen';
import { LockScreen } from '../screens/LockScreen';
import { useObservable, useServices } from '../state';

/** Mounts `children` after the first unlock. A later lock hides them, so forms keep their input. */
export function LockGate({ children }: PropsWithChildren): ReactElement {
  const services = useServices();
  const [lock] = useState(() => createAppLock(services));
  const status = useObservable(lock.status);
  const unlockPrompt = useUnlockPrompt(lock);
  const [hasOpened, setHasOpened] = useState(false);
  if (!hasOpened && (status === 'disabled' || status === 'unlocked')) setHasOpened(true);

  useEffect(() => lock.start(), [lock]);

  const isLocked = status === 'locked';
  const cover = {
    element: isLocked ? <LockScreen {...unlockPrompt} /> : <CoverScreen />,
    disablesContent: isLocked,
  };
  return (
    <AppLockContext value={lock}>
      <CoverProvider cover={isLocked || status === 'covered' ? cover : null}>
        {/* Toasts can show amounts, so the session's own are drawn below the cover. */}
        <ToastProvider>{hasOpened && children}</ToastProvider>
      </CoverProvider>
    </AppLockContext>
  );
}
