import { fontFamilies, sizes, spacing, typeScale, useTheme } from '@homnay/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';

const MAX_HEIGHT = 132;
/** A phone's return key starts a line, as in other messengers. A browser's Enter sends. */
const SUBMIT_BEHAVIOR = Platform.OS === 'web' ? 'submit' : 'newline';

type MessageInputFieldProps = Pick<
  TextInputProps,
  'editable' | 'onChangeText' | 'onSubmitEditing' | 'value'
>;

export function MessageInputField(props: MessageInputFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <TextInput
      {...props}
      aria-label={t('chat.placeholder')}
      aria-disabled={!props.editable}
      placeholder={t('chat.placeholder')}
      placeholderTextColor={colors.muted}
      cursorColor={colors.accent}
      multiline
      submitBehavior={SUBMIT_BEHAVIOR}
      maxFontSizeMultiplier={typeScale.bodyLarge.maxScale}
      style={[
        styles.input,
        { backgroundColor: colors.surface, borderColor: colors.border, color: colors.text },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    borderRadius: sizes.touchTarget / 2,
    borderWidth: 1,
    flex: 1,
    fontFamily: fontFamilies.regular,
    fontSize: typeScale.bodyLarge.fontSize,
    maxHeight: MAX_HEIGHT,
    minHeight: sizes.touchTarget,
    minWidth: 0,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    // A native field grows with its text by itself.
    ...Platform.select({ web: { fieldSizing: 'content' } }),
  },
});
