import { ListGroup, ListRow } from '@homnay/design';
import { FileBraces, FileSpreadsheet } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSaveMutation } from '../../components';
import { useSession } from '../../state';
import { buildCsvExport } from '../exportCsv';
import { buildJsonExport } from '../exportJson';
import { SyncStatus } from './SyncStatus';

const EXPORTS = [
  { format: 'csv', icon: FileSpreadsheet, buildFile: buildCsvExport },
  { format: 'json', icon: FileBraces, buildFile: buildJsonExport },
] as const;

export function DataSettings(): ReactElement {
  const { t } = useTranslation();
  const session = useSession();
  const { mutate: shareExport, isPending } = useSaveMutation(
    async (buildFile: typeof buildCsvExport) => session.shareFile(await buildFile(session, t))
  );
  return (
    <ListGroup title={t('settings.groups.data')}>
      <SyncStatus />
      {EXPORTS.map(({ format, icon, buildFile }) => (
        <ListRow
          key={format}
          icon={icon}
          title={t(`settings.export.${format}`)}
          subtitle={t(`settings.export.${format}Hint`)}
          disabled={isPending}
          onPress={() => shareExport(buildFile)}
        />
      ))}
    </ListGroup>
  );
}
