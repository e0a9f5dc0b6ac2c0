import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const GUARD_DURATION_MS = 500;

/**
 * Ignores taps just after mounting. Where one button replaces another, a late tap or the second of a
 * double tap would otherwise press a button that the user has not seen.
 */
export function TapGuard({ children }: { children: ReactNode }): ReactElement {
  const [isGuarded, setIsGuarded] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsGuarded(false), GUARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <View>
      {children}
      {isGuarded && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </View>
  );
}
