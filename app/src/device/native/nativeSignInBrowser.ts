import { openAuthSessionAsync } from 'expo-web-browser';
import type { SignInBrowser } from '../deviceAdapters';

const REDIRECT_URI = 'primed://auth';

export const nativeSignInBrowser: SignInBrowser = {
  redirectUri: REDIRECT_URI,
  async openPage(url) {
    // The pages use no cookies, and an ephemeral session skips the iOS consent alert.
    const result = await openAuthSessionAsync(url, REDIRECT_URI, { preferEphemeralSession: true });
    return result.type === 'success' ? result.url : null;
  },
};
