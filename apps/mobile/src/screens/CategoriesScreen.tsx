import { Screen } from '@homnay/design';
import type { ReactElement } from 'react';

export function CategoriesScreen(): ReactElement {
  return <Screen title="Categories" />;
}
