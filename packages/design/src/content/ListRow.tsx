import { ChevronRight, type LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Row, Text, Touchable } from '../primitives';
import { spacing, type StatusTone, type Tone } from '../tokens';
import { IconTile } from './IconTile';

interface RowTextProps {
  /** A `field` row mutes its title so that the value stands out. */
  variant?: 'item' | 'field';
  title: string;
  titleTone?: Tone;
  subtitle?: string;
  /** Shown before the value, as part of the row's button. */
  badge?: ReactNode;
  value?: string;
  valueTone?: Tone;
}

interface ListRowProps extends Omit<RowTextProps, 'titleTone'> {
  icon?: LucideIcon;
  iconTone?: StatusTone;
  chevron?: boolean;
  /** Shown last, outside the row's button, so it may hold controls. */
  trailing?: ReactNode;
  onPress?: () => void;
  selected?: boolean;
  disabled?: boolean;
  'aria-label'?: string;
}

export function ListRow({
  icon,
  iconTone,
  chevron,
  trailing,
  onPress,
  selected,
  disabled,
  'aria-label': label,
  ...textProps
}: ListRowProps): ReactElement {
  const selectedTone = selected ? 'accent' : undefined;
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={iconTone} />}
      <RowText
        titleTone={selectedTone}
        {...textProps}
        variant={selected ? 'item' : textProps.variant}
      />
      {chevron && <Icon icon={ChevronRight} size="sm" tone={selectedTone} />}
    </>
  );
  return (
    <Row gap="xs">
      {onPress ? (
        <Touchable
          aria-label={label}
          selected={selected}
          disabled={disabled}
          onPress={onPress}
          style={styles.content}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible style={styles.content}>
          {content}
        </View>
      )}
      {trailing}
    </Row>
  );
}

function RowText({
  variant = 'item',
  title,
  titleTone = variant === 'field' ? 'muted' : 'text',
  subtitle,
  badge,
  value,
  valueTone,
}: RowTextProps): ReactElement {
  return (
    <Row flex={1} justify="flex-end" wrap style={styles.text}>
      <View style={styles.titles}>
        <Text variant={variant === 'field' ? 'body' : 'label'} tone={titleTone} numberOfLines={2}>
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="caption" tone="muted">
            {subtitle}
          </Text>
        )}
      </View>
      {badge}
      {!!value && (
        <Text variant="label" tone={valueTone} align="right" tabular numberOfLines={2}>
          {value}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    alignItems: 'center',
    flex: 1,
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: 52,
    paddingVertical: spacing.sm,
  },
  text: { columnGap: spacing.sm },
  // A long value wraps to its own line when it would leave the title less than flexBasis.
  titles: { flexBasis: 72, flexGrow: 1, flexShrink: 1 },
});
