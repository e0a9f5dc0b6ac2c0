import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDisclosure, useSaveMutation } from '../../../components';
import { usePhotoPicker } from '../../../media/ui';
import { useRootNavigation } from '../../../routes';
import { useSession } from '../../../state';
import { enqueueScans, type ScanBatch } from '../../batches';
import type { Scan } from '../../scans';
import { CaptureSheet } from './CaptureSheet';

const MAX_BATCH_SIZE = 10;

interface ScanCapture {
  open: () => void;
  /** The source menu and the preview. The caller renders it. */
  sheet: ReactElement;
}

/** Takes or picks photos, previews them, queues them and opens the chat. */
export function useScanCapture(replacedScan?: Scan): ScanCapture {
  const { t } = useTranslation();
  const session = useSession();
  const navigation = useRootNavigation();
  const preview = useDisclosure();
  const [batch, setBatch] = useState<ScanBatch>({ photos: [], caption: '' });
  const maxCount = replacedScan ? 1 : MAX_BATCH_SIZE;

  const picker = usePhotoPicker({
    title: t('scan.capture.title'),
    maxCount,
    onPick: photos => {
      setBatch({ photos, caption: replacedScan?.caption ?? '', replacedScanId: replacedScan?.id });
      preview.open();
    },
  });
  const { mutate: submitBatch } = useSaveMutation(async () => {
    await enqueueScans(session, batch);
    navigation.popTo('Tabs', { screen: 'Chat' });
  });

  const sheet = (
    <>
      {picker.sheet}
      <CaptureSheet
        {...preview.overlayProps}
        batch={batch}
        maxCount={maxCount}
        onChange={setBatch}
        onSubmit={() => submitBatch(undefined, { onError: preview.open })}
      />
    </>
  );
  return { open: picker.open, sheet };
}
