import { expect, test } from '../support/fixtures';
import { answerDialog, openTab, tapButton } from '../support/gestures';
import { checkSteps, chooseFromItemMenu, getField, openItem, runOffline } from '../support/sharedItemSteps';
import { createTeam, openTeam } from '../support/teamSteps';

test('a member sees the words that an admin changed offline', async ({
  page,
  secondPhone,
  backend,
  launchApp,
}) => {
  const team = await createTeam(backend, 'Northside ECMO');
  await team.createItem({ title: 'Pump flow', body: 'Keep the index at **2.4** or more.' });
  await Promise.all([launchApp(team.admin), launchApp(await team.addMember('Perfusionist A'), secondPhone)]);
  for (const phone of [page, secondPhone]) {
    await openTeam(phone, team.name);
    await openItem(phone, 'Protocols', 'Pump flow');
  }

  await runOffline(secondPhone, async () => {
    await runOffline(page, async () => {
      await chooseFromItemMenu(page, 'Edit');
      await getField(page, 'Text').fill('Keep the index at **2.6** or more.');
      await tapButton(page, 'Save');
      await page.getByText('with your unsent changes').waitFor();
    });
    await page.getByText('Version 2 · updated today').waitFor();
  });

  await expect(secondPhone.getByLabel('Keep the index at removed: 2.4, added: 2.6, or more.')).toBeVisible();
});

test('an admin enters a schedule row by row', async ({ page, backend, launchApp }) => {
  const team = await createTeam(backend, 'Northside ECMO');
  await launchApp(team.admin);
  await openTeam(page, team.name);
  await openTab(page, 'Schedules');

  await page.getByRole('button', { name: 'New schedule' }).first().click();
  await getField(page, 'Title').fill('January call');
  for (const name of ['Perfusionist A', 'Perfusionist B']) {
    await tapButton(page, 'Add row');
    await getField(page, 'First call').fill(name);
  }
  await tapButton(page, 'Save');

  await expect
    .poll(async () => (await team.admin.sendRequest('GET', `${team.path}/items`))[0]?.body ?? '')
    .toMatch(
      /^\| Date \| First call \| Second call \|\n.+\n\| .+\d{4} \| Perfusionist A \|.+\n\| .+\d{4} \| Perfusionist B \|/,
    );
});

test('an unsaved edit is continued after a restart', async ({ page, backend, launchApp }) => {
  const team = await createTeam(backend, 'Northside ECMO');
  await team.createItem({ title: 'Heparin dosing' });
  await launchApp(team.admin);
  await openTeam(page, team.name);
  await openItem(page, 'Protocols', 'Heparin dosing');
  await chooseFromItemMenu(page, 'Edit');
  await getField(page, 'Text').fill('Repeat the ACT every 20 minutes.');
  await page.getByRole('radio', { name: 'Preview' }).click();

  await page.reload();
  await openTeam(page, team.name);
  await tapButton(page, 'Continue editing');
  await tapButton(page, 'Save');

  await expect
    .poll(() => team.admin.sendRequest('GET', `${team.path}/items`))
    .toMatchObject([{ version: 2, body: 'Repeat the ACT every 20 minutes.' }]);
});

test('an admin restores an earlier version', async ({ page, backend, launchApp }) => {
  const team = await createTeam(backend, 'Northside ECMO');
  const item = await team.createItem({ title: 'Heparin dosing', body: 'Repeat the ACT every 30 minutes.' });
  await team.updateItem(item, { body: 'Repeat the ACT every 300 minutes.' });
  await launchApp(team.admin);
  await openTeam(page, team.name);
  await openItem(page, 'Protocols', 'Heparin dosing');

  await chooseFromItemMenu(page, 'Version history');
  await tapButton(page, /^Version 1/);
  await tapButton(page, 'Restore this version');
  await answerDialog(page, 'Restore');

  await expect(page.getByText('Version 3 · updated today')).toBeVisible();
  await expect(page.getByText('Repeat the ACT every 30 minutes.')).toBeVisible();
});

test('a checklist run is resumed and completed after a restart', async ({ page, backend, launchApp }) => {
  const team = await createTeam(backend, 'Northside ECMO');
  const items = ['Occlusions set', 'Circuit de-aired'].map((text, order) => ({
    id: `step${order}`,
    text,
    order,
  }));
  await team.createItem({ kind: 'checklist', title: 'Pre-bypass', items });
  await launchApp(team.admin);
  await openTeam(page, team.name);
  await openItem(page, 'Checklists', 'Pre-bypass');
  await tapButton(page, 'Start checklist');
  await checkSteps(page, ['Occlusions set']);

  await page.reload();
  await openTeam(page, team.name);
  await openItem(page, 'Checklists', 'Pre-bypass');
  await tapButton(page, 'Resume');
  await checkSteps(page, ['Circuit de-aired']);
  await tapButton(page, 'Done');

  await expect(page.getByRole('button', { name: /2 of 2 done Complete/ })).toBeVisible();
});
