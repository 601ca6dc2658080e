import { createSamplePdf } from '@primed/dev/seed/createSamplePdf';
import { FOOTER, selectTeamSource, sendQuestion } from '../support/askSteps';
import { expect, test } from '../support/fixtures';
import { openTab, tapButton } from '../support/gestures';
import { getNoteBody } from '../support/noteSteps';
import { createTeam } from '../support/teamSteps';

const PDF_PAGES = [
  { heading: 'Purpose', paragraphs: ['This document applies to adults.'] },
  { heading: 'Loading', paragraphs: ['The heparin loading dose is 350 units per kg.'] },
  { heading: 'Approval', paragraphs: ['Signed by the chief perfusionist.'] },
];

test('a citation badge shows its passage and opens the PDF at that page', async ({
  page,
  backend,
  launchApp,
}) => {
  const { admin, createItem } = await createTeam(backend, 'Lakeside');
  const fileUrl = await admin.uploadFile(await createSamplePdf('Lakeside', PDF_PAGES));
  await createItem({ title: 'Heparin dosing', body: '', fileUrl, fileName: 'protocol.pdf' });
  await launchApp(admin);
  await selectTeamSource(page, 'Lakeside');
  await sendQuestion(page, 'What is our heparin loading dose?');

  await tapButton(page.getByText(/350 units per kg/), /^Citation/);
  await expect(page.getByRole('dialog')).toContainText('The heparin loading dose is 350 units per kg.');
  await tapButton(page, 'Open at page 2');

  await expect(page.getByText('Page 2 of 3')).toBeVisible();
});

test('an answer saved to notes opens in the editor with its sources and the footer', async ({
  page,
  backend,
  launchApp,
}) => {
  await launchApp(await backend.createAccount());
  await sendQuestion(page, 'Target ACT on CPB?');

  await tapButton(page, 'Save to notes');
  await openTab(page, 'Notes');
  await tapButton(page, /^Target ACT on CPB/);

  await expect(getNoteBody(page)).toContainText('480 seconds');
  await expect(getNoteBody(page)).toContainText('[1] Anticoagulation during CPB');
  await expect(getNoteBody(page)).toContainText(FOOTER);
});
