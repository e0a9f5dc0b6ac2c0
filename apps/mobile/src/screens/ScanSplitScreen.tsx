import { Screen } from '@homnay/design';
import type { ReactElement } from 'react';

export function ScanSplitScreen(): ReactElement {
  return <Screen title="ScanSplit" />;
}
