import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import {
  loadPendingEmail,
  parseSignInToken,
  requestSignInLink,
  useSessionManager,
  verifySignInToken,
} from '../auth';
import { useLanguage } from '../i18n';
import { createRequiredContext, useServices } from '../state';

export function usePendingEmail(): UseQueryResult<string | null> {
  const { preferences } = useServices();
  return useQuery({
    queryKey: ['pendingEmail'],
    queryFn: () => loadPendingEmail(preferences),
    gcTime: 0,
  });
}

export function useLinkRequest(
  onSent: (email: string) => void
): UseMutationResult<void, Error, string> {
  const services = useServices();
  const language = useLanguage();
  const { reset: resetVerification } = useLinkVerification();
  return useMutation({
    mutationFn: (email: string) => requestSignInLink(services, { email, language }),
    onMutate: resetVerification,
    onSuccess: (_result, email) => onSent(email),
  });
}

type LinkVerification = UseMutationResult<void, Error, string>;

export const [LinkVerificationContext, useLinkVerification] =
  createRequiredContext<LinkVerification>('LinkVerificationContext');

/** Verifies each sign-in link that opens the app, and starts the session. */
export function useSignInLinkListener(): LinkVerification {
  const services = useServices();
  const { startSession } = useSessionManager();
  const verification = useMutation({
    mutationFn: async (token: string) => startSession(await verifySignInToken(services, token)),
  });
  const { mutate: verifyToken } = verification;

  useEffect(
    () =>
      services.deepLinks.subscribe(url => {
        const token = parseSignInToken(url);
        if (token !== null) verifyToken(token);
      }),
    [services, verifyToken]
  );
  return verification;
}

/** Consumes the links that arrive during a session, which would otherwise be verified after it. */
export function useDiscardSignInLinks(): void {
  const { deepLinks } = useServices();
  useEffect(() => deepLinks.subscribe(() => undefined), [deepLinks]);
}
