import { randomUUID } from 'node:crypto';
import { createSamplePdf } from '@primed/dev/seed/createSamplePdf';
import { seedNotes } from '@primed/dev/seed/seedNotes';
import {
  addPdf,
  appendText,
  buildNote,
  getNoteBody,
  listServerNotes,
  openNewNote,
  openNote,
  submitPrompt,
  triggerSync,
} from '../support/noteSteps';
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

const LONG_TITLE =
  'What is the recommended approach to anticoagulation for a patient with heparin resistance on bypass?';

async function openNotesTab({ page, backend, launchApp }, seedAccount = async (_account) => {}) {
  const account = await backend.createAccount();
  await seedAccount(account);
  await launchApp(account);
  await openTab(page, 'Notes');
  return account;
}

test('notes list and folders', async ({ page, backend, launchApp }) => {
  await openNotesTab({ page, backend, launchApp }, seedNotes);
  await page.getByText('Surgeon preferences').waitFor();
  await captureScreen(page, 'notes-list');
  await tapButton(page, 'Collapse ECMO');
  await swipeLeft(page.getByRole('button', { name: /^Surgeon preferences/ }));
  await captureScreen(page, 'notes-swipe');
  await tapButton(page, 'Move');
  await captureScreen(page, 'notes-move');
  await chooseFromSheet(page, 'No folder');
  await page.getByRole('searchbox').fill('cardiopleg');
  await page.getByText('Cardioplegia solutions').waitFor();
  await captureScreen(page, 'notes-search');
  await page.getByRole('searchbox').fill('xylophone');
  await page.getByText('No matches').waitFor();
  await captureScreen(page, 'notes-no-results');
  await tapButton(page, 'Clear search');
  await tapButton(page, /^ECMO, folder/);
  await page.getByText('Shift handoff').waitFor();
  await captureScreen(page, 'notes-folder');
  await tapButton(page, 'More actions');
  await captureScreen(page, 'notes-folder-actions');
  await chooseFromSheet(page, 'Delete');
  await captureScreen(page, 'notes-folder-delete');
  await answerDialog(page, 'Delete');
  await page.getByRole('searchbox').waitFor();
});

test('note editor', async ({ page, backend, launchApp }) => {
  await openNotesTab({ page, backend, launchApp }, seedNotes);
  await openNote(page, /^Surgeon preferences/);
  await getNoteBody(page).getByText('Bicaval').click();
  await captureScreen(page, 'notes-editor');
  await tapButton(page, 'More actions');
  await captureScreen(page, 'notes-editor-actions');
  await chooseFromSheet(page, 'Delete');
  await answerDialog(page, 'Delete');
  await openNote(page, /^Call bag/);
  await appendText(page, '\n\nStandards: ');
  await page.getByRole('switch', { name: 'Link' }).click();
  await submitPrompt(page, 'amsect.org', 'Save');
  // The editor restores its selection when it regains the focus, which can undo an immediate click.
  await expect(async () => {
    await getNoteBody(page).getByRole('link').click();
    await expect(page.getByRole('switch', { name: 'Link' })).toBeChecked({ timeout: 1000 });
  }).toPass();
  await captureScreen(page, 'notes-editor-checklist');
  await page.getByRole('switch', { name: 'Link' }).click();
  await page.getByRole('dialog').getByText('https://amsect.org').waitFor();
  await captureScreen(page, 'notes-editor-link');
  await setDiskFull(page, true);
  await chooseFromSheet(page, 'Remove link');
  await page.getByText('Not saved').waitFor();
  await captureScreen(page, 'notes-editor-save-failed');
  await tapButton(page, 'Back');
  await page.getByText('Leave without saving?').waitFor();
  await captureScreen(page, 'notes-editor-discard');
});

test('editor that does not load', async ({ page, backend, launchApp }) => {
  await page.clock.install();
  await page.addInitScript(() =>
    addEventListener('message', (event) => {
      if (String(event.data).includes('note-ready')) event.stopImmediatePropagation();
    }),
  );
  await openNotesTab({ page, backend, launchApp }, seedNotes);
  await openNote(page, /^Surgeon preferences/);
  await page.clock.fastForward(15_000);
  await page.getByText('Couldn’t open the editor').waitFor();
  await captureScreen(page, 'notes-editor-load-failed');
});

