import { useTheme } from '@homnay/design';
import { DefaultTheme, NavigationContainer, type InitialState } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';

interface ThemedNavigationContainerProps {
  initialState?: InitialState;
  children: ReactNode;
}

export function ThemedNavigationContainer(props: ThemedNavigationContainerProps): ReactElement {
  const { colors, isDark } = useTheme();
  const navigationColors = {
    primary: colors.accent,
    background: colors.background,
    card: colors.surface,
    text: colors.text,
    border: colors.border,
    notification: colors.danger,
  };
  return (
    <NavigationContainer
      {...props}
      documentTitle={{ enabled: false }}
      theme={{ ...DefaultTheme, dark: isDark, colors: navigationColors }}
    />
  );
}
