import { readFile } from 'node:fs/promises';
import {
  answerSpreadsheetQuestions,
  buildCpbCases,
  chooseMenuAction,
  openLogbook,
  pickCaseFile,
  SPREADSHEET_CSV,
} from '../support/certificationSteps';
import { expect, test } from '../support/fixtures';
import { chooseFromSheet, setAirplaneMode, tapButton } from '../support/gestures';

test('a spreadsheet imported offline reaches the logbook and then the server', async ({
  page,
  backend,
  launchApp,
}) => {
  const account = await openLogbook({ page, backend, launchApp });
  await setAirplaneMode(page, true);

  await chooseMenuAction(page, 'Import from a spreadsheet');
  await pickCaseFile(page, SPREADSHEET_CSV);
  await tapButton(page, /^Campus/);
  await chooseFromSheet(page, 'Hospital');
  await tapButton(page, 'Continue');
  await answerSpreadsheetQuestions(page);
  await tapButton(page, 'Continue');
  await expect(page.getByText('Row 5')).toBeVisible();
  await expect(page.getByText('Cross-clamp “120” is longer than the CPB time.')).toBeVisible();
  await tapButton(page, 'Import 2 cases');
  await tapButton(page, 'View logbook');

  await expect(page.getByRole('button', { name: /CABG x3/ })).toBeVisible();
  await setAirplaneMode(page, false);
  const pullCases = async () => {
    const { records } = await account.sendRequest('POST', '/sync', {
      cursor: 0,
      deviceId: 'test',
      records: [],
    });
    return records.map(({ data }) => data).sort((first, second) => first.date.localeCompare(second.date));
  };
  await expect.poll(pullCases).toMatchObject([
    { date: '2020-04-03', cpbMinutes: 95, lowestTempC: 32, hospital: 'University Hospital' },
    { date: '2020-04-05', cpbMinutes: 81, crossClampMinutes: null },
  ]);
  expect(JSON.stringify(await pullCases())).not.toContain('Patient');
});

test('acceptance 12: with 3 cases logged, Export produces a CSV with a header and 3 rows', async ({
  page,
  backend,
  launchApp,
}) => {
  await openLogbook({ page, backend, launchApp }, { cases: buildCpbCases(3) });
  await setAirplaneMode(page, true);

  const download = page.waitForEvent('download');
  await chooseMenuAction(page, 'Export as CSV');

  const csv = await readFile(await (await download).path(), 'utf8');
  const [header, ...rows] = csv.trimEnd().split('\r\n');
  expect(header).toMatch(/^\uFEFFDate,Procedure type,Role,/);
  expect(rows).toHaveLength(3);
});
