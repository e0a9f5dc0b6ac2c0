import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RecordScreen } from '../components';
import { CategoryEditor } from '../finance/ui';
import type { RootScreenProps } from '../routes';

export function CategoryEditorScreen({ route }: RootScreenProps<'CategoryEditor'>): ReactElement {
  const { t } = useTranslation();
  const { kind, categoryId } = route.params;
  const title = t(`finance.categories.${categoryId ? 'editTitle' : 'newTitle'}`);
  return (
    <RecordScreen title={title} entity="category" id={categoryId}>
      {stored => <CategoryEditor {...{ title, kind, stored }} />}
    </RecordScreen>
  );
}
