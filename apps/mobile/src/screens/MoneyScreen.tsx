import { Screen } from '@homnay/design';
import type { ReactElement } from 'react';

export function MoneyScreen(): ReactElement {
  return <Screen title="Money" />;
}
