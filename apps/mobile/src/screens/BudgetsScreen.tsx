import { Screen } from '@homnay/design';
import type { ReactElement } from 'react';

export function BudgetsScreen(): ReactElement {
  return <Screen title="Budgets" />;
}
