import { startLoopbackModel } from '@primed/dev/loopbackModel';
import {
  attachPhotos,
  connectModel,
  FOOTER,
  getQuestionField,
  sendQuestion,
  test,
} from '../support/askSteps';
import { expect } from '../support/fixtures';
import { openTab, tapButton } from '../support/gestures';

async function logCase(page) {
  await openTab(page, 'Logbook');
  await tapButton(page, 'Log a case');
  await tapButton(page, 'Save case');
}

async function openSyncStatus(page) {
  await openTab(page, 'Settings');
  await tapButton(page, /^Sync/);
}

async function listServerRecords(account) {
  return (await account.sendRequest('POST', '/sync', { cursor: 0, deviceId: 'test', records: [] })).records;
}

/** Lets the first request for which `isTarget` is true reach the server, then kills the server before the app hears back. */
async function killServerDuringRequest({ page, backend }, isTarget) {
  let isKilled = false;
  await page.route(`${backend.url}/**`, async (route) => {
    if (isKilled || !isTarget(route.request())) return route.continue();
    isKilled = true;
    await route.fetch();
    await backend.killServer();
    await route.abort();
  });
}

test('a case syncs once after the server is killed during its push', async ({ page, backend, launchApp }) => {
  const account = await backend.createAccount();
  await launchApp(account);
  await killServerDuringRequest({ page, backend }, (request) => request.postData()?.includes('"case"'));
  await logCase(page);
  await openSyncStatus(page);
  await expect(page.getByText('Can’t reach Primed. Check your connection.')).toBeVisible();

  await backend.restartServer();
  await tapButton(page, 'Sync now');

  await expect(page.getByRole('heading', { name: 'Up to date' })).toBeVisible();
  expect(await listServerRecords(account)).toMatchObject([{ type: 'case' }]);
});

test('a question keeps its draft when the server is killed during a photo upload, and Retry sends it', async ({
  page,
  backend,
  launchApp,
}) => {
  await launchApp(await backend.createAccount());
  await attachPhotos(page, 1);
  await killServerDuringRequest({ page, backend }, (request) => request.url().includes('/media'));
  await sendQuestion(page, 'Target ACT on CPB?');
  await expect(page.getByText(/^Not sent/)).toBeVisible();
  await expect(getQuestionField(page)).toHaveValue('Target ACT on CPB?');

  await backend.restartServer();
  await tapButton(page, 'Retry');

  await expect(page.getByText(FOOTER)).toBeVisible();
});

test('an answer keeps its partial text when the server is killed during the stream, and Retry replaces it', async ({
  page,
  backend,
  launchApp,
  waitForModelRequest,
}) => {
  await launchApp(await backend.createAccount());
  await sendQuestion(page, 'Target ACT on CPB?');
  (await waitForModelRequest()).sendToken('Partial text');
  await expect(page.getByText('Partial text')).toBeVisible();
  await backend.restartServer();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await expect(page.getByText('Partial text')).toBeVisible();

  await tapButton(page, 'Retry');

  await expect(page.getByText('Keep the ACT above 480 seconds')).toBeVisible();
});

test('an unreachable model gives a failed answer that Retry completes', async ({
  page,
  backend,
  launchApp,
}) => {
  const model = await startLoopbackModel(() => {});
  await connectModel(backend, model);
  await launchApp(await backend.createAccount());
  await model.close();
  await sendQuestion(page, 'Target ACT on CPB?');
  await expect(page.getByText('The assistant isn’t available right now.')).toBeVisible();

  await backend.restartServer();
  await tapButton(page, 'Retry');

  await expect(page.getByText(FOOTER)).toBeVisible();
});

test('a case logged behind a captive portal syncs once the portal is gone', async ({
  page,
  backend,
  launchApp,
}) => {
  const account = await backend.createAccount();
  await launchApp(account);
  await page.route(`${backend.url}/**`, (route) =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Hospital Wi-Fi</h1>' }),
  );
  await logCase(page);
  await openSyncStatus(page);
  await expect(page.getByText('You may need to sign in to the Wi-Fi')).toBeVisible();

  await page.unrouteAll();
  await tapButton(page, 'Sync now');

  await expect.poll(() => listServerRecords(account)).toMatchObject([{ type: 'case' }]);
});
