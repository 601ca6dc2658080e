import { randomUUID } from 'node:crypto';
import { expect } from './fixtures';
import { answerDialog, chooseFromSheet, setAirplaneMode, tapButton } from './gestures';

export function buildNote(data) {
  return { type: 'note', id: randomUUID(), data: { kind: 'note', ...data } };
}

export function getNoteBody(page) {
  return page.frameLocator('iframe[title="Note editor"]').getByRole('textbox', { name: 'Note text' });
}

export async function openNote(page, name) {
  await tapButton(page, name);
  await getNoteBody(page).waitFor();
}

export async function openNewNote(page) {
  await tapButton(page, 'Add to notes');
  await chooseFromSheet(page, 'New note');
  await getNoteBody(page).waitFor();
}

export async function appendText(page, text) {
  await getNoteBody(page).click();
  await page.keyboard.type(text);
}

export async function pasteHtml(page, html) {
  await getNoteBody(page).evaluate((element, content) => {
    const clipboardData = new DataTransfer();
    clipboardData.setData('text/html', content);
    element.dispatchEvent(new ClipboardEvent('paste', { clipboardData, bubbles: true, cancelable: true }));
  }, html);
}

export async function submitPrompt(page, text, buttonName) {
  await page.getByRole('alertdialog').getByRole('textbox').fill(text);
  await answerDialog(page, buttonName);
}

export async function addPdf(page, name, content) {
  await tapButton(page, 'Add to notes');
  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tapButton(page, /^Choose a file/),
  ]);
  await fileChooser.setFiles({ name, mimeType: 'application/pdf', buffer: Buffer.from(content) });
}

/** Reconnects, which starts a sync. */
export async function triggerSync(page) {
  await setAirplaneMode(page, true);
  await expect(page.getByText('Offline. Changes are saved').first()).toBeAttached();
  await setAirplaneMode(page, false);
}

export async function listServerNotes(account) {
  const { records } = await account.sendRequest('POST', '/sync', {
    cursor: 0,
    deviceId: 'test',
    records: [],
  });
  return records.filter((record) => record.type === 'note');
}
