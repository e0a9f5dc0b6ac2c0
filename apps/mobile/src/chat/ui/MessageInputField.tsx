import { fontFamilies, radii, sizes, spacing, typeScale, useTheme } from '@homnay/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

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
      enterKeyHint="send"
      submitBehavior="submit"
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
    borderRadius: radii.full,
    borderWidth: 1,
    flex: 1,
    fontFamily: fontFamilies.regular,
    fontSize: typeScale.bodyLarge.fontSize,
    minHeight: sizes.touchTarget,
    minWidth: 0,
    paddingHorizontal: spacing.lg,
  },
});
