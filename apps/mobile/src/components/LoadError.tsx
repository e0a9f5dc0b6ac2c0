import { EmptyState } from '@homnay/design';
import { CircleAlert } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

interface LoadErrorProps {
  onRetry: () => void;
}

export function LoadError({ onRetry }: LoadErrorProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={CircleAlert}
      tone="danger"
      title={t('common.errors.loadTitle')}
      message={t('common.errors.loadMessage')}
      action={{ label: t('common.tryAgain'), onPress: onRetry }}
    />
  );
}
