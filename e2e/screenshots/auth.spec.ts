import { randomInt } from 'node:crypto';
import { TEST_VERIFICATION_CODE } from '@primed/dev/testLogins';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { setAirplaneMode, tapButton } from '../support/gestures';
import { submitCode, submitEmail } from '../support/signInSteps';

test('first sign-in', async ({ page, launchApp }) => {
  await launchApp();
  await captureScreen(page, 'auth-welcome');
  await tapButton(page, 'Sign in');
  await page.getByLabel('E-mail').waitFor();
  await captureScreen(page, 'auth-page-email');
  await submitEmail(page, `staff${randomInt(1000)}@example.test`);
  await captureScreen(page, 'auth-page-code');
  await submitCode(page, '000000');
  await captureScreen(page, 'auth-page-wrong-code');
  for (let guessCount = 1; guessCount < 5; guessCount++) await submitCode(page, '000000');
  await captureScreen(page, 'auth-page-too-many-attempts');
  await tapButton(page, 'Send a new code');
  await captureScreen(page, 'auth-page-resent');
  await submitCode(page, TEST_VERIFICATION_CODE);
  await page.getByText('Before you start').waitFor();
  await captureScreen(page, 'auth-disclaimer');
  await page.getByText('I understand').click();
  await captureScreen(page, 'auth-disclaimer-ticked');
});

test('invalid sign-in link', async ({ page, backend }) => {
  await page.goto(`${backend.url}/auth/sign-in`);
  await captureScreen(page, 'auth-page-invalid-link');
});

test('expired session', async ({ page, backend, launchApp }) => {
  const account = await backend.createAccount();
  await launchApp(account);
  await account.sendRequest('DELETE', '/auth/session');
  await page.reload();
  await page.getByText('Your session ended').waitFor();
  await setAirplaneMode(page, true);
  await page.getByText('Signing in needs a connection.').waitFor();
  await captureScreen(page, 'auth-welcome-expired-offline');
  await tapButton(page, 'Remove my data from this phone');
  await captureScreen(page, 'auth-remove-data');
});

test('expired code', async ({ page, launchApp }) => {
  await launchApp();
  await tapButton(page, 'Sign in');
  await submitEmail(page, 'expired@example.test');
  // The server treats a code that it does not hold like one that has expired.
  await page.route('**/auth/verify', (route) =>
    route.continue({ postData: route.request().postData().replace('expired', 'unknown') }),
  );
  await submitCode(page, TEST_VERIFICATION_CODE);
  await page.getByText('That code has expired').waitFor();
  await captureScreen(page, 'auth-page-expired-code');
});
