import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { fontFamilies } from '../fonts';
import { typeScale, type FontWeight, type TextVariant, type Tone } from '../tokens';
import { useTheme } from '../useTheme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  weight?: FontWeight;
  align?: 'left' | 'center' | 'right';
  /** Gives digits equal widths, for amounts and times. */
  tabular?: boolean;
  /** Exposes the text as a heading. The screen's title is level 1. */
  headingLevel?: 1 | 2 | 3;
}

export function Text({
  variant = 'body',
  tone = 'text',
  weight = typeScale[variant].weight,
  align,
  tabular,
  headingLevel,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const { fontSize, lineHeight, maxScale } = typeScale[variant];
  return (
    <NativeText
      role={headingLevel && 'heading'}
      aria-level={headingLevel}
      maxFontSizeMultiplier={maxScale}
      {...textProps}
      style={[
        styles.text,
        { color: colors[tone], fontFamily: fontFamilies[weight], fontSize, lineHeight },
        align && { textAlign: align },
        tabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { flexShrink: 1, maxWidth: '100%' },
  tabular: { fontVariant: ['tabular-nums'] },
});
