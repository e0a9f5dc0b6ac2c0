import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Column } from '../primitives';
import { radii } from '../tokens';
import { useTheme } from '../useTheme';

const ROW_HEIGHT = 56;

interface SkeletonProps {
  label: string;
  rowCount?: number;
}

export function Skeleton({ label, rowCount = 3 }: SkeletonProps): ReactElement {
  const { colors } = useTheme();
  const rowStyle = {
    backgroundColor: colors.border,
    borderRadius: radii.control,
    height: ROW_HEIGHT,
  };
  return (
    <Column accessible role="progressbar" aria-label={label} aria-busy gap="md">
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <View key={rowIndex} style={[rowStyle, { opacity: 0.7 * (1 - rowIndex / rowCount) }]} />
      ))}
    </Column>
  );
}
