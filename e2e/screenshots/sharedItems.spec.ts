import { createSamplePdf } from '@primed/dev/seed/createSamplePdf';
import { SAMPLE_PROTOCOLS } from '@primed/dev/seed/team/protocols';
import { formatTable } from '@primed/dev/seed/team/sampleItem';
import { TEST_LOGINS } from '@primed/dev/testLogins';
import dayjs from 'dayjs';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { answerDialog, chooseFromSheet, tapButton } from '../support/gestures';
import { chooseFromItemMenu, getField, openItem, runOffline } from '../support/sharedItemSteps';
import { createTeam, openTeam } from '../support/teamSteps';

const [{ title, versions, pdf }] = SAMPLE_PROTOCOLS;

/** Opens a protocol as an admin other than its author. */
async function openProtocol({ page, backend, launchApp }, pdfContent, fields = {}) {
  const team = await createTeam(backend, 'Northside ECMO');
  const reader = await team.addMember('Perfusionist A');
  await team.admin.sendRequest('PATCH', `${team.path}/members/${reader.user.id}`, { role: 'admin' });
  const fileUrl = await team.admin.uploadFile(pdfContent);
  const item = await team.createItem({
    title,
    body: versions[2].body,
    fileUrl,
    fileName: pdf.fileName,
    ...fields,
  });
  await launchApp(reader);
  await openTeam(page, team.name);
  await openItem(page, 'Protocols', item.title);
  return { team, item };
}

test('changes and history', async ({ page, backend, launchApp }) => {
  const { team, item } = await openProtocol(
    { page, backend, launchApp },
    await createSamplePdf(title, pdf.pages),
  );
  await runOffline(page, () => team.updateItem(item, { body: versions[3].body }));
  await page.getByText('Changed since you last read it').waitFor();
  await captureScreen(page, 'item-changed');
  await runOffline(page, async () => {
    await team.updateItem(item, { title: `${title} for adults`, body: versions[0].body, fileUrl: null });
    await tapButton(page, 'History');
    await page.getByText('History needs a connection').waitFor();
    await captureScreen(page, 'item-history-offline');
  });
  await page.getByText('Current', { exact: true }).waitFor();
  await captureScreen(page, 'item-history');
  for (const version of [3, 2]) {
    await tapButton(page, new RegExp(`^Version ${version}`));
    await page.getByText('Changed in this version').waitFor();
    await captureScreen(page, `item-version-${version}`);
    await tapButton(page, 'Back');
  }
});

test('warnings, drafts and deletion', async ({ page, backend, launchApp }) => {
  const fields = { body: 'Repeat the ACT every 45 minutes.', reviewDueDate: '2026-03-01' };
  const { team, item } = await openProtocol(
    { page, backend, launchApp },
    Buffer.from('%PDF-1.7 damaged'),
    fields,
  );
  await captureScreen(page, 'item-warnings');
  await runOffline(page, async () => {
    await tapButton(page, 'More actions');
    await captureScreen(page, 'item-menu');
    await chooseFromSheet(page, 'Edit');
    await getField(page, 'Text').fill('Repeat the ACT every 20 minutes.');
    await tapButton(page, 'Save');
    await page.getByText('with your unsent changes').waitFor();
    await captureScreen(page, 'item-pending');
    await team.updateItem(item, { reviewDueDate: null });
  });
  await page.getByText('Your edit wasn’t shared').waitFor();
  await captureScreen(page, 'item-draft');
  await tapButton(page, 'Reopen');
  await getField(page, 'Text').waitFor();
  await captureScreen(page, 'item-editor-outdated');
  await tapButton(page, 'Close');
  await tapButton(page, 'Discard');
  await answerDialog(page, 'Discard');
  await chooseFromItemMenu(page, 'Delete');
  await captureScreen(page, 'item-delete');
  await answerDialog(page, 'Cancel');
  await runOffline(page, () => team.admin.sendRequest('DELETE', `${team.path}/items/${item.id}`));
  await page.getByText('No longer available').waitFor();
  await captureScreen(page, 'item-deleted');
});

test('equipment list', async ({ page, backend, launchApp }) => {
  await launchApp(await backend.createAccount(TEST_LOGINS.member.email));
  await openTeam(page, 'Riverside Heart');
  await openItem(page, 'Equipment', 'Pumps and consoles');
  await captureScreen(page, 'item-equipment');
});

test('long schedule', async ({ page, backend, launchApp }) => {
  const team = await createTeam(backend, 'Northside ECMO');
  const names = ['Chief Perfusionist', 'Perfusionist A', 'Pediatric ECMO Coordinator'];
  const rows = Array.from({ length: 30 }, (_, index) => [
    dayjs()
      .add(index - 7, 'day')
      .format('ddd, MMM D, YYYY'),
    names[index % 3],
    names[(index + 1) % 3],
  ]);
  const body = formatTable(['Date', 'First call', 'Second call'], rows);
  await team.createItem({ kind: 'schedule', title: 'Call schedule', body });
  await launchApp(await team.addMember(names[1]));
  await openTeam(page, team.name);
  await openItem(page, 'Schedules', 'Call schedule');
  await captureScreen(page, 'item-schedule');
});
