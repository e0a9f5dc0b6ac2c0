import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { typeScale } from '../tokens';
import { Text, type TextProps } from './Text';

/** The mean advance of a formatted amount in Inter Bold with tabular figures, rounded up. */
const CHARACTER_WIDTH_EM = 0.64;

interface FittedTextProps extends Pick<TextProps, 'variant' | 'tone' | 'align'> {
  children: string;
}

/** A large figure that shrinks to its column's width, since a wrapped amount is misread. */
export function FittedText({
  variant = 'display',
  children,
  ...textProps
}: FittedTextProps): ReactElement {
  const [width, setWidth] = useState(Infinity);
  const fittedSize = Math.max(
    typeScale.caption.fontSize,
    width / (children.length * CHARACTER_WIDTH_EM)
  );
  return (
    <View style={styles.container} onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <Text
        {...textProps}
        variant={variant}
        tabular
        style={{ fontSize: Math.min(typeScale[variant].fontSize, fittedSize) }}
      >
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexShrink: 1, width: '100%' },
});
