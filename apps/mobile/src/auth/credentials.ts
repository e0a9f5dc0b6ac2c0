import { z } from 'zod';

import type { KeyValueStore } from '../native';

const CREDENTIALS_KEY = 'credentials';

const credentialsSchema = z.object({ userId: z.string(), sessionToken: z.string() });
export type Credentials = z.infer<typeof credentialsSchema>;

export async function loadCredentials(keychain: KeyValueStore): Promise<Credentials | null> {
  const json = await keychain.getItem(CREDENTIALS_KEY);
  return json === null ? null : credentialsSchema.parse(JSON.parse(json));
}

export function saveCredentials(keychain: KeyValueStore, credentials: Credentials): Promise<void> {
  return keychain.setItem(CREDENTIALS_KEY, JSON.stringify(credentials));
}

export function removeCredentials(keychain: KeyValueStore): Promise<void> {
  return keychain.removeItem(CREDENTIALS_KEY);
}
