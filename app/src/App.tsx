import './localization/i18n';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { FONT_ASSETS } from './assets/fonts';
import { AppShell } from './components/AppShell';
import { FailureScreen } from './components/FailureScreen';
import { OverlayHost } from './components/OverlayHost';
import type { DeviceAdapters } from './device/deviceAdapters';
import { DeviceContext } from './device/DeviceContext';
import { AccountNavigator } from './navigation/AccountNavigator';
import { WelcomeScreen } from './screens/auth/WelcomeScreen';
import { AccountProvider } from './store/AccountProvider';
import { AuthContext, useAuth } from './store/AuthContext';
import { createAuthStore } from './store/authStore';
import { watchConnectivity } from './store/connectivityStore';
import { QueryProvider } from './store/QueryProvider';

// The first Screen hides it.
void SplashScreen.preventAutoHideAsync();

interface AppProps {
  apiUrl: string;
  deviceAdapters: DeviceAdapters;
}

export function App({ apiUrl, deviceAdapters }: AppProps): ReactNode {
  const [authStore] = useState(() =>
    createAuthStore({ ...deviceAdapters, apiUrl, flagStorage: AsyncStorage }),
  );
  useEffect(() => {
    const { restoreSession, closeAccount } = authStore.getState();
    void restoreSession();
    // Android mounts App again in the same runtime when it recreates the activity, as for a new font size.
    return () => void closeAccount();
  }, [authStore]);
  useEffect(() => watchConnectivity(apiUrl), [apiUrl]);
  return (
    <DeviceContext value={deviceAdapters}>
      <AuthContext value={authStore}>
        <AppShell>
          <AppContent apiUrl={apiUrl} />
        </AppShell>
      </AuthContext>
    </DeviceContext>
  );
}

function AppContent({ apiUrl }: { apiUrl: string }): ReactNode {
  const { status, account, restoreSession } = useAuth();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isReady = status !== 'loading' && (areFontsLoaded || fontError !== null);

  useEffect(() => {
    if (status !== 'failed') return;
    // iOS can launch the app in the background while the keychain is locked.
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void restoreSession();
    });
    return () => subscription.remove();
  }, [status, restoreSession]);

  if (!isReady) return null;
  if (status === 'failed') return <FailureScreen onRetry={restoreSession} />;
  if (!account) {
    return (
      <QueryProvider>
        <OverlayHost>
          <WelcomeScreen apiUrl={apiUrl} />
        </OverlayHost>
      </QueryProvider>
    );
  }
  return (
    <AccountProvider key={account.userId} account={account}>
      <OverlayHost>
        <AccountNavigator />
      </OverlayHost>
    </AccountProvider>
  );
}
