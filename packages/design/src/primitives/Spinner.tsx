import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '../useTheme';

interface SpinnerProps {
  label: string;
  size?: 'small' | 'large';
}

export function Spinner({ label, size }: SpinnerProps): ReactElement {
  const { colors } = useTheme();
  return <ActivityIndicator accessible aria-label={label} color={colors.accent} size={size} />;
}
