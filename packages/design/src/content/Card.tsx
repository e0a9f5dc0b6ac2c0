import { ChevronRight } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, Row, Text, Touchable } from '../primitives';
import { radii, spacing, type Spacing } from '../tokens';
import { useTheme } from '../useTheme';

interface CardProps {
  title?: string;
  chevron?: boolean;
  /** Makes the whole card one button, so `children` must hold no other control. */
  onPress?: () => void;
  gap?: Spacing;
  flex?: number;
  style?: StyleProp<ViewStyle>;
  'aria-label'?: string;
  children?: ReactNode;
}

export function Card({
  title,
  chevron,
  onPress,
  gap = 'sm',
  flex,
  style,
  'aria-label': label,
  children,
}: CardProps): ReactElement {
  const { colors } = useTheme();
  const cardStyle = [
    styles.card,
    { backgroundColor: colors.surface, borderColor: colors.border, flex, gap: spacing[gap] },
    style,
  ];
  const header = title !== undefined && (
    <Row gap="sm">
      <Text
        variant="subheading"
        headingLevel={onPress ? undefined : 2}
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </Text>
      {chevron && <Icon icon={ChevronRight} />}
    </Row>
  );

  return onPress ? (
    <Touchable aria-label={label} onPress={onPress} style={cardStyle}>
      {header}
      {children}
    </Touchable>
  ) : (
    <View role={label ? 'group' : undefined} aria-label={label} style={cardStyle}>
      {header}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, borderWidth: 1, padding: spacing.lg },
  title: { flex: 1 },
});
