import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { chooseFromSheet, setAirplaneMode, tapButton } from '../support/gestures';

test('guidelines', async ({ page, backend, launchApp }) => {
  await launchApp(await backend.createAccount());
  await tapButton(page, 'Guidelines');
  await captureScreen(page, 'guidelines-list');
  await tapButton(page, /^Temperature management/);
  await captureScreen(page, 'guidelines-detail');
  await tapButton(page, 'Back');

  await page.getByRole('searchbox').fill('protamine');
  await captureScreen(page, 'guidelines-search');
  await tapButton(page, /^Anticoagulation during CPB/);
  await captureScreen(page, 'guidelines-detail-matches');
  await tapButton(page, 'Back');
  await page.getByRole('searchbox').fill('zebra');
  await captureScreen(page, 'guidelines-no-matches');
  await tapButton(page, 'Clear search');

  await page.getByLabel('Topic: All topics').click();
  await captureScreen(page, 'guidelines-topics');
  await chooseFromSheet(page, 'Myocardial protection');
  await page.getByLabel('Society: All societies').click();
  await chooseFromSheet(page, 'ELSO');
  await captureScreen(page, 'guidelines-filtered-empty');
  await tapButton(page, 'Clear filters');

  await setAirplaneMode(page, true);
  await tapButton(page, /^Standards for perfusion practice/);
  await page.getByText('The original needs a connection.').waitFor();
  await captureScreen(page, 'guidelines-link-only-offline');
});
