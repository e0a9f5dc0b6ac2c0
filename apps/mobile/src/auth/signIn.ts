import { SIGN_IN_DEEP_LINK_PREFIX, type SignInLinkRequest } from '@homnay/contracts';

import { ApiError, createApiClient } from '../api';
import type { Services } from '../native';
import type { Credentials } from './credentials';
import { loadPendingEmail, removePendingEmail, savePendingEmail } from './pendingEmail';

type SignInServices = Pick<Services, 'apiBaseUrl' | 'fetch' | 'preferences'>;

export async function requestSignInLink(
  services: SignInServices,
  request: SignInLinkRequest
): Promise<void> {
  await createApiClient(services).requestSignInLink(request);
  await savePendingEmail(services.preferences, request.email);
}

/** Returns null when `url` is not a sign-in link. */
export function parseSignInToken(url: string): string | null {
  return url.startsWith(SIGN_IN_DEEP_LINK_PREFIX)
    ? url.slice(SIGN_IN_DEEP_LINK_PREFIX.length)
    : null;
}

/**
 * Accepts `token` only for the address that this phone awaits. Otherwise a stranger's link could
 * sign the user in to the stranger's account.
 */
export async function verifySignInToken(
  services: SignInServices,
  token: string
): Promise<Credentials> {
  const email = await loadPendingEmail(services.preferences);
  if (email === null) {
    throw new ApiError('link_expired', 'No pendingEmail is stored for the sign-in token');
  }
  const { account, sessionToken } = await createApiClient(services).verifySignInLink({
    token,
    email,
  });
  await removePendingEmail(services.preferences);
  return { userId: account.id, sessionToken };
}
