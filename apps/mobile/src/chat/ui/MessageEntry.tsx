import type { ActionResult, ChatMessage } from '@homnay/contracts';
import { Column } from '@homnay/design';
import type { ReactElement } from 'react';

import { undoAction } from '../../actions';
import { ActionCard } from '../../actions/ui';
import { MessageBubble, useSaveMutation } from '../../components';
import { useSession } from '../../state';

interface MessageEntryProps {
  message: ChatMessage;
}

export function MessageEntry({ message }: MessageEntryProps): ReactElement {
  const { store } = useSession();
  const undo = useSaveMutation((result: ActionResult) => undoAction(store, result));
  return (
    <Column gap="sm">
      {message.text !== '' && <MessageBubble sender={message.role} text={message.text} />}
      {message.actions.map(result => (
        <ActionCard
          key={result.recordIds.join()}
          result={result}
          onUndo={() => undo.mutate(result)}
        />
      ))}
    </Column>
  );
}
