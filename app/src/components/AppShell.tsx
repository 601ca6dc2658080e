import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ThemeProvider } from 'react-native-paper';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DARK_THEME, LIGHT_THEME } from '../constants/theme';
import { useDevice } from '../device/DeviceContext';
import { useAppearanceStore } from '../store/appearanceStore';
import { FailureScreen } from './FailureScreen';
import { ToastHost } from './ToastHost';

/** Provides what every screen needs whether or not a user is signed in. */
export function AppShell({ children }: { children: ReactNode }): ReactNode {
  const { appearance } = useAppearanceStore();
  const systemScheme = useColorScheme();
  const theme = (appearance === 'system' ? systemScheme : appearance) === 'dark' ? DARK_THEME : LIGHT_THEME;
  const { setColorScheme } = useDevice();
  useEffect(
    () => setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
    [appearance, setColorScheme],
  );
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider style={{ backgroundColor: theme.colors.background }}>
        <KeyboardProvider>
          <ThemeProvider theme={theme}>
            <StatusBar style={theme.dark ? 'light' : 'dark'} />
            <ErrorBoundary
              fallbackRender={({ resetErrorBoundary }) => <FailureScreen onRetry={resetErrorBoundary} />}
            >
              {children}
            </ErrorBoundary>
            <ToastHost />
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
