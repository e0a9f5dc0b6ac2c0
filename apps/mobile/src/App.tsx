import { ThemeProvider, ToastProvider, useTheme } from '@homnay/design';
import { QueryClientProvider } from '@tanstack/react-query';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createSessionManager, SessionManagerContext } from './auth';
import { CrashBoundary } from './diagnostics/ui';
import { I18nProvider } from './i18n';
import type { Services } from './native';
import { AppNavigator } from './navigation';
import { createQueryClient, ServicesContext } from './state';

interface AppProps {
  services: Services;
}

function RootView({ children }: PropsWithChildren): ReactElement {
  const { colors, isDark } = useTheme();
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider style={{ backgroundColor: colors.background }}>
        <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
        {children}
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

export function App({ services }: AppProps): ReactElement {
  const [sessionManager] = useState(() => createSessionManager(services));
  const [queryClient] = useState(createQueryClient);

  return (
    <ServicesContext value={services}>
      <SessionManagerContext value={sessionManager}>
        <QueryClientProvider client={queryClient}>
          <ThemeProvider>
            <RootView>
              <I18nProvider>
                <ToastProvider>
                  <CrashBoundary>
                    <AppNavigator />
                  </CrashBoundary>
                </ToastProvider>
              </I18nProvider>
            </RootView>
          </ThemeProvider>
        </QueryClientProvider>
      </SessionManagerContext>
    </ServicesContext>
  );
}
