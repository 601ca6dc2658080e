import { randomUUID } from 'node:crypto';
import { generateSecret, hashSecret } from '../secrets';

/** Drives the sign-in pages of `testServer` for one address and one PKCE verifier. */
export function createSignInFlow({ server, sentMails, anonymous }, email = `${randomUUID()}@example.test`) {
  const codeVerifier = generateSecret();
  const query = { redirect_uri: 'primed://auth', state: 'state-1', code_challenge: hashSecret(codeVerifier) };
  const submitForm = (url, fields) =>
    server.inject({
      method: 'POST',
      url,
      headers: { 'content-type': 'application/x-www-form-urlencoded' },
      payload: new URLSearchParams({ ...query, email, ...fields }).toString(),
    });
  const flow = {
    email,
    openPage: (overrides = {}) => server.inject({ url: '/auth/sign-in', query: { ...query, ...overrides } }),
    submitEmail: (fields = {}) => submitForm('/auth/sign-in', fields),
    submitCode: (verificationCode) => submitForm('/auth/verify', { verificationCode }),
    getMailedCode: () => sentMails.at(-1).text.match(/\d{6}/)[0],
    async getAuthorizationCode() {
      await flow.submitEmail();
      const response = await flow.submitCode(flow.getMailedCode());
      return new URL(response.headers.location).searchParams.get('code');
    },
    createSession: (authorizationCode, overrides = {}) =>
      anonymous.sendRequest('POST', '/auth/session', { authorizationCode, codeVerifier, ...overrides }),
  };
  return flow;
}
