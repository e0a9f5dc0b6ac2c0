import { Banner, Card, IconButton, Row, Column, StatusLine, Text } from '@homnay/design';
import { AudioLines, X } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PermissionBanner } from '../../components';
import type { VoiceInput } from './useVoiceInput';

interface VoiceStatusProps {
  voice: VoiceInput;
}

/** Shows the live transcript, or why the last recording gave no message. */
export function VoiceStatus({
  voice: { mode, transcript, failure, cancel },
}: VoiceStatusProps): ReactNode {
  const { t } = useTranslation();
  if (failure === 'denied') return <PermissionBanner permission="microphone" />;
  if (failure) return <Banner tone="warning" message={t(`chat.voice.${failure}`)} />;
  if (!mode) return null;
  return (
    <Card>
      <Row gap="sm">
        <Column flex={1} gap="xs">
          <StatusLine tone="accent" icon={AudioLines} message={t(`chat.voice.${mode}`)} />
          {transcript !== '' && <Text variant="bodyLarge">{transcript}</Text>}
        </Column>
        <IconButton icon={X} label={t('common.cancel')} onPress={cancel} />
      </Row>
    </Card>
  );
}
