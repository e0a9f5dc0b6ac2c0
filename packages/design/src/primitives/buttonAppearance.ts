import type { ViewStyle } from 'react-native';

import type { Tone } from '../tokens';
import { useTheme } from '../useTheme';

export type ButtonVariant = 'primary' | 'secondary' | 'ghost' | 'danger';

interface ButtonAppearance {
  tone: Tone;
  style?: ViewStyle;
}

export function useButtonAppearance(variant: ButtonVariant): ButtonAppearance {
  const { colors, tints } = useTheme();
  switch (variant) {
    case 'primary':
      return { tone: 'onAccent', style: { backgroundColor: colors.accent } };
    case 'secondary':
      return {
        tone: 'text',
        style: { backgroundColor: colors.raised, borderColor: colors.border, borderWidth: 1 },
      };
    case 'ghost':
      return { tone: 'accent' };
    case 'danger':
      return { tone: 'danger', style: { backgroundColor: tints.danger } };
  }
}
