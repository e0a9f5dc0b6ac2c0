import type { TransactionType } from '@homnay/contracts';
import { IconButton } from '@homnay/design';
import { Plus } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent, StackScreen } from '../components';
import { useCategories } from '../finance';
import { CategoryList, TypeField } from '../finance/ui';
import type { RootScreenProps } from '../routes';

export function CategoriesScreen({ navigation }: RootScreenProps<'Categories'>): ReactElement {
  const { t } = useTranslation();
  const query = useCategories();
  const [kind, setKind] = useState<TransactionType>('expense');
  return (
    <StackScreen
      title={t('finance.categories.title')}
      actions={
        <IconButton
          icon={Plus}
          variant="primary"
          label={t('finance.categories.newTitle')}
          onPress={() => navigation.navigate('CategoryEditor', { kind })}
        />
      }
    >
      <TypeField value={kind} onChange={setKind} />
      <QueryContent query={query}>
        {categories => (
          <CategoryList categories={categories.filter(category => category.kind === kind)} />
        )}
      </QueryContent>
    </StackScreen>
  );
}
