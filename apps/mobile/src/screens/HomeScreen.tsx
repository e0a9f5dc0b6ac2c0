import { Screen } from '@homnay/design';
import type { ReactElement } from 'react';

export function HomeScreen(): ReactElement {
  return <Screen title="Home" />;
}
