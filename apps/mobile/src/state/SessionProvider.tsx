import { QueryClientProvider } from '@tanstack/react-query';
import { useLayoutEffect, useState, type ReactNode } from 'react';

import { SessionContext } from './contexts';
import { createQueryClient } from './queryClient';
import type { Session } from './session';
import { invalidateStoreQueries } from './storeQuery';

interface SessionProviderProps {
  session: Session;
  children: ReactNode;
}

/** Each session has its own query cache, so that no result reaches the next user. */
export function SessionProvider({ session, children }: SessionProviderProps): ReactNode {
  const [queryClient] = useState(createQueryClient);

  // A layout effect subscribes before the effects of `children` can commit.
  useLayoutEffect(
    () =>
      session.store.commits.subscribe(commit => void invalidateStoreQueries(queryClient, commit)),
    [session, queryClient]
  );

  return (
    <SessionContext value={session}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </SessionContext>
  );
}
