import { describe, expect, it, vi } from 'vitest';
import { setUpTestServer } from '../testing/setUpTestServer';
import { createSignInFlow } from '../testing/signInFlow';
import { MAX_GUESSES_PER_CODE, REQUESTS_PER_IP } from './signInLimits';

const testServer = await setUpTestServer();

describe('GET /auth/sign-in', () => {
  it('returns 400 for a redirect_uri outside the allowlist', async () => {
    const response = await createSignInFlow(testServer).openPage({ redirect_uri: 'other://auth' });

    expect(response.statusCode).toBe(400);
    expect(response.body).not.toContain('<form');
  });

  it('escapes state in the form', async () => {
    const response = await createSignInFlow(testServer).openPage({ state: '"><b>' });

    expect(response.body).toContain('value="&quot;&gt;&lt;b&gt;"');
  });
});

describe('POST /auth/sign-in', () => {
  it('mails the code to the trimmed, lowercased address', async () => {
    await createSignInFlow(testServer, ' Staff@Example.test ').submitEmail();

    expect(testServer.sentMails.at(-1).to).toBe('staff@example.test');
  });

  it('shows the form again with the typed value for an invalid address', async () => {
    const response = await createSignInFlow(testServer, 'staff@').submitEmail();

    expect(response.statusCode).toBe(400);
    expect(response.body).toContain('value="staff@"');
  });

  it('returns 429 for the sixth e-mail to one address', async () => {
    const flow = createSignInFlow(testServer);
    for (let count = 0; count < 5; count++) await flow.submitEmail();

    const response = await flow.submitEmail();

    expect(response.statusCode).toBe(429);
  });

  it('explains the failure when the mailer throws', async () => {
    vi.spyOn(testServer.mailer, 'sendMail').mockRejectedValueOnce(new Error('connection refused'));

    const response = await createSignInFlow(testServer).submitEmail();

    expect(response.body).toContain('We couldn’t send the e-mail');
  });

  it('returns 429 above the limit per IP address', async ({ onTestFinished }) => {
    onTestFinished(() => testServer.database.deleteFrom('rateLimits').execute());
    await createSignInFlow(testServer).submitEmail();
    await testServer.database
      .updateTable('rateLimits')
      .set({ requestCount: REQUESTS_PER_IP.maxCount })
      .execute();

    const response = await createSignInFlow(testServer).submitEmail();

    expect(response.statusCode).toBe(429);
  });
});

describe('POST /auth/verify', () => {
  async function startFlow() {
    const flow = createSignInFlow(testServer);
    await flow.submitEmail();
    return flow;
  }

  it('redirects to the app with an authorization code and the state', async () => {
    const flow = await startFlow();

    const response = await flow.submitCode(flow.getMailedCode());

    expect(response.headers.location).toMatch(/^primed:\/\/auth\?code=[\w-]{43}&state=state-1$/);
  });

  it('ignores spaces in the code', async () => {
    const flow = await startFlow();

    const response = await flow.submitCode(flow.getMailedCode().replace(/.../, '$& '));

    expect(response.statusCode).toBe(303);
  });

  it('reports a wrong code', async () => {
    const flow = await startFlow();

    const response = await flow.submitCode('wrong');

    expect(response.body).toContain('That code isn’t right');
  });

  it('reports an expired code', async () => {
    const flow = await startFlow();
    testServer.clock.advanceMinutes(11);

    const response = await flow.submitCode(flow.getMailedCode());

    expect(response.body).toContain('That code has expired');
  });

  it('accepts a code once', async () => {
    const flow = await startFlow();
    await flow.submitCode(flow.getMailedCode());

    const response = await flow.submitCode(flow.getMailedCode());

    expect(response.statusCode).toBe(400);
  });

  it('rejects the correct code after too many concurrent guesses', async () => {
    const flow = await startFlow();
    await Promise.all(Array.from({ length: MAX_GUESSES_PER_CODE }, () => flow.submitCode('wrong')));

    const response = await flow.submitCode(flow.getMailedCode());

    expect(response.body).toContain('Too many attempts');
  });

  it('accepts a resent code after the first one expired', async () => {
    const flow = await startFlow();
    testServer.clock.advanceMinutes(11);
    await flow.submitEmail({ isResend: 'true' });

    const response = await flow.submitCode(flow.getMailedCode());

    expect(response.statusCode).toBe(303);
  });
});
