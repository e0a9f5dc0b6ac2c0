import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, Row, Text } from '../primitives';
import { radii, spacing, type StatusTone } from '../tokens';
import { useTheme } from '../useTheme';

interface BadgeProps {
  label: string;
  tone?: StatusTone;
  icon?: LucideIcon;
}

export function Badge({ label, tone = 'muted', icon }: BadgeProps): ReactElement {
  const { tints } = useTheme();
  return (
    <Row gap="xs" style={[styles.badge, { backgroundColor: tints[tone] }]}>
      {icon && <Icon icon={icon} size="xs" tone={tone} />}
      <Text variant="caption" weight="semibold" tone={tone}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: {
    borderRadius: radii.card,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
  },
});
