import { generateCases } from '@primed/dev/seed/generateCases';
import { captureScreen } from '../support/captureScreen';
import { buildCpbCases, chooseMenuAction, openLogbook, selectRadio } from '../support/certificationSteps';
import { test } from '../support/fixtures';
import { answerDialog, chooseFromSheet, tapButton } from '../support/gestures';

const ABCP_PROFILE = { credential: 'CCP', certificationGoal: { kind: 'abcpRecertification' } };

function scrollToTop(locator) {
  return locator.evaluate((element) => element.scrollIntoView());
}

test('choosing a goal', async ({ page, backend, launchApp }) => {
  const cases = [
    ...buildCpbCases(19),
    ...buildCpbCases(16, { role: 'assist' }),
    ...buildCpbCases(1, { isObserved: true }),
  ];
  await openLogbook({ page, backend, launchApp }, { cases });
  await tapButton(page, 'Stats');
  await captureScreen(page, 'certification-invitation');
  await tapButton(page, /^Track your certification/);
  await selectRadio(page, 'Custom goal');
  await tapButton(page, 'Save goal');
  await scrollToTop(page.getByText('Enter a whole number'));
  await captureScreen(page, 'certification-goal-invalid');
  await selectRadio(page, 'ABCP recertification');
  await captureScreen(page, 'certification-goal');
  await tapButton(page, 'Save goal');
  await page.getByText('6 cases to go').waitFor();
  await captureScreen(page, 'certification-card');
  await tapButton(page, /6 cases to go/);
  await page.getByText('19 of 25').waitFor();
  await captureScreen(page, 'certification-progress');
  await selectRadio(page, 'Not counted');
  await scrollToTop(page.getByRole('button', { name: /Over limit/ }));
  await captureScreen(page, 'certification-not-counted');
  await tapButton(page, /^How cases count/);
  await captureScreen(page, 'certification-rules');
});

test('filing in July', async ({ page, backend, launchApp }) => {
  await page.clock.setSystemTime('2025-07-10T12:00');
  await openLogbook(
    { page, backend, launchApp },
    { cases: buildCpbCases(44, { date: '2025-03-14' }), profile: ABCP_PROFILE },
  );
  await tapButton(page, 'Stats');
  await tapButton(page, /40 cases to go/);
  await page.getByText('0 of 25').waitFor();
  await captureScreen(page, 'certification-july');
  await tapButton(page, 'View that year');
  await page.getByText('Goal reached').waitFor();
  await captureScreen(page, 'certification-reached');
  await tapButton(page, /^Period:/);
  await captureScreen(page, 'certification-periods');
});

test('exam eligibility', async ({ page, backend, launchApp }) => {
  const cases = buildCpbCases(52, { role: 'student' }).map((data, index) => ({
    ...data,
    isPediatric: index % 9 === 0,
  }));
  await openLogbook(
    { page, backend, launchApp },
    { cases, profile: { certificationGoal: { kind: 'abcpExamEligibility' } } },
  );
  await tapButton(page, 'Stats');
  await tapButton(page, /23 cases to go/);
  await page.getByText('52 of 75', { exact: true }).waitFor();
  await captureScreen(page, 'certification-exam');
  await scrollToTop(page.getByRole('heading', { name: 'Cases', exact: true }));
  await captureScreen(page, 'certification-counted');
  await chooseMenuAction(page, 'Remove goal');
  await captureScreen(page, 'certification-remove');
  await answerDialog(page, 'Remove');
  await captureScreen(page, 'certification-no-goal');
});

test('report', async ({ page, backend, launchApp }) => {
  await openLogbook({ page, backend, launchApp }, { cases: generateCases(62, 1), profile: ABCP_PROFILE });
  await tapButton(page, 'Stats');
  await tapButton(page, 'Share a report');
  await page.getByText('Paper size').waitFor();
  await captureScreen(page, 'report');
  await page.getByLabel('Name').fill('');
  await tapButton(page, 'Share PDF');
  await tapButton(page, /^Period:/);
  await chooseFromSheet(page, 'Last cycle');
  await captureScreen(page, 'report-invalid');
});
