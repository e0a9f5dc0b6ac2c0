import { Banner, Column } from '@homnay/design';
import { Trash2 } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MessageBubble, QueryContent } from '../../../components';
import { PhotoThumbnail } from '../../../media/ui';
import type { DraftView } from '../../readDraft';
import { restoreScan, type Scan } from '../../scans';
import { DraftCard } from '../card';
import { TapGuard } from '../TapGuard';
import { useScan } from '../useScan';
import { useScanCommands } from '../useScanCommands';
import { FailureCard } from './FailureCard';
import { QueueCard } from './QueueCard';
import { SavedCard } from './SavedCard';
import { TextCard } from './TextCard';

/** One photo in the chat, with the card for its scan's status. */
export function ScanEntry({ scanId }: { scanId: string }): ReactElement {
  return (
    <QueryContent query={useScan(scanId)}>
      {({ scan, draft }) => {
        if (!scan) return null;
        if (scan.status === 'discarded') return <DiscardNotice scan={scan} />;
        return (
          <Column gap="md">
            <SentPhoto scan={scan} />
            <TapGuard key={scan.status}>
              <ResultCard scan={scan} draft={draft} />
            </TapGuard>
          </Column>
        );
      }}
    </QueryContent>
  );
}

function SentPhoto({ scan: { caption, mediaUrl, reading } }: { scan: Scan }): ReactElement {
  return (
    <Column gap="xs" align="flex-end">
      <Column style={{ transform: [{ rotate: `${reading?.image.rotation ?? 0}deg` }] }}>
        <PhotoThumbnail mediaUrl={mediaUrl} />
      </Column>
      {caption !== '' && <MessageBubble sender="user" text={caption} />}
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
