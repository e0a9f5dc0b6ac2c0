import { Button, Card, Text } from '@homnay/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSaveMutation } from '../../components';
import { setConsent } from '../../profile';
import { useSession } from '../../state';

export function ConsentPrompt(): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const { mutate, isPending } = useSaveMutation(() => setConsent(session, 'ai', true));
  return (
    <Card title={t('chat.consent.title')} gap="md">
      <Text tone="muted">{t('profile.consents.ai.description')}</Text>
      <Button label={t('chat.consent.enable')} loading={isPending} onPress={() => mutate()} />
    </Card>
  );
}
