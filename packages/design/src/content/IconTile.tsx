import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../primitives';
import { radii, type StatusTone } from '../tokens';
import { useTheme } from '../useTheme';

interface IconTileProps {
  icon: LucideIcon;
  tone?: StatusTone;
  size?: 'md' | 'lg';
}

export function IconTile({ icon, tone = 'accent', size = 'md' }: IconTileProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.tile, styles[size], { backgroundColor: colors.raised }]}>
      <Icon icon={icon} size={size} tone={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
  md: { borderRadius: radii.control, height: 36, width: 36 },
  lg: { borderRadius: radii.card, height: 56, width: 56 },
});
