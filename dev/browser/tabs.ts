const DEVICE_LOCK = 'device';
const LAUNCH_TOKEN_KEY = 'launchToken';

const signInChannel = new BroadcastChannel('sign-in');

export async function isDeviceLocked(): Promise<boolean> {
  const { held = [] } = await navigator.locks.query();
  return held.some(({ name }) => name === DEVICE_LOCK);
}

/**
 * Resolves once this page holds the lock, which it keeps until it unloads. Each page has its own
 * copy of the database in memory, so a second one would overwrite the first one's commits.
 */
export function acquireDeviceLock(): Promise<void> {
  return new Promise(resolve => {
    void navigator.locks.request(DEVICE_LOCK, () => new Promise(() => resolve()));
  });
}

/** Passes `token` to the tab that runs the app. With no such tab, it launches the app in this one. */
export async function forwardSignInToken(token: string): Promise<void> {
  if (await isDeviceLocked()) {
    signInChannel.postMessage(token);
  } else {
    sessionStorage.setItem(LAUNCH_TOKEN_KEY, token);
    location.replace('/');
  }
}

export function receiveSignInTokens(listener: (token: string) => void): void {
  signInChannel.addEventListener('message', ({ data }: MessageEvent<string>) => listener(data));
  const launchToken = sessionStorage.getItem(LAUNCH_TOKEN_KEY);
  sessionStorage.removeItem(LAUNCH_TOKEN_KEY);
  if (launchToken) listener(launchToken);
}
