import { Button, Column, Row, Spinner, StatusLine } from '@homnay/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { hasErrorCode } from '../../api';
import { MessageBubble, useSaveMutation } from '../../components';
import { useSession } from '../../state';
import { removeOutgoingMessage, type OutgoingMessage } from '../outgoingMessages';
import type { MessageSender } from './useMessageSender';

interface OutgoingEntryProps {
  message: OutgoingMessage;
  sender: MessageSender;
}

function getFailureKey(error: Error | undefined): 'credits' | 'timeout' | 'unreachable' | 'unsent' {
  if (hasErrorCode(error, 'insufficient_credits')) return 'credits';
  if (hasErrorCode(error, 'timeout')) return 'timeout';
  return error ? 'unreachable' : 'unsent';
}

export function OutgoingEntry({ message, sender }: OutgoingEntryProps): ReactElement {
  const { t } = useTranslation();
  const { store } = useSession();
  const removal = useSaveMutation(() =>
    store.runTransaction(({ db }) => removeOutgoingMessage(db, message.id))
  );
  const error = sender.attempt?.messageId === message.id ? sender.attempt.error : undefined;
  const isSending = error === null;

  return (
    <Column gap="xs">
      <MessageBubble sender="user" text={message.text} />
      {isSending ? (
        <Row>
          <Spinner label={t('chat.thinking')} />
        </Row>
      ) : (
        <Column align="flex-end">
          <StatusLine tone="danger" message={t(`chat.failures.${getFailureKey(error)}`)} />
          <Row>
            <Button variant="ghost" label={t('common.delete')} onPress={() => removal.mutate()} />
            <Button
              variant="ghost"
              label={t('common.tryAgain')}
              disabled={!sender.canSend}
              onPress={() => sender.retryMessage(message)}
            />
          </Row>
        </Column>
      )}
    </Column>
  );
}
