import { randomUUID } from 'node:crypto';
import { DISCLAIMER_VERSION } from '@primed/domain';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render, waitFor } from '@testing-library/react-native';
import { AppShell } from '../components/AppShell';
import { OverlayHost } from '../components/OverlayHost';
import { DeviceContext } from '../device/DeviceContext';
import { AppError } from '../services/appError';
import { AccountProvider } from '../store/AccountProvider';
import { AuthContext } from '../store/AuthContext';
import { createAuthStore } from '../store/authStore';
import { useConnectivityStore } from '../store/connectivityStore';
import { createNodeStorage } from './nodeStorage';

// React Native's networking is mocked under Jest, so no request reaches this address.
export const TEST_API_URL = 'http://127.0.0.1:0';

const Stack = createNativeStackNavigator();
const BlankScreen = () => null;
const cleanupTasks = [];

afterEach(async () => {
  for (const cleanUp of cleanupTasks.splice(0).reverse()) await cleanUp();
  useConnectivityStore.setState({ isOnline: true });
});

export function buildSession(userOverrides = {}) {
  const createdAt = '2026-07-01T12:00:00.000Z';
  const user = {
    id: randomUUID(),
    email: 'staff@example.test',
    displayName: 'Test Perfusionist',
    credential: null,
    certificationGoal: null,
    disclaimerAcceptedAt: createdAt,
    disclaimerVersion: DISCLAIMER_VERSION,
    createdAt,
  };
  return { token: 'token', user: { ...user, ...userOverrides } };
}

/** Creates adapters with real SQLite and files, and with mock functions for the system's own screens. */
export function createTestAdapters(overrides = {}) {
  const storage = createNodeStorage();
  cleanupTasks.push(storage.deleteAll);
  return {
    ...storage,
    sharing: { shareText: jest.fn(async () => {}), shareFile: jest.fn(async () => {}) },
    signInBrowser: { redirectUri: 'primed://auth', openPage: jest.fn(async () => null) },
    requestCameraPermission: jest.fn(async () => ({ granted: true })),
    openSettings: jest.fn(async () => {}),
    setColorScheme: jest.fn(),
    DatePicker: jest.fn(() => null),
    ...overrides,
  };
}

/** Opens a signed-in account. `sendRequest` is a mock of the API that fails like a dropped connection by default. */
export async function openTestPhone({ adapters: adapterOverrides = {}, user = {}, isOnline = true } = {}) {
  const adapters = createTestAdapters(adapterOverrides);
  const authStore = createAuthStore({ ...adapters, apiUrl: TEST_API_URL });
  await authStore.getState().startSession(buildSession(user));
  const { account } = authStore.getState();
  cleanupTasks.push(account.close);
  useConnectivityStore.setState({ isOnline });
  const sendRequest = jest
    .spyOn(account.api, 'sendRequest')
    .mockRejectedValue(new AppError('network_failed', 'No server'));

  /**
   * Renders `Screen` above a blank route named "Previous". Navigation to any other screen is not carried out,
   * but passed to the returned mock `onNavigate` as `(name, params)`.
   */
  async function renderScreen(Screen, params?) {
    const navigation = createNavigationContainerRef();
    const onNavigate = jest.fn();
    render(
      <DeviceContext value={adapters}>
        <AuthContext value={authStore}>
          <AppShell>
            <AccountProvider account={account}>
              <OverlayHost>
                <NavigationContainer
                  ref={navigation}
                  initialState={{ routes: [{ name: 'Previous' }, { name: 'Tested', params }] }}
                  onUnhandledAction={({ payload }) => onNavigate(payload?.name, payload?.params)}
                >
                  <Stack.Navigator screenOptions={{ headerShown: false }}>
                    <Stack.Screen name="Previous" component={BlankScreen} />
                    <Stack.Screen name="Tested" component={Screen} />
                  </Stack.Navigator>
                </NavigationContainer>
              </OverlayHost>
            </AccountProvider>
          </AppShell>
        </AuthContext>
      </DeviceContext>,
    );
    await waitFor(() => expect(navigation.isReady()).toBe(true), { interval: 5 });
    return { navigation, onNavigate };
  }

  return { adapters, account, authStore, database: account.database, sendRequest, renderScreen };
}
