import { TEST_LOGINS } from '@primed/dev/testLogins';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { chooseFromSheet, openTab, tapButton } from '../support/gestures';

test('a list that is loading, then fails', async ({ page, backend, launchApp }) => {
  await launchApp(await backend.createAccount(TEST_LOGINS.admin.email));
  const pendingRoute = new Promise((resolve) => page.route('**/invites', resolve));
  await openTab(page, 'Team');
  await tapButton(page, /Riverside Heart/);
  await tapButton(page, 'More actions');
  await chooseFromSheet(page, 'Invites');
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  await captureScreen(page, 'list-loading');
  await (await pendingRoute).abort();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen(page, 'list-failed');
});
