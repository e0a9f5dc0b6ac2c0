import { Screen } from '@homnay/design';
import type { ReactElement } from 'react';

export function SettingsScreen(): ReactElement {
  return <Screen title="Settings" />;
}
