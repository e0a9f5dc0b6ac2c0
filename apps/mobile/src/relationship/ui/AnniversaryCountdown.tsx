import { Text } from '@homnay/design';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

interface AnniversaryCountdownProps extends ComponentProps<typeof Text> {
  dayCount: number;
}

export function AnniversaryCountdown({
  dayCount,
  ...textProps
}: AnniversaryCountdownProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Text {...textProps}>
      {dayCount === 0
        ? t('relationship.anniversaryToday')
        : t('relationship.anniversaryIn', { count: dayCount })}
    </Text>
  );
}
