import type { ActionResult } from '@homnay/contracts';
import { Column, StatusLine } from '@homnay/design';
import { Paperclip } from 'lucide-react-native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionCard } from '../../../actions/ui';
import { undoSave } from '../../saveDraft';
import type { Scan } from '../../scans';
import { useScanCommands } from '../useScanCommands';

const DOUBLE_TAP_INTERVAL_MS = 500;

interface SavedCardProps {
  scan: Scan;
  result: ActionResult;
}

export function SavedCard({ scan, result }: SavedCardProps): ReactElement {
  const { t } = useTranslation();
  const { runCommand } = useScanCommands(scan);

  // Undo and Edit appear where Confirm was, and must not receive the second tap of a double tap.
  const [isInteractive, setIsInteractive] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsInteractive(true), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Column gap="xs">
      {scan.status === 'attached' && (
        <StatusLine icon={Paperclip} message={t('scan.duplicates.attached')} />
      )}
      <ActionCard result={result} onUndo={() => runCommand(undoSave)} />
      {!isInteractive && <Column collapsable={false} style={StyleSheet.absoluteFill} />}
    </Column>
  );
}
