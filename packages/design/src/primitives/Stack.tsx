import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing, type Spacing } from '../tokens';

interface StackProps extends ViewProps {
  gap?: Spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  wrap?: boolean;
  flex?: number;
}

export function Column({
  gap,
  align,
  justify,
  wrap,
  flex,
  style,
  ...viewProps
}: StackProps): ReactElement {
  return (
    <View
      {...viewProps}
      style={[
        { alignItems: align, flex, gap: gap && spacing[gap], justifyContent: justify },
        wrap && styles.wrap,
        style,
      ]}
    />
  );
}

export function Row({ align = 'center', style, ...stackProps }: StackProps): ReactElement {
  return <Column {...stackProps} align={align} style={[styles.row, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
});
