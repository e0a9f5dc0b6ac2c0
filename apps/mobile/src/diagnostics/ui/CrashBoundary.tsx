import { EmptyState, Screen } from '@homnay/design';
import { TriangleAlert } from 'lucide-react-native';
import type { PropsWithChildren, ReactElement } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

interface CrashBoundaryProps extends PropsWithChildren {
  onError?: (error: unknown) => void;
}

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

export function CrashBoundary(props: CrashBoundaryProps): ReactElement {
  return <ErrorBoundary {...props} FallbackComponent={CrashNotice} />;
}
