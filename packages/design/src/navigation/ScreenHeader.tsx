import { ChevronLeft } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, IconButton, Row, Text, type Action } from '../primitives';
import { spacing } from '../tokens';

export interface ScreenHeaderProps {
  /** A `tab` screen has a large title, and leaves the bottom inset to the tab bar. */
  variant?: 'stack' | 'tab';
  title?: string;
  /** A muted line above the title. */
  overline?: string;
  back?: Action;
  actions?: ReactNode;
}

export function ScreenHeader({
  variant,
  title,
  overline,
  back,
  actions,
}: ScreenHeaderProps): ReactElement | null {
  if (!title && !back && !actions) return null;
  return (
    <Row gap="xs" style={[styles.header, back && styles.withBack]}>
      {back && <IconButton icon={ChevronLeft} tone="text" {...back} />}
      <Column flex={1}>
        {!!overline && <Text tone="muted">{overline}</Text>}
        {!!title && (
          <Text
            variant={variant === 'tab' ? 'title' : 'heading'}
            headingLevel={1}
            numberOfLines={2}
          >
            {title}
          </Text>
        )}
      </Column>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 60, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  withBack: { paddingLeft: spacing.xs },
});
