import { generateCases } from '@primed/dev/seed/generateCases';
import { expect } from './fixtures';
import { chooseFromSheet, openTab, tapButton } from './gestures';

/** A title, a patient column, ambiguous dates, no role or type, an invalid row and a total. */
export const SPREADSHEET_CSV = [
  'Case log',
  'Date;Patient name;Procedure;Bypass Time;X-Clamp;Temp (°F);Campus',
  '03/04/2020;Patient One;CABG x3;1:35;68;89,6;University Hospital',
  '05/04/2020;Patient Two;AVR;81 min;N/A;90,5;University Hospital',
  '06/04/2020;Patient Three;Mitral repair;90;120;200;Regional Heart Center',
  'Total;;;266;188;;',
].join('\r\n');

/** Builds `caseCount` CPB cases dated today, which is within every goal's current period. */
export function buildCpbCases(caseCount, overrides = {}) {
  return generateCases(caseCount, 1).map((data) => ({
    ...data,
    procedureType: 'CPB',
    role: 'primary',
    ...overrides,
  }));
}

/** Launches a new account with `cases` and `profile`, and opens the Logbook once they have synced. */
export async function openLogbook({ page, backend, launchApp }, { cases = [], profile = {} } = {}) {
  const account = await backend.createAccount();
  const user = await account.sendRequest('PATCH', '/me', { displayName: 'Test Perfusionist', ...profile });
  await account.pushRecords(cases.map((data) => ({ type: 'case', data })));
  await launchApp({ ...account, user });
  await openTab(page, 'Logbook');
  await expect(
    cases.length > 0 ? page.getByRole('checkbox', { name: /^CPB/ }) : page.getByText('No cases yet'),
  ).toBeVisible();
  return account;
}

export async function chooseMenuAction(page, label) {
  await tapButton(page, 'More actions');
  await chooseFromSheet(page, label);
}

export function selectRadio(page, name) {
  return page.getByRole('radio', { name }).click();
}

export async function pickCaseFile(page, content) {
  const fileChooser = page.waitForEvent('filechooser');
  await tapButton(page, /^Choose (a|another) file$/);
  await (
    await fileChooser
  ).setFiles({ name: 'cases.csv', mimeType: 'text/csv', buffer: Buffer.from(content) });
}

export async function answerSpreadsheetQuestions(page) {
  await selectRadio(page, 'Day, month, year');
  await selectRadio(page, 'CPB');
  await selectRadio(page, 'Primary');
}
