import NetInfo from '@react-native-community/netinfo';
import { AppState, Linking, type AppStateStatus } from 'react-native';
import { getCountry, getCurrencies, getLocales, getTimeZone } from 'react-native-localize';

import type { DeviceLocale } from '../locale';
import {
  createBufferedEmitter,
  createObservable,
  type EventSource,
  type Observable,
  type Unsubscribe,
} from '../observable';
import type { LifecycleState } from '../services';

const ERROR_HANDLER_TIMEOUT_MS = 2000;

export function observeConnection(): Observable<boolean> {
  // The reachability check would poll a Google address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const isOnline = createObservable(true);
  NetInfo.addEventListener(({ isConnected }) => isOnline.setValue(isConnected !== false));
  return isOnline;
}

function toLifecycleState(status: AppStateStatus): LifecycleState {
  return status === 'background' || status === 'inactive' ? status : 'active';
}

export function observeLifecycle(): Observable<LifecycleState> {
  const lifecycle = createObservable(toLifecycleState(AppState.currentState));
  AppState.addEventListener('change', status => lifecycle.setValue(toLifecycleState(status)));
  return lifecycle;
}

export function observeDeepLinks(): EventSource<string> {
  const deepLinks = createBufferedEmitter<string>();
  let latestUrl: string | undefined;

  function emitUrl(url: string): void {
    latestUrl = url;
    deepLinks.emit(url);
  }

  // Android can start an activity in a process that is already running, for example after a
  // notification was delivered, so the launch URL is read for each subscriber and not at startup.
  async function emitLaunchUrl(): Promise<void> {
    const url = await Linking.getInitialURL();
    if (url && url !== latestUrl) emitUrl(url);
  }

  Linking.addEventListener('url', ({ url }) => emitUrl(url));
  return {
    subscribe: listener => {
      void emitLaunchUrl();
      return deepLinks.subscribe(listener);
    },
  };
}

export function handleUncaughtErrors(handler: (error: unknown) => Promise<void>): Unsubscribe {
  const defaultHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
    const timeout = new Promise<void>(resolve => setTimeout(resolve, ERROR_HANDLER_TIMEOUT_MS));
    void Promise.race([handler(error), timeout]).finally(() => defaultHandler(error, isFatal));
  });
  return () => ErrorUtils.setGlobalHandler(defaultHandler);
}

export function getDeviceLocale(): DeviceLocale {
  const country = getCountry();
  return {
    languageCodes: getLocales().map(({ languageCode }) => languageCode),
    // The library reports Latin America as UN, and other multi-country regions by number.
    region: /^(?!UN)[A-Z]{2}$/.test(country) ? country : null,
    currency: getCurrencies()[0] ?? null,
    timeZone: getTimeZone(),
  };
}
