import { createApiClient } from '../../../apps/mobile/src/api';
import { loadCredentials } from '../../../apps/mobile/src/auth/credentials';
import { createDevClient } from '../../server/client';
import type { Device } from '../device';
import { API_PATH } from '../paths';

export const TEST_LOGIN_EMAIL = 'demo@homnay.test';
const TEST_LOGIN_CREDITS = 1000;

const apiBaseUrl = location.origin + API_PATH;

export const devClient = createDevClient(apiBaseUrl);

/** Resolves with false, and changes nothing, if a user is already signed in. */
export async function signInTestUser(device: Device, email = TEST_LOGIN_EMAIL): Promise<boolean> {
  if (await loadCredentials(device.services.keychain)) return false;
  const { token } = await devClient.createTestLogin({
    email,
    profile: {},
    consents: { ai: true },
    credits: TEST_LOGIN_CREDITS,
  });
  await device.signIn(email, token);
  return true;
}

async function fetchSignedInEmail({ services }: Device): Promise<string> {
  const credentials = await loadCredentials(services.keychain);
  if (!credentials) throw new Error('Sign in first.');
  const api = createApiClient({
    ...credentials,
    apiBaseUrl,
    fetch: (url, init) => fetch(url, init),
  });
  return (await api.pullChanges(0)).account.email;
}

/** Runs `update` for the signed-in user, then foregrounds the app, which makes it pull the result. */
export async function updateSignedInUser(
  device: Device,
  update: (email: string) => Promise<unknown>
): Promise<void> {
  await update(await fetchSignedInEmail(device));
  device.lifecycle.setValue('background');
  device.lifecycle.setValue('active');
}
