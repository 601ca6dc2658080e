import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import { buildRecord, JPEG_BYTES, syncRecords } from './testing/fixtures';
import { setUpTestServer } from './testing/setUpTestServer';
import { createSignInFlow } from './testing/signInFlow';

const USER_CONTENT = 'private-user-content';

const assistantClient = {
  streamAnswer({ messages }) {
    throw new Error(`The model refused:\n    at ${messages[0].text}`);
  },
};
const testServer = await setUpTestServer({ assistantClient });
const { createAccount, logLines } = testServer;

beforeEach(() => void logLines.splice(0));

function expectLog({ toInclude, toOmit }) {
  expect(logLines.join('')).toContain(toInclude);
  for (const secret of toOmit)
    expect(logLines.join('')).not.toMatch(new RegExp(`(?<![\\d.])${secret}(?!\\d)`));
}

describe('the log', () => {
  it('omits the address, codes and token of a sign-in', async () => {
    const flow = createSignInFlow(testServer);
    const authorizationCode = await flow.getAuthorizationCode();

    const { token } = (await flow.createSession(authorizationCode)).json();

    expectLog({
      toInclude: '/auth/session',
      toOmit: [flow.email, flow.getMailedCode(), authorizationCode, token],
    });
  });

  it('omits an address that a mailer error quotes', async () => {
    const flow = createSignInFlow(testServer);
    vi.spyOn(testServer.mailer, 'sendMail').mockRejectedValueOnce(
      new Error(`550 Unknown user ${flow.email}`),
    );

    await flow.submitEmail();

    expectLog({ toInclude: 'Sending the verification code failed', toOmit: [flow.email] });
  });

  it('omits the token and content of a sync', async () => {
    const account = await createAccount();

    await syncRecords(account, [buildRecord('case', { data: { notes: USER_CONTENT } })]);

    expectLog({ toInclude: '/sync', toOmit: [account.token, USER_CONTENT] });
  });

  it('omits an invite code in a URL', async () => {
    await (await createAccount()).sendRequest('DELETE', `/teams/${randomUUID()}/invites/7KQM4XRD`);

    expectLog({ toInclude: '/invites/:code', toOmit: ['7KQM4XRD'] });
  });

  it.each([`/${USER_CONTENT}`, `/media/${USER_CONTENT}%`])('omits the invalid URL %s', async (url) => {
    await testServer.anonymous.sendRequest('GET', url);

    expectLog({ toInclude: 'GET', toOmit: [USER_CONTENT] });
  });

  it('omits a question that a model error quotes', async () => {
    await (
      await createAccount()
    ).sendRequest('POST', '/chat', { chatId: randomUUID(), text: USER_CONTENT, source: 'general' });

    expectLog({ toInclude: 'The model request failed', toOmit: [USER_CONTENT] });
  });

  it('omits the message of an unexpected error', async () => {
    vi.spyOn(testServer.mediaStorage, 'readFile').mockRejectedValueOnce(new Error(USER_CONTENT));

    await (await createAccount()).uploadFile(JPEG_BYTES);

    expectLog({ toInclude: 'Request failed', toOmit: [USER_CONTENT] });
  });
});
