import { SAMPLE_CHECKLISTS } from '@primed/dev/seed/team/checklists';
import { TEST_LOGINS } from '@primed/dev/testLogins';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { answerDialog, tapButton } from '../support/gestures';
import { checkSteps, openItem } from '../support/sharedItemSteps';
import { openTeam } from '../support/teamSteps';

const [{ title, checklistTexts }] = SAMPLE_CHECKLISTS;

test('checklist runs', async ({ page, backend, launchApp }) => {
  await launchApp(await backend.createAccount(TEST_LOGINS.member.email));
  await openTeam(page, 'Riverside Heart');
  await openItem(page, 'Checklists', title);
  await captureScreen(page, 'checklist');
  await tapButton(page, 'Start checklist');
  for (const stepCount of [1, 2, 3]) {
    await checkSteps(page, checklistTexts.slice(0, stepCount));
    await tapButton(page, 'Close');
    await tapButton(page, 'Start over');
    await answerDialog(page, 'Start over');
  }
  await checkSteps(page, checklistTexts.slice(0, 4));
  await captureScreen(page, 'checklist-run');
  await tapButton(page, 'Close');
  await page.getByText('All runs').scrollIntoViewIfNeeded();
  await captureScreen(page, 'checklist-resume');
  await tapButton(page, 'Resume');
  await checkSteps(page, checklistTexts.slice(4));
  await captureScreen(page, 'checklist-complete');
  await tapButton(page, 'Done');
  await tapButton(page, 'All runs');
  await page.getByRole('button', { name: '1 of 9 done' }).waitFor();
  await captureScreen(page, 'checklist-runs');
  await tapButton(page, /3 of 9 done/);
  await page.getByRole('button', { name: 'Delete run' }).waitFor();
  await captureScreen(page, 'checklist-past-run');
});
