import { randomUUID } from 'node:crypto';
import { createSamplePdf } from '@primed/dev/seed/createSamplePdf';
import { findGuideline } from '@primed/domain';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { tapButton } from '../support/gestures';
import { createTeam } from '../support/teamSteps';

const GUIDELINE = findGuideline('sts-anticoagulation-2018');
const GUIDELINE_SOURCE = {
  citationIndex: 3,
  kind: 'guideline',
  id: GUIDELINE.id,
  title: GUIDELINE.shortTitle,
  passage: GUIDELINE.keyPoints.flatMap(({ text }) => (text.includes('ACT') ? text : [])).join('\n\n'),
};
const TEAM_PASSAGE = 'On bypass, repeat the ACT every 30 minutes. Record each result on the pump record.';

const CITED_ANSWER = `**Keep the ACT above 480 seconds** during bypass [3].

- The test is imprecise, so the right target depends on the device [3].
- Your team’s **Heparin dosing** protocol repeats the ACT every 30 minutes [4].
- The evidence for an exact threshold is limited.`;

const TABLE_ANSWER = `| Outlet | Max gradient | Max rate |
| - | - | - |
| Below 30 °C | 10 °C | – |
| From 30 °C | 4 °C | 0.5 °C/min |

| Anticoagulant | Monitoring | Reversal | Considerations |
| - | - | - | - |
| Unfractionated heparin | ACT<br>Anti-Xa | Protamine | Needs antithrombin, and can cause thrombocytopenia |
| Bivalirudin | ACT | None | Half-life ~25 min |`;

const FORMATTED_ANSWER = `## Sample formatting
Cool to 32~34 °C for *20~30 min*, with \`CI*BSA\` at 2.4*1.9*1000.

3. >480 s
7. Platelets &ge;100 × 10<sup>9</sup>/L
   - Repeat every ~~45~~ 30 minutes

> **Note:** see the [sample page](https://example.test).

- [x] Circuit de-aired
- [ ] Sensors armed`;

/** Stores a chat of one turn. Its title is `question`. */
async function pushChat(account, question, answer) {
  const chatId = randomUUID();
  const createdAt = new Date(Date.now() - 2000).toISOString();
  const message = { chatId, status: 'done', createdAt };
  const answeredAt = new Date(Date.now() - 1000).toISOString();
  await account.pushRecords([
    { type: 'chat', id: chatId, data: { title: question, source: 'general', createdAt } },
    { type: 'message', data: { ...message, role: 'user', text: question } },
    {
      type: 'message',
      data: { ...message, role: 'assistant', finishReason: 'complete', createdAt: answeredAt, ...answer },
    },
  ]);
}

function buildTeamSource({ id, teamId, title, version }, overrides) {
  return { kind: 'teamItem', id, teamId, title, version, passage: TEAM_PASSAGE, ...overrides };
}

async function captureChat(page, question, name) {
  await tapButton(page, 'History');
  await page.getByRole('button', { name: question }).click();
  await page.getByText('Educational reference').waitFor();
  await captureScreen(page, name);
}

async function captureSourceSheet(page, displayNumber, name) {
  await page.getByRole('button', { name: `Source ${displayNumber}:` }).click();
  await page.getByRole('dialog').waitFor();
  await captureScreen(page, name);
  await page.getByLabel('Dismiss sheet').click({ position: { x: 10, y: 10 } });
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

test('cited sources', async ({ page, backend, launchApp }) => {
  const { admin, createItem } = await createTeam(backend, 'Riverside Heart');
  const pages = ['Before bypass', 'On bypass'].map((heading) => ({ heading, paragraphs: [TEAM_PASSAGE] }));
  const fileUrl = await admin.uploadFile(await createSamplePdf('Heparin dosing', pages));
  const item = await createItem({ title: 'Heparin dosing', fileUrl, fileName: 'Heparin.pdf' });
  const sources = [GUIDELINE_SOURCE, buildTeamSource(item, { citationIndex: 4, pageNumber: 2 })];
  await pushChat(admin, 'Target ACT on CPB?', { text: CITED_ANSWER, sources });
  await launchApp(admin);

  await captureChat(page, 'Target ACT on CPB?', 'sources-answer');
  await captureSourceSheet(page, 1, 'sources-sheet-guideline');
  await captureSourceSheet(page, 2, 'sources-sheet-pdf');
});

test('outdated sources', async ({ page, backend, launchApp }) => {
  const { admin, path, createItem, updateItem } = await createTeam(backend, 'Riverside Heart');
  const body = '## On bypass\n\n| Test | Interval |\n| - | - |\n| ACT | **30 min** |';
  const changedItem = await createItem({ title: 'Heparin dosing', body });
  await updateItem(changedItem, { body: 'Repeat the ACT every 20 minutes.' });
  const deletedItem = await createItem({
    title: 'Point-of-care anticoagulation testing in the hybrid operating room',
  });
  await admin.sendRequest('DELETE', `${path}/items/${deletedItem.id}`);
  const formerItem = { id: randomUUID(), teamId: randomUUID(), title: 'ACT devices', version: 2 };
  await pushChat(admin, 'How often is the ACT repeated?', {
    text: '**Repeat the ACT every 30 minutes** and keep it over 450 seconds [1][2].\n\nDevices differ [3].',
    sources: [
      buildTeamSource(changedItem, { citationIndex: 1, passage: body }),
      buildTeamSource(deletedItem, { citationIndex: 2 }),
      buildTeamSource(formerItem, { citationIndex: 3, passage: '' }),
    ],
  });
  await launchApp(admin);

  await captureChat(page, 'How often is the ACT repeated?', 'sources-outdated');
  await captureSourceSheet(page, 1, 'sources-sheet-changed');
  await captureSourceSheet(page, 2, 'sources-sheet-deleted');
  await captureSourceSheet(page, 3, 'sources-sheet-former-team');
});

test('formatting, further reading and a stopped answer', async ({ page, backend, launchApp }) => {
  const account = await backend.createAccount();
  await pushChat(account, 'Show two tables', { text: TABLE_ANSWER });
  await pushChat(account, 'Show all formatting', { text: FORMATTED_ANSWER });
  await pushChat(account, 'How is VA ECMO weaned?', {
    text: '**Flow is reduced in steps under echocardiography.** This is general knowledge, and practice varies.',
    furtherReadingIds: ['elso-va-2021', 'postcardiotomy-ecls-2020'],
  });
  await pushChat(account, 'Target ACT on CPB?', {
    text: CITED_ANSWER.slice(0, 160),
    finishReason: 'stopped',
    sources: [GUIDELINE_SOURCE],
  });
  await launchApp(account);

  await captureChat(page, 'Show two tables', 'sources-markdown-tables');
  await captureChat(page, 'Show all formatting', 'sources-markdown-blocks');
  await captureChat(page, 'How is VA ECMO weaned?', 'sources-further-reading');
  await captureChat(page, 'Target ACT on CPB?', 'sources-stopped');
});
