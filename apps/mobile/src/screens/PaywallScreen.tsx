import { Screen } from '@homnay/design';
import type { ReactElement } from 'react';

export function PaywallScreen(): ReactElement {
  return <Screen title="Paywall" />;
}
