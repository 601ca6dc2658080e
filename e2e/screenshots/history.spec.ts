import { TEST_LOGINS } from '@primed/dev/testLogins';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import {
  answerDialog,
  chooseFromSheet,
  pressAndHold,
  setAirplaneMode,
  swipeLeft,
  tapButton,
} from '../support/gestures';

test('history', async ({ page, backend, launchApp }) => {
  await launchApp(await backend.createAccount(TEST_LOGINS.admin.email));
  await tapButton(page, 'History');
  const row = page.getByRole('button', { name: 'Protamine dose' });
  await row.waitFor();
  await captureScreen(page, 'history-list');
  await page.getByRole('searchbox').fill('heparin');
  await captureScreen(page, 'history-search');
  await swipeLeft(row);
  await captureScreen(page, 'history-swiped');
  await tapButton(page, 'Delete');
  await captureScreen(page, 'history-delete');
  await answerDialog(page, 'Cancel');
  await pressAndHold(row);
  await chooseFromSheet(page, 'Rename');
  await captureScreen(page, 'history-rename');
  await answerDialog(page, 'Cancel');
  await page.getByRole('searchbox').fill('xylophone');
  await captureScreen(page, 'history-no-results');
});

test('empty history offline', async ({ page, backend, launchApp }) => {
  await launchApp(await backend.createAccount());
  await tapButton(page, 'History');
  await setAirplaneMode(page, true);
  await captureScreen(page, 'history-empty-offline');
});
