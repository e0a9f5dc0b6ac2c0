import { Screen } from '@homnay/design';
import type { ReactElement } from 'react';

export function ChatScreen(): ReactElement {
  return <Screen title="Chat" />;
}
