import { Column, StatusLine } from '@homnay/design';
import { Paperclip } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionCard } from '../../../actions/ui';
import type { ScanResult } from '../../../database';
import { undoSave } from '../../saveDraft';
import type { Scan } from '../../scans';
import { useScanCommands } from '../useScanCommands';

interface SavedCardProps {
  scan: Scan;
  result: ScanResult;
}

export function SavedCard({ scan, result }: SavedCardProps): ReactElement {
  const { t } = useTranslation();
  const { runCommand } = useScanCommands(scan);
  return (
    <Column gap="xs">
      {result.replacedFields && (
        <StatusLine icon={Paperclip} message={t('scan.duplicates.attached')} />
      )}
      <ActionCard result={result} onUndo={() => runCommand(undoSave)} />
    </Column>
  );
}
