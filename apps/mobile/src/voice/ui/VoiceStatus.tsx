import { Banner, Card, Column, IconButton, IconTile, Row, spacing, Text } from '@homnay/design';
import { AudioLines, X } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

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
    <Card style={styles.card}>
      <Row gap="md">
        <IconTile icon={AudioLines} />
        <Column flex={1}>
          <Text variant="label" tone="accent">
            {t(`chat.voice.${mode}`)}
          </Text>
          {transcript !== '' && <Text variant="bodyLarge">{transcript}</Text>}
        </Column>
        <IconButton icon={X} iconSize="md" label={t('common.cancel')} onPress={cancel} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingLeft: spacing.md, paddingRight: spacing.xs, paddingVertical: spacing.sm },
});
