import { Screen } from '@homnay/design';
import type { ReactElement } from 'react';

export function WaterSettingsScreen(): ReactElement {
  return <Screen title="WaterSettings" />;
}
