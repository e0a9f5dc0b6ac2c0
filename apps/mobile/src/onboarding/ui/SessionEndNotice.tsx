import { Banner } from '@homnay/design';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useSessionManager } from '../../auth';
import { useObservable } from '../../state';

/** Says why the user is signed out, unless they signed out themselves. */
export function SessionEndNotice(): ReactNode {
  const { t } = useTranslation();
  const state = useObservable(useSessionManager().state);
  const reason = state.status === 'signedOut' ? state.reason : null;
  if (reason === null || reason === 'signedOut') return null;
  return <Banner message={t(`onboarding.signIn.${reason}`)} />;
}
