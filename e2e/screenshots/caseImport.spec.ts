import { generateCases } from '@primed/dev/seed/generateCases';
import { formatCaseFile } from '@primed/domain';
import { captureScreen } from '../support/captureScreen';
import {
  answerSpreadsheetQuestions,
  chooseMenuAction,
  openLogbook,
  pickCaseFile,
  selectRadio,
  SPREADSHEET_CSV,
} from '../support/certificationSteps';
import { expect, test } from '../support/fixtures';
import { chooseFromSheet, setDiskFull, tapButton } from '../support/gestures';

test('importing a spreadsheet', async ({ page, backend, launchApp }) => {
  await openLogbook({ page, backend, launchApp });
  await chooseMenuAction(page, 'Import from a spreadsheet');
  await captureScreen(page, 'import-file');
  await pickCaseFile(page, 'PK\x03\x04');
  await page.getByText('This is a workbook').waitFor();
  await captureScreen(page, 'import-workbook');
  await pickCaseFile(page, 'Date,Type,Role\n2020-03-15,ECMO,Primary');
  await tapButton(page, 'Continue');
  await selectRadio(page, 'VA ECMO');
  await captureScreen(page, 'import-ecmo');
  await tapButton(page, 'Back');
  await tapButton(page, 'Back');
  await pickCaseFile(page, SPREADSHEET_CSV);
  await page.getByText('Check the columns').waitFor();
  await captureScreen(page, 'import-columns');
  await tapButton(page, /^Campus/);
  await captureScreen(page, 'import-fields');
  await chooseFromSheet(page, 'Hospital');
  await tapButton(page, 'Continue');
  await answerSpreadsheetQuestions(page);
  await captureScreen(page, 'import-questions');
  await tapButton(page, 'Continue');
  await page.getByText('Row 5').waitFor();
  await captureScreen(page, 'import-invalid');
  await selectRadio(page, 'New');
  await captureScreen(page, 'import-new');
  await selectRadio(page, 'Ignored');
  await setDiskFull(page, true);
  await tapButton(page, 'Import 2 cases');
  await page.getByText('Nothing was imported').waitFor();
  await captureScreen(page, 'import-failed');
  await setDiskFull(page, false);
  await tapButton(page, 'Import 2 cases');
  await page.getByText('2 cases imported').waitFor();
  await captureScreen(page, 'import-result');
});

test('importing an export twice', async ({ page, backend, launchApp }) => {
  async function previewExport() {
    await chooseMenuAction(page, 'Import from a spreadsheet');
    await pickCaseFile(page, formatCaseFile(generateCases(120, 3000)));
    await tapButton(page, 'Continue');
  }

  await openLogbook({ page, backend, launchApp });
  await previewExport();
  await tapButton(page, 'Import 120 cases');
  await page.getByText('120 cases imported').waitFor();
  await captureScreen(page, 'import-result-complete');
  // The covered Logbook list loads only its first page.
  expect(await page.getByLabel(/ · (Primary|Assist)/).count()).toBeLessThanOrEqual(50);
  await tapButton(page, 'View logbook');
  await previewExport();
  await page.getByText('Nothing to import').waitFor();
  await captureScreen(page, 'import-duplicates');
});

test('importing 50,000 rows', async ({ page, backend, launchApp }) => {
  await openLogbook({ page, backend, launchApp });
  await chooseMenuAction(page, 'Import from a spreadsheet');
  await pickCaseFile(
    page,
    `Date,Type,Role\n${'2020-03-15,CPB,Primary\n2020-02-31,ECMO,Lead hand\n'.repeat(25_000)}`,
  );
  await tapButton(page, 'Continue');
  await page.getByText('Row 3', { exact: true }).waitFor();
  expect(await page.getByText(/^Row \d+$/).count()).toBeLessThan(50);
  await captureScreen(page, 'import-large');
  // The write starts after the next frame, so without frames the progress stays on screen.
  await page.evaluate(() => (window.requestAnimationFrame = () => 0));
  await tapButton(page, 'Import 25,000 cases');
  await page.getByText('Importing your cases').waitFor();
  await captureScreen(page, 'import-progress');
});
