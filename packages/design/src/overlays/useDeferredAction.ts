import { useRef } from 'react';

interface DeferredAction {
  closeThenRun: (action: () => void) => void;
  /** Pass this as the overlay's `onDismissed`. */
  runPendingAction: () => void;
}

/** iOS drops a picker or modal that is presented while another modal is being dismissed. */
export function useDeferredAction(onClose: () => void): DeferredAction {
  const pendingActionRef = useRef<() => void>(undefined);
  return {
    closeThenRun: action => {
      pendingActionRef.current = action;
      onClose();
    },
    runPendingAction: () => {
      const action = pendingActionRef.current;
      pendingActionRef.current = undefined;
      action?.();
    },
  };
}