test('first note and document', async ({ page, backend, launchApp }) => {
  await openNotesTab({ page, backend, launchApp });
  await page.getByText('No notes yet').waitFor();
  await captureScreen(page, 'notes-empty');
  await openNewNote(page);
  await captureScreen(page, 'notes-editor-new');
  await tapButton(page, 'Back');
  await tapButton(page, 'New folder');
  await captureScreen(page, 'notes-new-folder');
  await submitPrompt(page, 'Pediatric and neonatal mechanical circulatory support notes', 'Create');
  await captureScreen(page, 'notes-only-folders');
  await setAirplaneMode(page, true);
  await addPdf(
    page,
    'Pump manual.pdf',
    await createSamplePdf('Pump', [{ heading: 'Setup', paragraphs: [] }]),
  );
  await page.getByText('Pump manual').waitFor();
  await captureScreen(page, 'notes-offline-pending');
  const json = { code: 'storage_quota_exceeded', message: 'Quota exceeded' };
  await page.route('**/media?*', (route) => route.fulfill({ status: 413, json }));
  await setAirplaneMode(page, false);
  await page.getByRole('img', { name: 'Not synced' }).waitFor();
  await captureScreen(page, 'notes-rejected');
  await tapButton(page, /^Pump manual/);
  await page.getByText('Open document').waitFor();
  await captureScreen(page, 'notes-rejected-document');
  await tapButton(page, 'Back');
  await tapButton(page, 'Add to notes');
  await captureScreen(page, 'notes-create');
});

test('document upload', async ({ page, backend, launchApp }) => {
  await openNotesTab({ page, backend, launchApp });
  const session = await page.context().newCDPSession(page);
  await session.send('Network.enable');
  await session.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput: 30_000,
  });
  await addPdf(page, 'Heater-cooler manual.pdf', '%PDF-1.7\n'.padEnd(900_000));
  await page.getByText(/^Uploading… \d\d%/).waitFor();
  await captureScreen(page, 'notes-uploading');
});

test('changes from another device', async ({ page, backend, launchApp }) => {
  const folder = { type: 'folder', id: randomUUID(), data: { name: 'Archive', depth: 0 } };
  const note = buildNote({ title: 'Room 4 setup', html: '<p>Pump on the left.</p>' });
  const copy = buildNote({ title: LONG_TITLE, html: '<p>Check antithrombin.</p>', isConflictCopy: true });
  const account = await openNotesTab({ page, backend, launchApp }, ({ pushRecords }) =>
    pushRecords([folder, note, copy]),
  );
  await page.getByText('Room 4 setup').waitFor();
  await captureScreen(page, 'notes-conflict-list');
  await openNote(page, /Conflict copy/);
  await captureScreen(page, 'notes-editor-conflict-copy');
  await tapButton(page, 'Back');
  await openNote(page, /^Room 4 setup/);
  await appendText(page, ' Cell saver behind it.');
  await expect.poll(async () => JSON.stringify(await listServerNotes(account))).toContain('behind it.');
  await account.pushRecords([{ ...note, data: { ...note.data, html: '<p>Pump on the right.</p>' } }]);
  await triggerSync(page);
  await page.getByText('Show latest').waitFor();
  await captureScreen(page, 'notes-editor-replaced');
  await tapButton(page, 'Show latest');
  await expect(getNoteBody(page)).toHaveText('Pump on the right.');
  await tapButton(page, 'Back');
  await tapButton(page, /^Archive, folder/);
  await captureScreen(page, 'notes-folder-empty');
  await account.pushRecords([{ ...folder, isDeleted: true, data: null }]);
  await triggerSync(page);
  await page.getByText('This folder was deleted').waitFor();
  await captureScreen(page, 'notes-folder-deleted');
});
