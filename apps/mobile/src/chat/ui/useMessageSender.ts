import { CREDIT_COSTS } from '@homnay/contracts';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { hasErrorCode } from '../../api';
import { useSaveMutation } from '../../components';
import { useFormatters, useLanguage } from '../../i18n';
import { useAccount } from '../../profile';
import { useRootNavigation } from '../../routes';
import { useIsOnline, useSession } from '../../state';
import { useSyncEngine } from '../../sync';
import { addOutgoingMessage, type MessageInput, type OutgoingMessage } from '../outgoingMessages';
import { sendMessage } from '../sendMessage';

export interface MessageSender {
  /** False while offline, without consent, or while another message awaits its reply. */
  canSend: boolean;
  /** The latest attempt. `error` is null while it is in progress. */
  attempt: { messageId: string; error: Error | null } | undefined;
  /** Calls `onStored` once the message is stored. With no credits it opens the Paywall instead. */
  submitMessage: (input: MessageInput, onStored: () => void) => void;
  retryMessage: (message: OutgoingMessage) => void;
}

export function useMessageSender(): MessageSender {
  const { t } = useTranslation();
  const session = { ...useSession(), t, language: useLanguage(), formatters: useFormatters() };
  const { consents, credits } = useAccount();
  const isOnline = useIsOnline();
  const navigation = useRootNavigation();
  const { recordTask } = useSyncEngine();

  const delivery = useMutation({
    mutationFn: (message: OutgoingMessage) => sendMessage(session, message),
    onSuccess: replyText => {
      if (replyText) AccessibilityInfo.announceForAccessibility(replyText);
    },
    onError: error => {
      // Both refusals show that the cached account is outdated.
      if (hasErrorCode(error, 'insufficient_credits', 'consent_required')) recordTask.requestRun();
      if (hasErrorCode(error, 'insufficient_credits')) navigation.navigate('Paywall');
    },
  });
  const submission = useSaveMutation(async (input: MessageInput) =>
    delivery.mutate(await addOutgoingMessage(session, input))
  );

  return {
    canSend: isOnline && consents.ai && !submission.isPending && !delivery.isPending,
    attempt: delivery.variables && { messageId: delivery.variables.id, error: delivery.error },
    submitMessage: (input, onStored) => {
      if (credits < CREDIT_COSTS.chat) navigation.navigate('Paywall');
      else submission.mutate(input, { onSuccess: onStored });
    },
    // Not checked against the balance: a reply that was charged and then lost is repeated free.
    retryMessage: delivery.mutate,
  };
}
