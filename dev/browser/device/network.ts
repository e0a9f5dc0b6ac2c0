import { createObservable, type Observable, type Services } from '../../../apps/mobile/src/native';
import type { DeviceSettings } from './settings';

/** The device is online while both the switch and the browser are. */
export function createNetwork(
  settings: Observable<DeviceSettings>
): Pick<Services, 'isOnline' | 'fetch'> {
  const checkConnection = (): boolean => settings.getValue().isOnline && navigator.onLine;
  const isOnline = createObservable(checkConnection());
  const refreshConnection = (): void => isOnline.setValue(checkConnection());
  settings.subscribe(refreshConnection);
  window.addEventListener('online', refreshConnection);
  window.addEventListener('offline', refreshConnection);

  function assertOnline(): void {
    if (!isOnline.getValue()) throw new TypeError('Network request failed');
  }

  return {
    isOnline,
    fetch: async (url, init) => {
      assertOnline();
      const response = await fetch(url, init);
      // Going offline during a request loses the response, but not the request's effect.
      assertOnline();
      return response;
    },
  };
}
