import { Screen } from '@homnay/design';
import type { ReactElement } from 'react';

export function MemoryEditorScreen(): ReactElement {
  return <Screen title="MemoryEditor" />;
}
