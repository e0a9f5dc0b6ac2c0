import { Button, ListGroup, Screen, Text } from '@homnay/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { SetupStepProps } from '../onboarding';
import { ConsentSwitch } from '../profile/ui';

export function ConsentSetupScreen({ progressLabel, onComplete }: SetupStepProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      overline={progressLabel}
      title={t('onboarding.consents.title')}
      footer={<Button label={t('onboarding.consents.finish')} onPress={onComplete} />}
    >
      <Text tone="muted">{t('onboarding.consents.explanation')}</Text>
      <ListGroup>
        <ConsentSwitch consent="ai" />
        <ConsentSwitch consent="diagnostics" />
      </ListGroup>
    </Screen>
  );
}
