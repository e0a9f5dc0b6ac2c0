import { radii, spacing, Text, useTheme } from '@homnay/design';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

interface MessageBubbleProps {
  sender: 'user' | 'assistant';
  text: string;
}

export function MessageBubble({ sender, text }: MessageBubbleProps): ReactElement {
  const { colors } = useTheme();
  const isUser = sender === 'user';
  return (
    <View
      style={[
        styles.bubble,
        styles[sender],
        { backgroundColor: isUser ? colors.accent : colors.raised },
      ]}
    >
      <Text variant="bodyLarge" tone={isUser ? 'onAccent' : 'text'} selectable>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    borderRadius: radii.card,
    maxWidth: '88%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  user: { alignSelf: 'flex-end', borderBottomRightRadius: radii.small },
  assistant: { alignSelf: 'flex-start', borderBottomLeftRadius: radii.small },
});
