import { createSamplePdf } from '@primed/dev/seed/createSamplePdf';
import { expect, test } from '../support/fixtures';
import { answerDialog, chooseFromSheet, openTab, setAirplaneMode, tapButton } from '../support/gestures';
import {
  addPdf,
  appendText,
  buildNote,
  getNoteBody,
  listServerNotes,
  openNewNote,
  openNote,
  pasteHtml,
  submitPrompt,
} from '../support/noteSteps';

test('acceptance 9: deleting a folder that holds 2 notes leaves both at the root', async ({
  page,
  backend,
  launchApp,
}) => {
  await launchApp(await backend.createAccount());
  await openTab(page, 'Notes');
  await tapButton(page, 'New folder');
  await submitPrompt(page, 'ECMO', 'Create');
  await tapButton(page, 'ECMO, folder, 0 items');
  for (const title of ['Handoff', 'Transport']) {
    await openNewNote(page);
    await page.getByRole('textbox', { name: 'Title' }).fill(title);
    await tapButton(page, 'Back');
    await expect(page.getByRole('button', { name: title })).toBeVisible();
  }
  await tapButton(page, 'Back');
  await expect(page.getByRole('button', { name: 'ECMO, folder, 2 items' })).toBeVisible();

  await tapButton(page, 'Actions for ECMO');
  await chooseFromSheet(page, 'Delete');
  await answerDialog(page, 'Delete');

  await expect(page.getByRole('button', { name: /^(Handoff|Transport)/ })).toHaveCount(2);
  await expect(page.getByRole('button', { name: 'Actions for ECMO' })).toBeHidden();
});

test('going back right after typing keeps every keystroke, operator and format', async ({
  page,
  backend,
  launchApp,
}) => {
  await launchApp(await backend.createAccount());
  await openTab(page, 'Notes');
  await openNewNote(page);

  await appendText(page, '> 2.4 * 1.9 * 1000 ');
  await page.getByRole('switch', { name: 'Bold' }).click();
  await expect(getNoteBody(page)).toBeFocused();
  await page.keyboard.type('mL/min');
  await tapButton(page, 'Back');
  await openNote(page, /^Untitled note/);

  await expect(getNoteBody(page)).toHaveText('> 2.4 * 1.9 * 1000 mL/min');
  await expect(getNoteBody(page).locator('strong')).toHaveText('mL/min');
});

test('pasted exponents and table cells never merge digits', async ({ page, backend, launchApp }) => {
  await launchApp(await backend.createAccount());
  await openTab(page, 'Notes');
  await openNewNote(page);
  await appendText(page, 'Room 4');

  await pasteHtml(page, '<table><tr><td>300</td><td>400</td></tr></table><p>10<sup>9</sup></p>');

  await expect(getNoteBody(page).locator('p')).toHaveText(['Room 4', '300 | 400', '10⁹']);
});

test('viewing a note runs none of its markup and does not save it', async ({ page, backend, launchApp }) => {
  const imageUrl = `${backend.url}/note-image.png`;
  const script = 'document.body.remove()';
  const html = `<b>Vent on</b><img src="${imageUrl}" onerror="${script}"><script>${script}</script>`;
  const account = await backend.createAccount();
  await account.pushRecords([buildNote({ title: 'Imported', html })]);
  const requestedUrls = [];
  page.on('request', (request) => requestedUrls.push(request.url()));
  await launchApp(account);
  await openTab(page, 'Notes');
  const row = page.getByRole('button', { name: /^Imported/ });
  await row.waitFor();
  await setAirplaneMode(page, true);

  await openNote(page, /^Imported/);
  await getNoteBody(page).click();
  await expect(getNoteBody(page)).toHaveText('Vent on');
  await tapButton(page, 'Back');

  await expect(row).toBeVisible();
  await expect(row.getByRole('img', { name: 'Waiting to sync' })).toBeHidden();
  expect(requestedUrls).not.toContain(imageUrl);
});

test('a document added offline opens at once and uploads on reconnect', async ({
  page,
  backend,
  launchApp,
}) => {
  const account = await backend.createAccount();
  await launchApp(account);
  await openTab(page, 'Notes');
  await setAirplaneMode(page, true);

  await addPdf(
    page,
    'Pump manual.pdf',
    await createSamplePdf('Pump', [{ heading: 'Setup', paragraphs: [] }]),
  );
  await tapButton(page, /^Pump manual.*Waiting to sync/);
  await expect(page.getByRole('heading', { name: 'Pump manual' })).toBeVisible();
  await setAirplaneMode(page, false);

  await expect
    .poll(() => listServerNotes(account))
    .toMatchObject([{ data: { kind: 'document', title: 'Pump manual' } }]);
});
