import { expect, test } from '../support/fixtures';
import { chooseFromSheet, setAirplaneMode, tapButton } from '../support/gestures';

test('offline, a search and a filter lead to a key point with its grade', async ({
  page,
  backend,
  launchApp,
}) => {
  await launchApp(await backend.createAccount());
  await setAirplaneMode(page, true);
  await tapButton(page, 'Guidelines');

  await page.getByRole('searchbox', { name: 'Search guidelines' }).fill('heparin');
  await page.getByLabel('Society: All societies').click();
  await chooseFromSheet(page, 'AmSECT');
  await expect(page.getByText('Long-term mechanical circulatory support')).toBeHidden();
  await tapButton(page, /^Anticoagulation during CPB/);

  await expect(page.getByRole('heading', { name: /matching key points/ })).toBeVisible();
  await expect(page.getByText('Class IIa, Level B')).toBeVisible();
  await expect(page.getByText('The original needs a connection.')).toBeVisible();
});
