import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordScreen } from '../components';
import { MemoryEditor } from '../relationship/ui';
import type { RootScreenProps } from '../routes';

export function MemoryEditorScreen({ route }: RootScreenProps<'MemoryEditor'>): ReactElement {
  const { t } = useTranslation();
  const memoryId = route.params?.memoryId;
  const title = t(`relationship.memoryEditor.${memoryId ? 'editTitle' : 'newTitle'}`);
  return (
    <RecordScreen title={title} entity="memory" id={memoryId}>
      {memory => <MemoryEditor title={title} storedMemory={memory} />}
    </RecordScreen>
  );
}
