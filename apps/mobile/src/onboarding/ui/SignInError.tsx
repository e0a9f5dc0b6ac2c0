import { Banner } from '@homnay/design';
import type { UseMutationResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../api';

interface SignInErrorProps {
  /** The request for a link, or its verification. */
  mutation: UseMutationResult<void, Error, string>;
}

export function SignInError({ mutation }: SignInErrorProps): ReactNode {
  const { t } = useTranslation();
  if (!mutation.isError) return null;

  const { error, mutate, variables } = mutation;
  if (hasErrorCode(error, 'link_expired', 'invalid_request')) {
    return <Banner tone="danger" message={t('onboarding.checkMail.linkExpired')} />;
  }
  if (hasErrorCode(error, 'rate_limited')) {
    return <Banner tone="danger" message={t('onboarding.signIn.rateLimited')} />;
  }
  return (
    <Banner
      tone="danger"
      message={t('common.errors.unreachable')}
      action={{ label: t('common.tryAgain'), onPress: () => mutate(variables) }}
    />
  );
}
