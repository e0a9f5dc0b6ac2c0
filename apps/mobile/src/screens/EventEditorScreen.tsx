import { Screen } from '@homnay/design';
import type { ReactElement } from 'react';

export function EventEditorScreen(): ReactElement {
  return <Screen title="EventEditor" />;
}
