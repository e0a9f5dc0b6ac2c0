import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { iconSizes, type Tone } from '../tokens';
import { useTheme } from '../useTheme';

interface IconProps {
  icon: LucideIcon;
  size?: keyof typeof iconSizes;
  tone?: Tone;
}

/** Decorative: the adjacent text or the parent control carries the label. */
export function Icon({ icon: Glyph, size = 'md', tone = 'muted' }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph color={colors[tone]} size={iconSizes[size]} />
    </View>
  );
}
