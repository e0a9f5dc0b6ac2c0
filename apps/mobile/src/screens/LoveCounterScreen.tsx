import { Screen } from '@homnay/design';
import type { ReactElement } from 'react';

export function LoveCounterScreen(): ReactElement {
  return <Screen title="LoveCounter" />;
}
