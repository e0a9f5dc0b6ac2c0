import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '../components';
import { useCategories } from '../finance';
import { CategoryEditor } from '../finance/ui';
import type { RootScreenProps } from '../routes';

export function CategoryEditorScreen({ route }: RootScreenProps<'CategoryEditor'>): ReactElement {
  const { t } = useTranslation();
  const query = useCategories();
  const title = t(`finance.categories.${route.params.categoryId ? 'editTitle' : 'newTitle'}`);
  return (
    <QueryScreen title={title} query={query}>
      {categories => <CategoryEditor {...route.params} title={title} categories={categories} />}
    </QueryScreen>
  );
}
