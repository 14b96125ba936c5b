import { useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { AppThemeProvider } from '../src/components/app/AppThemeProvider';
import { FailureScreen } from '../src/components/app/FailureScreen';
import { RootNavigator } from '../src/components/app/RootNavigator';
import { useAppFonts } from '../src/hooks/useAppFonts';
import { useErrorToast } from '../src/hooks/useErrorToast';
import { useRuntime, useServices } from '../src/hooks/useRuntime';
import { useStartup } from '../src/hooks/useStartup';

// Puts the tabs under a screen that a link opens, so that Back leads to Upcoming.
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout() {
  const { loadData } = useRuntime();
  const showErrorToast = useErrorToast();
  const status = useStartup();
  const areFontsLoaded = useAppFonts();
  // The splash screen is still visible.
  if (status === 'loading' || !areFontsLoaded) return null;

  return (
    <GestureHandlerRootView>
      <KeyboardProvider>
        <AppThemeProvider>
          {status === 'ready' ? (
            <RootNavigator />
          ) : (
            <FailureScreen kind="loadFailed" onRetry={() => loadData().catch(showErrorToast)} />
          )}
        </AppThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

export function ErrorBoundary({ error, retry }) {
  const { logger } = useServices();
  useEffect(() => {
    logger.logError(error);
  }, [error, logger]);

  return (
    <AppThemeProvider>
      <FailureScreen kind="unexpectedError" onRetry={retry} />
    </AppThemeProvider>
  );
}
