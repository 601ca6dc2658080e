import { expect, test } from '../support/fixtures';
import { tapButton } from '../support/gestures';
import { signInThroughPages } from '../support/signInSteps';

test('acceptance 1: the first sign-in shows the disclaimer, and Continue needs the checkbox', async ({
  page,
  launchApp,
}) => {
  await launchApp();

  await signInThroughPages(page, 'first.launch@example.test');

  await expect(page.getByRole('heading', { name: 'Before you start' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Continue' })).toBeDisabled();
  await page.getByRole('checkbox', { name: 'I understand' }).click();
  await tapButton(page, 'Continue');
  await expect(page.getByRole('tab', { name: 'Ask', selected: true })).toBeVisible();
});

test('a later launch opens Ask while the server does not answer', async ({ page, backend, launchApp }) => {
  await launchApp(await backend.createAccount());
  await page.route(`${backend.url}/**`, () => {});

  await page.reload();

  await expect(page.getByRole('tab', { name: 'Ask', selected: true })).toBeVisible();
});

test('a revoked session returns to Welcome, which offers to remove the data', async ({
  page,
  backend,
  launchApp,
}) => {
  const account = await backend.createAccount();
  await launchApp(account);
  await account.sendRequest('DELETE', '/auth/session');

  await page.reload();

  await expect(page.getByRole('button', { name: 'Remove my data from this phone' })).toBeVisible();
});
