import { Banner, Column, radii, spacing, Text, useTheme } from '@homnay/design';
import { Trash2 } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { QueryContent } from '../../../components';
import { PhotoThumbnail } from '../../../media/ui';
import type { DraftView } from '../../readDraft';
import { restoreScan, type Scan } from '../../scans';
import { DraftCard } from '../card';
import { useScan } from '../useScan';
import { useScanCommands } from '../useScanCommands';
import { FailureCard } from './FailureCard';
import { QueueCard } from './QueueCard';
import { SavedCard } from './SavedCard';
import { TextCard } from './TextCard';

/** One photo in the chat, and what has become of it. */
export function ScanEntry({ scanId }: { scanId: string }): ReactElement {
  return (
    <QueryContent query={useScan(scanId)}>
      {({ scan, draft }) => {
        if (!scan) return null;
        if (scan.status === 'discarded') return <DiscardNotice scan={scan} />;
        return (
          <Column gap="md">
            <SentPhoto scan={scan} />
            <ResultCard scan={scan} draft={draft} />
          </Column>
        );
      }}
    </QueryContent>
  );
}

function SentPhoto({ scan }: { scan: Scan }): ReactElement {
  const { colors } = useTheme();
  return (
    <Column gap="xs" align="flex-end">
      <PhotoThumbnail mediaUrl={scan.mediaUrl} />
      {scan.caption !== '' && (
        <Column style={[styles.caption, { backgroundColor: colors.accent }]}>
          <Text variant="bodyLarge" tone="onAccent" selectable>
            {scan.caption}
          </Text>
        </Column>
      )}
    </Column>
  );
}

function ResultCard({ scan, draft }: { scan: Scan; draft: DraftView | null }): ReactElement {
  if (draft) return <DraftCard draft={draft} />;
  if (scan.result) return <SavedCard scan={scan} result={scan.result} />;
  if (scan.reading) return <TextCard scan={scan} reading={scan.reading} />;
  if (scan.failure) return <FailureCard scan={scan} failure={scan.failure} />;
  return <QueueCard scan={scan} />;
}

function DiscardNotice({ scan }: { scan: Scan }): ReactElement {
  const { t } = useTranslation();
  const { runCommand } = useScanCommands(scan);
  return (
    <Banner
      tone="muted"
      icon={Trash2}
      message={t('scan.discarded')}
      action={{ label: t('scan.restore'), onPress: () => runCommand(restoreScan) }}
    />
  );
}

const styles = StyleSheet.create({
  caption: {
    borderRadius: radii.card,
    maxWidth: '85%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
});
