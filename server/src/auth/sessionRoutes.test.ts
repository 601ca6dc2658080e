import { describe, expect, it } from 'vitest';
import { generateSecret } from '../secrets';
import { setUpTestServer } from '../testing/setUpTestServer';
import { createSignInFlow } from '../testing/signInFlow';

const testServer = await setUpTestServer();
const { createAccount, clock } = testServer;

async function getProfileStatus(account) {
  return (await account.sendRequest('GET', '/me')).statusCode;
}

describe('POST /auth/session', () => {
  it('returns a token and a new user who has not accepted the disclaimer', async () => {
    const flow = createSignInFlow(testServer, 'staff.one@example.test');

    const response = await flow.createSession(await flow.getAuthorizationCode());

    expect(response.json()).toMatchObject({
      token: expect.any(String),
      user: { email: flow.email, displayName: 'Staff One', disclaimerAcceptedAt: null, disclaimerVersion: 0 },
    });
  });

  it('returns 401 for a wrong codeVerifier', async () => {
    const flow = createSignInFlow(testServer);

    const response = await flow.createSession(await flow.getAuthorizationCode(), {
      codeVerifier: generateSecret(),
    });

    expect(response.statusCode).toBe(401);
  });

  it('returns 401 for a used authorizationCode', async () => {
    const flow = createSignInFlow(testServer);
    const authorizationCode = await flow.getAuthorizationCode();
    await flow.createSession(authorizationCode);

    const response = await flow.createSession(authorizationCode);

    expect(response.statusCode).toBe(401);
  });

  it('returns 401 for an expired authorizationCode', async () => {
    const flow = createSignInFlow(testServer);
    const authorizationCode = await flow.getAuthorizationCode();
    clock.advanceMinutes(6);

    const response = await flow.createSession(authorizationCode);

    expect(response.statusCode).toBe(401);
  });
});

describe('a session', () => {
  it('is required for /me', async () => {
    expect(await getProfileStatus(testServer.anonymous)).toBe(401);
  });

  it('ends with DELETE /auth/session', async () => {
    const account = await createAccount();

    await account.sendRequest('DELETE', '/auth/session');

    expect(await getProfileStatus(account)).toBe(401);
  });

  it('expires after 90 days without a request', async () => {
    const account = await createAccount();

    clock.advanceDays(91);

    expect(await getProfileStatus(account)).toBe(401);
  });

  it('is extended by a request', async () => {
    const account = await createAccount();
    clock.advanceDays(60);
    await getProfileStatus(account);

    clock.advanceDays(60);

    expect(await getProfileStatus(account)).toBe(200);
  });

  it('is stored without its token', async () => {
    const account = await createAccount();

    const rows = await testServer.database.selectFrom('sessions').selectAll().execute();

    expect(JSON.stringify(rows)).not.toContain(account.token);
  });
});
