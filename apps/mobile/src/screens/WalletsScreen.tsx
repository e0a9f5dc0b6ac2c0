import { Screen } from '@homnay/design';
import type { ReactElement } from 'react';

export function WalletsScreen(): ReactElement {
  return <Screen title="Wallets" />;
}
