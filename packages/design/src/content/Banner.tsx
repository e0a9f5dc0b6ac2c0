import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Icon, Row, Text, type Action } from '../primitives';
import { radii, spacing, type StatusTone } from '../tokens';
import { useTheme } from '../useTheme';
import { STATUS_ICONS } from './statusIcons';

interface BannerProps {
  message: string;
  tone?: StatusTone;
  icon?: LucideIcon;
  action?: Action;
}

export function Banner({
  message,
  tone = 'accent',
  icon = STATUS_ICONS[tone],
  action,
}: BannerProps): ReactElement {
  const { tints } = useTheme();
  return (
    <Row
      role={tone === 'danger' ? 'alert' : 'status'}
      justify="flex-end"
      wrap
      style={[styles.banner, { backgroundColor: tints[tone] }]}
    >
      <Row gap="sm" align="flex-start" style={styles.message}>
        <Icon icon={icon} tone={tone} />
        <Text>{message}</Text>
      </Row>
      {action && <Button variant="ghost" {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    borderRadius: radii.control,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  // The action wraps to its own line when it would leave the message less than flexBasis.
  message: { flexBasis: 200, flexGrow: 1, flexShrink: 1, paddingVertical: spacing.sm },
});
