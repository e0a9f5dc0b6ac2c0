import { EmptyState, Screen } from '@homnay/design';
import { useMutation } from '@tanstack/react-query';
import { TriangleAlert } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { useSessionManager } from '../../auth';
import { reportCrash } from '../crashReport';

function CrashNotice({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <EmptyState
        icon={TriangleAlert}
        tone="danger"
        title={t('common.errors.crashTitle')}
        message={t('common.errors.crashMessage')}
        action={{ label: t('common.tryAgain'), onPress: () => resetErrorBoundary() }}
      />
    </Screen>
  );
}

export function CrashBoundary({ children }: PropsWithChildren): ReactElement {
  const { state } = useSessionManager();
  const { mutate: sendReport } = useMutation({
    mutationFn: async (error: unknown) => {
      const authState = state.getValue();
      if (authState.status === 'signedIn') await reportCrash(authState.session, error);
    },
  });
  return (
    <ErrorBoundary FallbackComponent={CrashNotice} onError={error => sendReport(error)}>
      {children}
    </ErrorBoundary>
  );
}
