import { useCallback, useState, useSyncExternalStore } from 'react';

import type { Device } from '../device';

const CLOCK_REFRESH_INTERVAL_MS = 1000;

/** Returns the device's current time, formatted by `formatTime`. */
export function useDeviceTime(device: Device, formatTime: (now: Date) => string): string {
  const subscribe = useCallback(
    (onChange: () => void) => {
      const timer = setInterval(onChange, CLOCK_REFRESH_INTERVAL_MS);
      const unsubscribe = device.settings.subscribe(onChange);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    [device]
  );
  return useSyncExternalStore(subscribe, () => formatTime(device.services.clock.now()));
}

/** Runs a task that resolves with a message, and returns that message or the task's error. */
export function useTaskStatus(): [status: string, runTask: (task: () => Promise<string>) => void] {
  const [status, setStatus] = useState('');
  return [
    status,
    task => {
      setStatus('Working…');
      task().then(setStatus, (error: unknown) =>
        setStatus(error instanceof Error ? error.message : String(error))
      );
    },
  ];
}
