import type { Category } from '@homnay/contracts';
import { ListRow } from '@homnay/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRootNavigation } from '../../../routes';
import { buildCategoryOption } from '../fields';
import { ArchivableList } from './ArchivableList';

interface CategoryListProps {
  categories: Category[];
}

export function CategoryList({ categories }: CategoryListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();

  function renderRow(category: Category): ReactElement {
    const { label, description, icon } = buildCategoryOption(t, category);
    return (
      <ListRow
        key={category.id}
        icon={icon}
        title={label}
        subtitle={description}
        chevron
        onPress={() =>
          navigation.navigate('CategoryEditor', { kind: category.kind, categoryId: category.id })
        }
      />
    );
  }

  return (
    <ArchivableList
      items={categories}
      isArchived={category => category.archived}
      renderRow={renderRow}
    />
  );
}
