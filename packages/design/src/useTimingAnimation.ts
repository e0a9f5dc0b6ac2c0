import { useEffect, useState } from 'react';
import { Animated, Easing, Platform } from 'react-native';

export const TIMING_CONFIG = {
  duration: 180,
  easing: Easing.out(progress => progress ** 3),
  useNativeDriver: Platform.OS !== 'web',
};

/** Returns a value that starts at `initialValue` and animates to each new `toValue`. */
export function useTimingAnimation(toValue: number, initialValue = toValue): Animated.Value {
  const [value] = useState(() => new Animated.Value(initialValue));
  useEffect(() => {
    Animated.timing(value, { ...TIMING_CONFIG, toValue }).start();
  }, [toValue, value]);
  return value;
}
