import type { CalendarDate, LocalDateTime } from '@homnay/contracts';
import { toCalendarDate, toLocalDateTime } from '@homnay/core';
import { useCallback, useSyncExternalStore } from 'react';

import type { Observable } from '../native';
import { useServices } from './contexts';

const MINUTE_MS = 60_000;

export function useObservable<Value>({ subscribe, getValue }: Observable<Value>): Value {
  return useSyncExternalStore(subscribe, getValue);
}

export function useIsOnline(): boolean {
  return useObservable(useServices().isOnline);
}

/** Reads the clock at the start of each minute and on each change of the app's lifecycle state. */
function useClock(formatInstant: (instant: Date) => string): string {
  const { clock, lifecycle } = useServices();
  const subscribe = useCallback(
    (notify: () => void) => {
      let timer: ReturnType<typeof setTimeout> | undefined;
      function handleTick(): void {
        clearTimeout(timer);
        timer = setTimeout(handleTick, MINUTE_MS - (clock.now().getTime() % MINUTE_MS));
        notify();
      }
      handleTick();
      const unsubscribe = lifecycle.subscribe(handleTick);
      return () => {
        clearTimeout(timer);
        unsubscribe();
      };
    },
    [clock, lifecycle]
  );
  return useSyncExternalStore(subscribe, () => formatInstant(clock.now()));
}

export function useToday(): CalendarDate {
  return useClock(toCalendarDate);
}

export function useCurrentMinute(): LocalDateTime {
  return useClock(toLocalDateTime);
}
