import { sessionResponseSchema, type SessionResponse } from '@primed/domain';
import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync, randomUUID } from 'expo-crypto';
import type { DeviceAdapters } from '../device/deviceAdapters';
import { createApiClient } from './apiClient';
import { createTaskQueue } from './taskQueue';

// Stored, because Android can end the app while the user reads the e-mail.
const PENDING_SIGN_IN_KEY = 'pendingSignIn';

interface PendingSignIn {
  state: string;
  codeVerifier: string;
}

/** The app's side of the authorization code flow with PKCE (RFC 8252). */
export interface SignInFlow {
  /** Opens the server's sign-in page. Resolves with the redirect URL if the browser reports one. */
  openSignInPage(): Promise<string | null>;
  /** Exchanges the code in `url` for a session. Returns null for an unrelated or already redeemed `url`. */
  redeemRedirect(url: string): Promise<SessionResponse | null>;
}

export function createSignInFlow(
  apiUrl: string,
  { secureStorage, signInBrowser }: DeviceAdapters,
): SignInFlow {
  const api = createApiClient({ baseUrl: apiUrl });
  const enqueueTask = createTaskQueue();

  async function redeemRedirect(url: string): Promise<SessionResponse | null> {
    if (!url.startsWith(signInBrowser.redirectUri)) return null;
    const { searchParams } = new URL(url);
    const pending: PendingSignIn | null = JSON.parse(
      (await secureStorage.getItem(PENDING_SIGN_IN_KEY)) ?? 'null',
    );
    if (!pending || pending.state !== searchParams.get('state')) return null;

    const session = await api.sendRequest(sessionResponseSchema, {
      method: 'POST',
      url: '/auth/session',
      data: { authorizationCode: searchParams.get('code'), codeVerifier: pending.codeVerifier },
    });
    await secureStorage.removeItem(PENDING_SIGN_IN_KEY);
    return session;
  }

  return {
    async openSignInPage() {
      const pending: PendingSignIn = { state: randomUUID(), codeVerifier: randomUUID() + randomUUID() };
      await secureStorage.setItem(PENDING_SIGN_IN_KEY, JSON.stringify(pending));
      const query = new URLSearchParams({
        redirect_uri: signInBrowser.redirectUri,
        state: pending.state,
        code_challenge: await createCodeChallenge(pending.codeVerifier),
      });
      return signInBrowser.openPage(`${apiUrl}/auth/sign-in?${query}`);
    },

    // Android delivers one redirect through both the browser result and the link listener.
    redeemRedirect: (url) => enqueueTask(() => redeemRedirect(url)),
  };
}

async function createCodeChallenge(codeVerifier: string): Promise<string> {
  const base64 = await digestStringAsync(CryptoDigestAlgorithm.SHA256, codeVerifier, {
    encoding: CryptoEncoding.BASE64,
  });
  return base64.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}
