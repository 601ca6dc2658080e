import { createHash } from 'node:crypto';
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as Linking from 'expo-linking';
import * as SplashScreen from 'expo-splash-screen';
import { AppState, Platform } from 'react-native';
import { App } from './App';
import * as apiClient from './services/apiClient';
import { createAuthStorage } from './services/authStorage';
import { buildSession, createTestAdapters, TEST_API_URL } from './testing/testPhone';

jest.mock('expo-linking', () => ({
  getInitialURL: jest.fn(),
  addEventListener: jest.fn(() => ({ remove() {} })),
}));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('./navigation/screenRegistry', () => ({ TAB_SCREENS: { Ask: () => null }, FULL_SCREENS: {} }));

const createSession = jest.fn();

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
  Linking.getInitialURL.mockResolvedValue(null);
  createSession.mockReset().mockResolvedValue(buildSession());
  // Every other request stays unanswered, so no screen can depend on the network.
  const sendRequest = (_schema, { url, data }) =>
    url === '/auth/session' ? createSession(data) : new Promise(() => {});
  jest.spyOn(apiClient, 'createApiClient').mockReturnValue({ sendRequest });
});

const launchApp = (adapters) => render(<App apiUrl={TEST_API_URL} deviceAdapters={adapters} />);
const findTabBar = () => screen.findByRole(Platform.OS === 'ios' ? 'button' : 'tab', { name: 'Ask' });
const deliverLink = (url) => act(async () => Linking.addEventListener.mock.lastCall[1]({ url }));
const enterForeground = () =>
  act(async () => AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')));

async function launchSignedIn(user) {
  const adapters = createTestAdapters();
  await createAuthStorage(adapters.secureStorage, AsyncStorage).saveSession(buildSession(user));
  launchApp(adapters);
}

/** Taps Sign in with a browser that closes without reporting the redirect, as Android's can. */
async function startSignIn() {
  const adapters = createTestAdapters();
  launchApp(adapters);
  fireEvent.press(await screen.findByRole('button', { name: 'Sign in' }));
  await waitFor(() => expect(adapters.signInBrowser.openPage).toHaveBeenCalled());
  const query = new URL(adapters.signInBrowser.openPage.mock.lastCall[0]).searchParams;
  return { adapters, query, redirectUrl: `primed://auth?code=abc&state=${query.get('state')}` };
}

describe('launch', () => {
  it('opens Ask from the cached profile while the server does not answer', async () => {
    await launchSignedIn();

    expect(await findTabBar()).toBeSelected();
  });

  it('shows the disclaimer again when an older version was accepted', async () => {
    await launchSignedIn({ disclaimerVersion: 0 });

    expect(await screen.findByText('Before you start')).toBeOnTheScreen();
  });

  it('hides the splash screen when the first screen fails to render', async () => {
    const logError = jest.spyOn(console, 'error').mockImplementation(() => {});
    apiClient.createApiClient.mockImplementation(() => {
      throw new Error('createApiClient failed while WelcomeScreen rendered');
    });

    launchApp(createTestAdapters());

    await screen.findByText('Something went wrong');
    await waitFor(() => expect(SplashScreen.hide).toHaveBeenCalled());
    logError.mockRestore();
  });
});

describe('entering the foreground', () => {
  it('repeats a launch that failed on a locked keychain', async () => {
    const adapters = createTestAdapters();
    jest.spyOn(adapters.secureStorage, 'getItem').mockRejectedValueOnce(new Error('The keychain is locked'));
    launchApp(adapters);
    await screen.findByText('Something went wrong');

    await enterForeground();

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
  });

  it('reads the network state again on iOS only', async () => {
    await launchSignedIn();
    await findTabBar();

    await enterForeground();

    expect(NetInfo.refresh).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
  });
});

describe('unmounting', () => {
  it('closes the account', async () => {
    await launchSignedIn();
    await findTabBar();
    const [{ signal }] = apiClient.createApiClient.mock.lastCall;

    screen.unmount();

    await waitFor(() => expect(signal.aborted).toBe(true));
  });
});

describe('sign-in', () => {
  it('sends the verifier that matches the code challenge', async () => {
    const { query, redirectUrl } = await startSignIn();

    await deliverLink(redirectUrl);

    await findTabBar();
    const [{ codeVerifier }] = createSession.mock.lastCall;
    expect(createHash('sha256').update(codeVerifier).digest('base64url')).toBe(query.get('code_challenge'));
  });

  it('redeems a link once when it is delivered twice', async () => {
    const { redirectUrl } = await startSignIn();
    const [, handleLink] = Linking.addEventListener.mock.lastCall;

    act(() => [redirectUrl, redirectUrl].forEach((url) => handleLink({ url })));

    await findTabBar();
    expect(createSession).toHaveBeenCalledTimes(1);
  });

  it('ignores a link with another state', async () => {
    const { redirectUrl } = await startSignIn();

    await deliverLink('primed://auth?code=other&state=other');
    await deliverLink(redirectUrl);

    await findTabBar();
    expect(createSession.mock.calls).toMatchObject([[{ authorizationCode: 'abc' }]]);
  });

  it('completes after a cold start from the link', async () => {
    const { adapters, redirectUrl } = await startSignIn();
    screen.unmount();
    Linking.getInitialURL.mockResolvedValue(redirectUrl);

    launchApp(adapters);

    expect(await findTabBar()).toBeSelected();
  });
});
