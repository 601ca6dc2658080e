import { generateCases } from '@primed/dev/seed/generateCases';
import { expect, test } from '../support/fixtures';
import { answerDialog, openTab, setAirplaneMode, swipeLeft, tapButton } from '../support/gestures';

async function openNewCase(page) {
  await openTab(page, 'Logbook');
  await tapButton(page, 'Log a case');
}

function fillField(page, name, text) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

test('acceptance 3: a case saved in airplane mode reaches a second phone after reconnecting', async ({
  page,
  secondPhone,
  backend,
  launchApp,
}) => {
  const account = await backend.createAccount();
  await launchApp(account);
  await setAirplaneMode(page, true);

  await openNewCase(page);
  await fillField(page, 'Operation', 'CABG x3');
  await tapButton(page, 'Save case');

  const row = page.getByRole('button', { name: 'CPB · CABG x3' });
  await expect(row).toHaveAccessibleName(/Waiting to sync/);
  await setAirplaneMode(page, false);
  await expect(row).not.toHaveAccessibleName(/Waiting to sync/);
  await launchApp(await backend.createAccount(account.user.email), secondPhone);
  await openTab(secondPhone, 'Logbook');
  await expect(secondPhone.getByRole('button', { name: 'CPB · CABG x3' })).toBeVisible();
});

test.describe('in a new case', () => {
  test.beforeEach(async ({ page, backend, launchApp }) => {
    await launchApp(await backend.createAccount());
    await openNewCase(page);
  });

  test('acceptance 4: a cross-clamp time above the CPB time blocks Save with an error', async ({ page }) => {
    await fillField(page, 'CPB time', '90');
    await fillField(page, 'Cross-clamp', '120');

    await expect(page.getByRole('alert')).toHaveText('Cross-clamp can’t be longer than CPB (90 min).');
    await expect(page.getByRole('button', { name: 'Save case' })).toBeDisabled();
  });

  test('acceptance 5: a case reference like a record number warns and blocks Save', async ({ page }) => {
    await fillField(page, 'Case reference', 'MRN1234567');

    await expect(page.getByRole('alert')).toContainText('looks like a medical record number');
    await expect(page.getByRole('button', { name: 'Save case' })).toBeDisabled();
  });
});

test('a case saved from a filtered and scrolled list comes into view', async ({
  page,
  backend,
  launchApp,
}) => {
  const account = await backend.createAccount();
  await account.pushRecords(generateCases(80, 300).map((data) => ({ type: 'case', data })));
  await launchApp(account);
  await openTab(page, 'Logbook');
  const typeChip = page.getByRole('checkbox', { name: 'CPB' });
  await typeChip.click();
  await page.mouse.wheel(0, 1500);
  await expect(typeChip).not.toBeInViewport();

  await tapButton(page, 'Log a case');
  await page.getByRole('radio', { name: 'VAD' }).click();
  await fillField(page, 'Operation', 'Pump exchange');
  await tapButton(page, 'Save case');

  await expect(page.getByRole('button', { name: 'VAD · Pump exchange' })).toBeInViewport();
});

test('swiping a case deletes it after confirmation', async ({ page, backend, launchApp }) => {
  await launchApp(await backend.createAccount());
  await openNewCase(page);
  await tapButton(page, 'Save case');

  await swipeLeft(page.getByRole('button', { name: /^CPB/ }));
  await tapButton(page, 'Delete');
  await answerDialog(page, 'Delete');

  await expect(page.getByRole('heading', { name: 'No cases yet' })).toBeVisible();
});
