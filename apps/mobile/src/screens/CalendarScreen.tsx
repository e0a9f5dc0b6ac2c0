import { Screen } from '@homnay/design';
import type { ReactElement } from 'react';

export function CalendarScreen(): ReactElement {
  return <Screen title="Calendar" />;
}
