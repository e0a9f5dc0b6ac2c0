import { Icon, radii, Touchable, useTheme } from '@homnay/design';
import { ArrowUp, Mic } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { VoiceInput } from './useVoiceInput';

const HOLD_DELAY_MS = 250;

interface MicrophoneButtonProps {
  voice: VoiceInput;
  disabled: boolean;
}

/** A tap starts hands-free input. Holding the button records until its release. */
export function MicrophoneButton({ voice, disabled }: MicrophoneButtonProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { mode, start, finish } = voice;
  return (
    <Touchable
      aria-label={t(mode ? 'chat.voice.stop' : 'chat.voice.start')}
      accessibilityHint={mode ? undefined : t('chat.voice.hint')}
      disabled={disabled}
      delayLongPress={HOLD_DELAY_MS}
      onPress={() => (mode ? finish() : start('handsFree'))}
      onLongPress={() => (mode ? finish() : start('holding'))}
      onPressOut={mode === 'holding' ? finish : undefined}
      style={[styles.button, mode && { backgroundColor: colors.accent }]}
    >
      <Icon
        icon={mode === 'handsFree' ? ArrowUp : Mic}
        size="lg"
        tone={mode ? 'onAccent' : 'accent'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', borderRadius: radii.full, justifyContent: 'center' },
});
