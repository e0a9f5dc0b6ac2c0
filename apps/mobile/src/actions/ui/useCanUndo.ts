import type { ActionResult } from '@homnay/contracts';
import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from '../../state';
import { UNDO_WINDOW_MS } from '../undoAction';

const POLL_INTERVAL_MS = 250;

export function useCanUndo({ executedAt }: ActionResult): boolean {
  const { clock } = useServices();
  const isWindowOpen = useCallback(
    // Another phone with a faster clock can put executedAt in the future.
    () => Math.abs(clock.now().getTime() - executedAt) < UNDO_WINDOW_MS,
    [clock, executedAt]
  );
  // Timers pause in the background, so the clock decides and a timer only polls it.
  const subscribe = useCallback(
    (notify: () => void) => {
      const timer = setInterval(() => {
        if (isWindowOpen()) return;
        clearInterval(timer);
        notify();
      }, POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    },
    [isWindowOpen]
  );
  return useSyncExternalStore(subscribe, isWindowOpen);
}
