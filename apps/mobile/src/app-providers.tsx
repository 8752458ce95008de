import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ToastHost } from './components';
import './i18n';
import { PlatformProvider, type Platform } from './platform';
import { queryClient } from './queries/client';
import { ThemeProvider } from './theme';

export function AppProviders({ platform, children }: { platform: Platform; children: ReactNode }) {
  return (
    <GestureHandlerRootView>
      <PlatformProvider platform={platform}>
        <platform.SafeAreaProvider>
          <QueryClientProvider client={queryClient}>
            <ThemeProvider>
              {children}
              <ToastHost />
            </ThemeProvider>
          </QueryClientProvider>
        </platform.SafeAreaProvider>
      </PlatformProvider>
    </GestureHandlerRootView>
  );
}
