import { Screen } from '@homnay/design';
import type { ReactElement } from 'react';

export function TransactionEditorScreen(): ReactElement {
  return <Screen title="TransactionEditor" />;
}
