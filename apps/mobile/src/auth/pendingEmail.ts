import type { KeyValueStore } from '../native';

// The address for which the app awaits a sign-in link. It is stored because the system may end the
// app while the user is in their mail client.
const PENDING_EMAIL_KEY = 'pendingEmail';

export function loadPendingEmail(preferences: KeyValueStore): Promise<string | null> {
  return preferences.getItem(PENDING_EMAIL_KEY);
}

export function savePendingEmail(preferences: KeyValueStore, email: string): Promise<void> {
  return preferences.setItem(PENDING_EMAIL_KEY, email);
}

export function removePendingEmail(preferences: KeyValueStore): Promise<void> {
  return preferences.removeItem(PENDING_EMAIL_KEY);
}
