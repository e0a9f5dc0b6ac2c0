import { createContext, type PropsWithChildren, type ReactElement } from 'react';
import { useColorScheme } from 'react-native';

import { darkTheme, lightTheme } from './tokens';

export const ThemeContext = createContext(lightTheme);

/** Subscribes to the system's colour scheme once, so that all components switch together. */
export function ThemeProvider({ children }: PropsWithChildren): ReactElement {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}
