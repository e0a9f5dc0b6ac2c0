import { useEffect } from 'react';

import { deleteUnusedPhotos } from '../media';
import { useSession } from '../state';

/** Starts the work that runs for as long as a user is signed in, whichever screen is open. */
export function useBackgroundTasks(): void {
  const session = useSession();
  useEffect(() => void deleteUnusedPhotos(session), [session]);
}
