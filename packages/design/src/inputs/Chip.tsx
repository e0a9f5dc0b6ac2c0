import { ChevronDown, type LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, Row, Text, Touchable, type Action } from '../primitives';
import { radii, spacing } from '../tokens';
import { useTheme } from '../useTheme';

interface ChipProps extends Action {
  icon?: LucideIcon;
  selected?: boolean;
  /** Marks a chip that opens a list of options. */
  dropdown?: boolean;
  'aria-label'?: string;
}

export function Chip({
  label,
  icon,
  selected,
  dropdown,
  ...touchableProps
}: ChipProps): ReactElement {
  const { colors, tints } = useTheme();
  const tone = selected ? 'accent' : 'text';
  const chipColors = selected
    ? { backgroundColor: tints.accent, borderColor: colors.accent }
    : { borderColor: colors.border };
  return (
    <Touchable {...touchableProps} selected={selected} style={styles.target}>
      <Row gap="xs" justify="center" style={[styles.chip, chipColors]}>
        {icon && <Icon icon={icon} size="sm" tone={tone} />}
        <Text variant="label" tone={tone} numberOfLines={2}>
          {label}
        </Text>
        {dropdown && <Icon icon={ChevronDown} size="sm" tone={tone} />}
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flexShrink: 1, justifyContent: 'center', maxWidth: '100%' },
  chip: {
    borderRadius: radii.sheet,
    borderWidth: 1,
    minHeight: 36,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
});
