import { Card, Column, FittedText, Icon, Text } from '@homnay/design';
import { Heart } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '../../components';
import { AnniversaryCountdown, useLoveCounter } from '../../relationship/ui';
import { useRootNavigation } from '../../routes';

export function LoveCounterCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const query = useLoveCounter();
  const partnerName = query.data?.partnerName;
  return (
    <Card
      title={partnerName ? t('relationship.couple', { partnerName }) : t('relationship.title')}
      flex={1}
      onPress={query.isLoadingError ? undefined : () => navigation.navigate('LoveCounter')}
    >
      <Icon icon={Heart} size="lg" tone="danger" />
      <QueryContent query={query} skeletonRowCount={1}>
        {counter =>
          counter ? (
            <Column>
              <FittedText variant="title">
                {t('relationship.dayCount', { count: counter.dayCount })}
              </FittedText>
              <AnniversaryCountdown
                dayCount={counter.daysUntilAnniversary}
                variant="caption"
                tone="muted"
              />
            </Column>
          ) : (
            <>
              <Text tone="muted">{t('relationship.empty.title')}</Text>
              <Text variant="label" tone="accent">
                {t('relationship.empty.action')}
              </Text>
            </>
          )
        }
      </QueryContent>
    </Card>
  );
}
