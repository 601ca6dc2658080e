import { expect, test } from '../support/fixtures';
import { answerDialog, chooseFromSheet, openTab, setAirplaneMode, tapButton } from '../support/gestures';
import { chooseFromTeamMenu, createTeam, openTeam } from '../support/teamSteps';

test('acceptance 10: a second account joins with an invite code and sees Protocols read-only', async ({
  page,
  secondPhone,
  backend,
  launchApp,
}) => {
  const team = await createTeam(backend, 'Northside ECMO');
  await team.createItem({ title: 'Heparin dosing', body: 'Repeat the ACT every 30 minutes.' });
  await Promise.all([launchApp(team.admin), launchApp(await backend.createAccount(), secondPhone)]);

  await openTeam(page, team.name);
  await tapButton(page, 'Invite');
  const code = await page
    .getByRole('dialog')
    .getByText(/^\w{4} \w{4}$/)
    .innerText();
  await openTab(secondPhone, 'Team');
  await tapButton(secondPhone, /Join with a code/);
  await secondPhone.getByLabel('Invite code').pressSequentially(code.toLowerCase());
  await tapButton(secondPhone, 'Join team');

  const protocolRow = secondPhone.getByRole('button', { name: 'Heparin dosing' });
  await expect(protocolRow).toBeVisible();
  await expect(secondPhone.getByRole('tab', { name: 'Protocols', selected: true })).toBeVisible();
  await expect(secondPhone.getByRole('button', { name: /^(New protocol|Invite)$/ })).toHaveCount(0);
  await protocolRow.click();
  await expect(secondPhone.getByText('Repeat the ACT every 30 minutes.')).toBeVisible();
  await expect(secondPhone.getByRole('button', { name: 'Edit' })).toHaveCount(0);
});

test('the last admin leaves after promoting a member', async ({ page, backend, launchApp }) => {
  const team = await createTeam(backend, 'Northside ECMO');
  const member = await team.addMember('Perfusionist A');
  await launchApp(team.admin);
  await openTeam(page, team.name);

  await chooseFromTeamMenu(page, 'Leave team');
  await expect(page.getByText('Make someone else an admin before you leave.')).toBeVisible();
  await answerDialog(page, 'Choose admin');
  await tapButton(page, /Perfusionist A/);
  await chooseFromSheet(page, 'Make admin');
  await page.getByText('Admins · 2').waitFor();
  await tapButton(page, 'Leave team');
  await answerDialog(page, 'Leave');

  await expect(page.getByRole('heading', { name: 'No teams yet' })).toBeVisible();
  expect(await member.sendRequest('GET', team.path)).toMatchObject({ role: 'admin', memberCount: 1 });
});

test('a member searches all kinds of items offline', async ({ page, backend, launchApp }) => {
  const team = await createTeam(backend, 'Northside ECMO');
  await team.createItem({ title: 'Heparin dosing' });
  await team.createItem({ kind: 'equipment', title: 'ECMO cart', body: 'Spare oxygenator' });
  await launchApp(await team.addMember('Perfusionist A'));
  await openTeam(page, team.name);
  await page.getByText('Available offline').waitFor();

  await setAirplaneMode(page, true);
  await page.getByRole('searchbox').fill('oxygen');

  await expect(page.getByRole('button', { name: 'ECMO cart' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Heparin dosing' })).toHaveCount(0);
});

test('an admin revokes an invite', async ({ page, backend, launchApp }) => {
  const team = await createTeam(backend, 'Northside ECMO');
  await team.admin.sendRequest('POST', `${team.path}/invites`);
  await launchApp(team.admin);
  await openTeam(page, team.name);

  await chooseFromTeamMenu(page, 'Invites');
  await tapButton(page, /25 uses left/);
  await chooseFromSheet(page, 'Revoke');
  await answerDialog(page, 'Revoke');

  await expect(page.getByText('No open invites')).toBeVisible();
  expect(await team.admin.sendRequest('GET', `${team.path}/invites`)).toEqual([]);
});
