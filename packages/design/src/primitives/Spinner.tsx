import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useTheme } from '../useTheme';

interface SpinnerProps {
  label: string;
}

export function Spinner({ label }: SpinnerProps): ReactElement {
  const { colors } = useTheme();
  return <ActivityIndicator accessible aria-label={label} color={colors.accent} />;
}
