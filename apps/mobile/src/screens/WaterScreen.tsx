import { Screen } from '@homnay/design';
import type { ReactElement } from 'react';

export function WaterScreen(): ReactElement {
  return <Screen title="Water" />;
}
