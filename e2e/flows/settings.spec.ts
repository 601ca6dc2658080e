import { generateCases } from '@primed/dev/seed/generateCases';
import { expect, test } from '../support/fixtures';
import { answerDialog, openTab, tapButton } from '../support/gestures';
import { signInThroughPages } from '../support/signInSteps';

test('after a sign-out, the next user sees none of the first user’s cases', async ({
  page,
  backend,
  launchApp,
}) => {
  const [firstAccount, nextAccount] = [await backend.createAccount(), await backend.createAccount()];
  await firstAccount.pushRecords(generateCases(3, 30).map((data) => ({ type: 'case', data })));
  await launchApp(firstAccount);
  await openTab(page, 'Settings');
  await expect(page.getByText('CSV · 3 cases')).toBeVisible();

  await tapButton(page, 'Sign out');
  await answerDialog(page, 'Sign out');
  await signInThroughPages(page, nextAccount.user.email);

  await openTab(page, 'Logbook');
  await expect(page.getByText('No cases yet')).toBeVisible();
});

test('deleting the account returns to Welcome and ends the session on the server', async ({
  page,
  backend,
  launchApp,
}) => {
  const account = await backend.createAccount();
  await launchApp(account);
  await openTab(page, 'Settings');

  await tapButton(page, 'Delete account');
  await answerDialog(page, 'Delete account');

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await expect(account.sendRequest('GET', '/me')).rejects.toThrow('401');
});
