import { TEST_VERIFICATION_CODE } from '@primed/dev/testLogins';
import { tapButton } from './gestures';

export async function submitEmail(page, email) {
  await page.getByLabel('E-mail').fill(email);
  await tapButton(page, 'Send code');
}

export async function submitCode(page, code) {
  await page.getByLabel('Six-digit code').fill(code);
  await tapButton(page, 'Continue');
}

/** Signs in from Welcome through the server's pages. */
export async function signInThroughPages(page, email) {
  await tapButton(page, 'Sign in');
  await submitEmail(page, email);
  await submitCode(page, TEST_VERIFICATION_CODE);
}
