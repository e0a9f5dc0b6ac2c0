import { IconButton } from '@homnay/design';
import { Trash2 } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { discardScan, type Scan } from '../../scans';
import { useScanCommands } from '../useScanCommands';

/** Asks nothing, since a discarded scan can be restored. */
export function DiscardButton({ scan }: { scan: Scan }): ReactElement {
  const { t } = useTranslation();
  const { runCommand } = useScanCommands(scan);
  return (
    <IconButton
      variant="secondary"
      icon={Trash2}
      label={t('scan.discard')}
      onPress={() => runCommand(discardScan)}
    />
  );
}
