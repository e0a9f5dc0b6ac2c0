import { LIMITS } from '@homnay/contracts';
import { Banner, IconButton, Row, StatusLine } from '@homnay/design';
import { ArrowUp, Camera, WifiOff } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useScanCapture } from '../../scan/ui';
import { useIsOnline } from '../../state';
import { MicrophoneButton, useVoiceInput, VoiceStatus } from '../../voice/ui';
import type { MessageInput } from '../outgoingMessages';
import { MessageInputField } from './MessageInputField';
import type { MessageSender } from './useMessageSender';

interface ComposerProps {
  sender: MessageSender;
  text: string;
  onChangeText: (text: string) => void;
}

function isTooLong(text: string): boolean {
  return text.trim().length > LIMITS.messageLength;
}

export function Composer({ sender, text, onChangeText }: ComposerProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const capture = useScanCapture();
  const voice = useVoiceInput(({ transcript, hasFailed }) => {
    // The field keeps a transcript that is incomplete or cannot be sent.
    onChangeText(transcript);
    if (!hasFailed) submitMessage({ text: transcript, inputMode: 'spoken' });
  });

  function submitMessage(input: MessageInput): void {
    if (!sender.canSend || input.text === '' || isTooLong(input.text)) return;
    sender.submitMessage(input, () => onChangeText(''));
  }

  function handleTyping(typedText: string): void {
    voice.cancel();
    onChangeText(typedText);
  }

  const submitText = (): void => submitMessage({ text: text.trim(), inputMode: 'typed' });

  return (
    <>
      {!isOnline && <Banner tone="warning" icon={WifiOff} message={t('chat.offline')} />}
      <VoiceStatus voice={voice} />
      {isTooLong(text) && (
        <StatusLine tone="danger" message={t('chat.tooLong', { max: LIMITS.messageLength })} />
      )}
      <Row gap="xs" align="flex-end">
        <IconButton
          icon={Camera}
          tone="accent"
          label={t('chat.scan')}
          disabled={!isOnline}
          onPress={capture.open}
        />
        <MessageInputField
          value={text}
          editable={isOnline}
          onChangeText={handleTyping}
          onSubmitEditing={submitText}
        />
        {text.trim() === '' ? (
          <MicrophoneButton voice={voice} disabled={!sender.canSend} />
        ) : (
          <IconButton
            variant="primary"
            icon={ArrowUp}
            label={t('chat.send')}
            disabled={!sender.canSend || isTooLong(text)}
            onPress={submitText}
          />
        )}
      </Row>
      {capture.sheet}
    </>
  );
}
