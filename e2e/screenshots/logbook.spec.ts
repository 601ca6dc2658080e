import { generateCases } from '@primed/dev/seed/generateCases';
import { createSampleCases } from '@primed/dev/seed/seedCases';
import { TEST_LOGINS } from '@primed/dev/testLogins';
import { captureScreen } from '../support/captureScreen';
import { expect, test } from '../support/fixtures';
import {
  answerDialog,
  chooseFromSheet,
  openTab,
  setAirplaneMode,
  setDiskFull,
  swipeLeft,
  tapButton,
} from '../support/gestures';

const getField = (page, name) => page.getByRole('textbox', { name, exact: true });
const getCpbRow = (page) => page.getByRole('button', { name: /^CPB · / }).first();
const scrollToTop = (locator) => locator.evaluate((element) => element.scrollIntoView());

test.describe('with sample cases', () => {
  test.beforeEach(async ({ page, backend, launchApp }) => {
    await launchApp(await backend.createAccount(TEST_LOGINS.admin.email));
    await openTab(page, 'Logbook');
    await getCpbRow(page).waitFor();
  });

  test('logbook list', async ({ page }) => {
    await captureScreen(page, 'logbook-list');
    await swipeLeft(getCpbRow(page));
    await captureScreen(page, 'logbook-swipe');
    await tapButton(page, 'Delete');
    await captureScreen(page, 'logbook-delete');
    await answerDialog(page, 'Cancel');
    await tapButton(page, 'Search cases');
    await page.getByRole('searchbox').fill('cerebral');
    await captureScreen(page, 'logbook-search');
    await page.getByRole('searchbox').fill('transplant');
    await captureScreen(page, 'logbook-no-results');
    await tapButton(page, 'Show all cases');
    await tapButton(page, 'More actions');
    await captureScreen(page, 'logbook-menu');
  });

  test('end of the logbook', async ({ page }) => {
    const oldestDate = new Date(createSampleCases().at(-1).date).toLocaleDateString('en-US', {
      dateStyle: 'medium',
      timeZone: 'UTC',
    });
    await getCpbRow(page).hover();
    await expect(async () => {
      await page.mouse.wheel(0, 20_000);
      await expect(page.getByRole('button', { name: oldestDate }).first()).toBeInViewport({ timeout: 500 });
    }).toPass({ timeout: 30_000 });
    await page.mouse.wheel(0, 20_000);
    await captureScreen(page, 'logbook-list-end');
  });

  test('logbook filters', async ({ page }) => {
    await tapButton(page, /^Period/);
    await captureScreen(page, 'logbook-periods');
    await page.getByRole('radio', { name: 'Custom dates' }).click();
    await tapButton(page, /^From/);
    await page.getByLabel('Calendar').fill(`${new Date().getFullYear() - 1}-10-15`);
    await chooseFromSheet(page, 'Done');
    await captureScreen(page, 'logbook-custom-dates');
    await chooseFromSheet(page, 'Apply');
    await page.getByRole('checkbox', { name: 'VA ECMO' }).click();
    await captureScreen(page, 'logbook-filtered');
  });

  test('case form', async ({ page }) => {
    await tapButton(page, 'Log a case');
    await getField(page, 'CPB time').waitFor();
    await captureScreen(page, 'logbook-form-new');
    await getField(page, 'CPB time').fill('90');
    await getField(page, 'Cross-clamp').fill('120');
    await getField(page, 'Lowest temperature').fill('32.5');
    await page.getByRole('alert').scrollIntoViewIfNeeded();
    await captureScreen(page, 'logbook-form-invalid');
    await getField(page, 'Cross-clamp').fill('62');
    await scrollToTop(page.getByRole('heading', { name: 'Details' }));
    await captureScreen(page, 'logbook-form-suggestions');
    await getField(page, 'Case reference').fill('MRN1234567');
    await page.getByRole('alert').waitFor();
    await scrollToTop(page.getByText('Case reference', { exact: true }));
    await captureScreen(page, 'logbook-form-record-number');
    await tapButton(page, /^More details/);
    await page.getByRole('checkbox', { name: 'Pediatric' }).click();
    await page.getByRole('radio', { name: 'Secondary' }).click();
    await captureScreen(page, 'logbook-form-more-details');
  });

  test('saved case', async ({ page }) => {
    await getCpbRow(page).click();
    await getField(page, 'CPB time').waitFor();
    await tapButton(page, 'More actions');
    await captureScreen(page, 'logbook-form-actions');
    await chooseFromSheet(page, 'Duplicate');
    await page.getByText('Copied from').waitFor();
    await setDiskFull(page, true);
    await tapButton(page, 'Save case');
    await captureScreen(page, 'logbook-form-duplicate-failed');
  });

  test('stats', async ({ page }) => {
    await tapButton(page, 'Stats');
    await page.getByText('Per month').waitFor();
    await captureScreen(page, 'logbook-stats');
    await page.getByRole('radio', { name: '12 months' }).click();
    await scrollToTop(page.getByText('Per month'));
    await captureScreen(page, 'logbook-stats-charts');
  });
});

test('stats of ten years', async ({ page, backend, launchApp }) => {
  const account = await backend.createAccount();
  await account.pushRecords(generateCases(1500, 3652).map((data) => ({ type: 'case', data })));
  await launchApp(account);
  await openTab(page, 'Logbook');
  await page.getByText('1,500 cases').waitFor();
  await tapButton(page, 'Stats');
  await page.getByRole('radio', { name: 'All time' }).click();
  await tapButton(page, 'Previous year');
  await captureScreen(page, 'logbook-stats-ten-years');
  await scrollToTop(page.getByText('Per year'));
  await captureScreen(page, 'logbook-stats-per-year');
});

test('first case offline', async ({ page, backend, launchApp }) => {
  await launchApp(await backend.createAccount());
  await openTab(page, 'Logbook');
  await setAirplaneMode(page, true);
  await page.getByText('No cases yet').waitFor();
  await captureScreen(page, 'logbook-empty-offline');
  await tapButton(page, 'Stats');
  await page.getByText('No cases in this period').waitFor();
  await captureScreen(page, 'logbook-stats-empty');
  await tapButton(page, 'Back');
  await tapButton(page, 'Log a case');
  await getField(page, 'Operation').fill(
    'Redo sternotomy, aortic root replacement, hemiarch and CABG x2 with LIMA',
  );
  await getField(page, 'Cannulation site').fill(
    'Right axillary artery through an 8 mm graft, and right femoral vein',
  );
  await tapButton(page, 'Save case');
  await getCpbRow(page).waitFor();
  await captureScreen(page, 'logbook-pending-long-text');
});

test('case that the server rejects', async ({ page, backend, launchApp }) => {
  await page.clock.setSystemTime(new Date(new Date().getFullYear() + 2, 0, 15));
  await launchApp(await backend.createAccount());
  await openTab(page, 'Logbook');
  await tapButton(page, 'Log a case');
  await tapButton(page, 'Save case');
  const row = page.getByRole('button', { name: 'Not synced' });
  await row.waitFor();
  await captureScreen(page, 'logbook-rejected');
  await row.click();
  await page.getByText('This case hasn’t synced').waitFor();
  await captureScreen(page, 'logbook-form-rejected');
});
