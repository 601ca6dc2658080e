import { generateCases } from '@primed/dev/seed/generateCases';
import { TEST_LOGINS } from '@primed/dev/testLogins';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { answerDialog, openTab, setAirplaneMode, setDiskFull, tapButton } from '../support/gestures';

test('settings of an admin', async ({ page, backend, launchApp }) => {
  await launchApp(await backend.createAccount(TEST_LOGINS.admin.email));
  await openTab(page, 'Settings');
  await page.getByText('Up to date').waitFor();
  await captureScreen(page, 'settings');
  await tapButton(page, /^Sync/);
  await captureScreen(page, 'settings-sync');
  await tapButton(page, 'Back');
  await tapButton(page, /^Disclaimer/);
  await captureScreen(page, 'settings-disclaimer');
  await tapButton(page, 'Back');
  await tapButton(page, 'Delete account');
  await captureScreen(page, 'settings-delete-account');
  await answerDialog(page, 'Delete account');
  await page.getByText('Your team needs an admin').waitFor();
  await captureScreen(page, 'settings-last-admin');
});

test('a profile edit while offline', async ({ page, backend, launchApp }) => {
  await launchApp(await backend.createAccount());
  await openTab(page, 'Settings');
  await page.getByText('Up to date').waitFor();
  await setAirplaneMode(page, true);
  await tapButton(page, /example\.test/);
  await page.getByLabel('Name').fill('');
  await captureScreen(page, 'settings-profile-invalid');
  await page.getByLabel('Name').fill('Sample Perfusionist With A Very Long Double-Barreled Name');
  await page.getByLabel('Credential').fill('MS, CCP, LP, FPP');
  await tapButton(page, 'Save');
  await page.getByText('1 change waiting').waitFor();
  await captureScreen(page, 'settings-offline-long-name');
  await tapButton(page, 'Sign out');
  await page.getByRole('alertdialog').waitFor();
  await captureScreen(page, 'settings-sign-out-unsynced');
  await answerDialog(page, 'Cancel');
  await tapButton(page, /^Sync/);
  await captureScreen(page, 'settings-sync-pending');
});

test('a case that the server rejects because the phone’s date is wrong', async ({
  page,
  backend,
  launchApp,
}) => {
  await page.clock.setSystemTime(Date.now() + 5 * 24 * 60 * 60 * 1000);
  await launchApp(await backend.createAccount());
  await openTab(page, 'Logbook');
  await tapButton(page, 'Log a case');
  await tapButton(page, 'Save case');
  await openTab(page, 'Settings');
  await tapButton(page, /needs attention/);
  await captureScreen(page, 'settings-sync-rejected');
});

test('the first sync of a large account', async ({ page, backend, launchApp }) => {
  const account = await backend.createAccount();
  await account.pushRecords(generateCases(2500, 3650).map((data) => ({ type: 'case', data })));
  await page.route('**/sync', (route) => route.request().postDataJSON().cursor === 0 && route.continue());
  await launchApp(account);
  await openTab(page, 'Logbook');
  await page.getByText('40%').last().waitFor();
  await captureScreen(page, 'logbook-first-sync');
  await openTab(page, 'Settings');
  await tapButton(page, /^Sync/);
  await captureScreen(page, 'settings-sync-progress');
});

test('storage that cannot be opened', async ({ page, backend, launchApp }) => {
  await launchApp(await backend.createAccount());
  await setDiskFull(page, true);
  await page.reload();
  await page.getByText('Something went wrong').waitFor();
  await captureScreen(page, 'app-failure');
});
