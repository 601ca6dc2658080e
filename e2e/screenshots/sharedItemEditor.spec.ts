import { TEST_LOGINS } from '@primed/dev/testLogins';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import { tapButton } from '../support/gestures';
import { chooseFromItemMenu, getField, openItem } from '../support/sharedItemSteps';
import { openTeam } from '../support/teamSteps';

test.beforeEach(async ({ page, backend, launchApp }) => {
  await launchApp(await backend.createAccount(TEST_LOGINS.admin.email));
  await openTeam(page, 'Riverside Heart');
});

test('new protocol', async ({ page }) => {
  await tapButton(page, 'New protocol');
  await tapButton(page, 'Save');
  await captureScreen(page, 'item-editor-invalid');
  await getField(page, 'Title').fill('Cold agglutinins');
  await getField(page, 'Text').pressSequentially('Before bypass');
  await page.getByRole('switch', { name: 'Heading' }).click();
  await getField(page, 'Text').pressSequentially('\nAsk for the thermal amplitude');
  await page.getByRole('switch', { name: 'Numbered list' }).click();
  await getField(page, 'Text').pressSequentially('\nKeep the prime warm');
  await page.getByRole('switch', { name: 'Bold' }).click();
  await captureScreen(page, 'item-editor-toolbar');
  await page.getByRole('radio', { name: 'Preview' }).click();
  await captureScreen(page, 'item-editor-preview');
  await page.reload();
  await openTeam(page, 'Riverside Heart');
  await page.getByText('has unsaved changes').waitFor();
  await captureScreen(page, 'teams-unsaved-edit');
  await tapButton(page, 'Continue editing');
  await getField(page, 'Title').waitFor();
  await captureScreen(page, 'item-editor-restored');
});

test('attachment and review date', async ({ page }) => {
  await openItem(page, 'Protocols', 'Heparin dosing');
  await chooseFromItemMenu(page, 'Edit');
  await page.getByText('After this date').scrollIntoViewIfNeeded();
  await captureScreen(page, 'item-editor-attachment');
});

test('checklist steps', async ({ page }) => {
  await openItem(page, 'Checklists', 'ECMO transport');
  await chooseFromItemMenu(page, 'Edit');
  await getField(page, 'Step 3').click();
  await tapButton(page, 'Move up');
  await captureScreen(page, 'item-editor-steps');
});

test('schedule rows', async ({ page }) => {
  await openItem(page, 'Schedules', 'Call schedule');
  await chooseFromItemMenu(page, 'Edit');
  await getField(page, 'Title').waitFor();
  await captureScreen(page, 'item-editor-rows');
  await tapButton(page, 'Add row');
  await page.getByText('Add row').scrollIntoViewIfNeeded();
  await captureScreen(page, 'item-editor-row');
  await tapButton(page, 'First call column');
  await captureScreen(page, 'item-editor-column');
});
