import { buildCpbCases, chooseMenuAction, openLogbook, selectRadio } from '../support/certificationSteps';
import { expect, test } from '../support/fixtures';
import { answerDialog, setAirplaneMode, tapButton } from '../support/gestures';

test('a goal chosen offline shows which cases count, and syncs later', async ({
  page,
  backend,
  launchApp,
}) => {
  const cases = [...buildCpbCases(19), ...buildCpbCases(16, { role: 'assist' })];
  const account = await openLogbook({ page, backend, launchApp }, { cases });
  await setAirplaneMode(page, true);

  await tapButton(page, 'Stats');
  await tapButton(page, /^Track your certification/);
  await selectRadio(page, 'ABCP recertification');
  await tapButton(page, 'Save goal');
  await tapButton(page, /6 cases to go/);
  await selectRadio(page, 'Not counted (1)');

  await expect(page.getByText('19 of 25')).toBeVisible();
  await expect(page.getByRole('button', { name: /Over limit/ })).toBeVisible();
  await setAirplaneMode(page, false);
  await expect
    .poll(() => account.sendRequest('GET', '/me'))
    .toMatchObject({ certificationGoal: { kind: 'abcpRecertification' } });
});

test('a goal is changed to a custom one and then removed', async ({ page, backend, launchApp }) => {
  const profile = { certificationGoal: { kind: 'ebcpRenewal' } };
  await openLogbook({ page, backend, launchApp }, { cases: buildCpbCases(3), profile });
  await tapButton(page, 'Stats');
  await tapButton(page, /37 cases to go/);

  await chooseMenuAction(page, 'Change goal');
  await selectRadio(page, 'Custom goal');
  await page.getByLabel('Number of cases').fill('3');
  await tapButton(page, 'Save goal');
  await expect(page.getByText('Goal reached').filter({ visible: true })).toBeVisible();
  await chooseMenuAction(page, 'Remove goal');
  await answerDialog(page, 'Remove');

  await expect(page.getByRole('button', { name: 'Choose a goal', exact: true })).toBeVisible();
});
