import { TEST_LOGINS } from '@primed/dev/testLogins';
import { captureScreen } from '../support/captureScreen';
import { test } from '../support/fixtures';
import {
  answerDialog,
  chooseFromSheet,
  openTab,
  pressAndHold,
  setAirplaneMode,
  tapButton,
} from '../support/gestures';
import { chooseFromTeamMenu, createTeam, openTeam } from '../support/teamSteps';

const LONG_NAME = 'Northside University Teaching Hospital Cardiothoracic Perfusion';

function dismissSheet(page) {
  return page.getByRole('button', { name: 'Dismiss sheet' }).click({ position: { x: 10, y: 10 } });
}

test('first team', async ({ page, backend, launchApp }) => {
  await launchApp(await backend.createAccount());
  await openTab(page, 'Team');
  await captureScreen(page, 'teams-empty');
  await tapButton(page, /Join with a code/);
  await page.getByLabel('Invite code').fill('7kqm4');
  await captureScreen(page, 'teams-join');
  await page.getByLabel('Invite code').fill('7kqm-4xrd');
  await tapButton(page, 'Join team');
  await page.getByText('That code isn’t valid').waitFor();
  await captureScreen(page, 'teams-join-invalid');
  await tapButton(page, 'Back');
  await tapButton(page, /Create a team/);
  await page.getByLabel('Team name').fill('Northside ECMO');
  await captureScreen(page, 'teams-create');
  await answerDialog(page, 'Create');
  await page.getByText('No protocols yet').waitFor();
  await captureScreen(page, 'teams-tab-empty');
  await chooseFromTeamMenu(page, 'Invites');
  await page.getByText('No open invites').waitFor();
  await captureScreen(page, 'teams-invites-empty');
  await setAirplaneMode(page, true);
  await captureScreen(page, 'teams-invites-offline');
});

test('sample team', async ({ page, backend, launchApp }) => {
  await launchApp(await backend.createAccount(TEST_LOGINS.admin.email));
  await openTeam(page, 'Riverside Heart');
  await page.getByText('Available offline').waitFor();
  await captureScreen(page, 'teams-protocols');
  await openTab(page, 'Checklists');
  await captureScreen(page, 'teams-checklists');
  await page.getByRole('searchbox').fill('ecmo');
  await page.getByText('ECMO cart').first().waitFor();
  await captureScreen(page, 'teams-search');
  await page.getByRole('searchbox').fill('zebra');
  await page.getByText('No matches').waitFor();
  await captureScreen(page, 'teams-search-empty');
  await tapButton(page, 'More actions');
  await captureScreen(page, 'teams-menu');
  await chooseFromSheet(page, 'Leave team');
  await captureScreen(page, 'teams-last-admin');
});

test('invites and members', async ({ page, backend, launchApp }) => {
  const team = await createTeam(backend, 'Northside ECMO');
  await team.admin.sendRequest('PATCH', '/me', { credential: 'CCP' });
  for (const name of ['Perfusionist A', 'Perfusionist B', 'Mechanical Circulatory Support Coordinator'])
    await team.addMember(name);
  await launchApp(team.admin);
  await openTeam(page, team.name);
  await tapButton(page, 'Invite');
  await tapButton(page, 'Get a new code');
  await page.getByText('25 uses left').waitFor();
  await captureScreen(page, 'teams-invite');
  await dismissSheet(page);
  await chooseFromTeamMenu(page, 'Invites');
  await captureScreen(page, 'teams-invites');
  await tapButton(page, /25 uses left/);
  await captureScreen(page, 'teams-invite-revocable');
  await dismissSheet(page);
  await tapButton(page, 'Back');
  await chooseFromTeamMenu(page, 'Members');
  await captureScreen(page, 'teams-members');
  await setAirplaneMode(page, true);
  await tapButton(page, /Perfusionist A/);
  await captureScreen(page, 'teams-member-menu-offline');
});

test('updates and removal', async ({ page, backend, launchApp }) => {
  const team = await createTeam(backend, LONG_NAME);
  const member = await team.addMember('Perfusionist A');
  await member.sendRequest('POST', '/teams', { name: 'Northside ECMO' });
  const item = await team.createItem({ title: 'Heparin dosing', reviewDueDate: '2020-01-01' });
  await team.createItem({ title: 'Protamine reversal' });
  await launchApp(member);
  await openTeam(page, team.name);
  await page.getByText('Available offline').waitFor();
  await setAirplaneMode(page, true);
  await team.updateItem(item, { body: 'Repeat the ACT every 20 minutes.' });
  await team.createItem({
    title: 'Antegrade cerebral perfusion during deep hypothermic circulatory arrest in adults',
  });
  await team.createItem({ kind: 'policy', title: 'On-call response' });
  await setAirplaneMode(page, false);
  await page.getByText('Updated', { exact: true }).waitFor();
  await captureScreen(page, 'teams-member-updates');
  await tapButton(page, 'Back');
  await captureScreen(page, 'teams-list');
  await setAirplaneMode(page, true);
  await captureScreen(page, 'teams-list-offline');
  await page.getByRole('button', { name: team.name }).click();
  await team.admin.sendRequest('DELETE', `${team.path}/members/${member.user.id}`);
  await setAirplaneMode(page, false);
  await page.getByText('You’re no longer in this team').waitFor();
  await captureScreen(page, 'teams-removed');
});

test('failed first download', async ({ page, backend, launchApp }) => {
  await page.route('**/item-changes*', (route) => route.abort());
  await launchApp(await backend.createAccount(TEST_LOGINS.member.email));
  await openTeam(page, 'Riverside Heart');
  await page.getByText('Not on this phone yet').waitFor();
  await captureScreen(page, 'teams-not-downloaded');
  await page.unrouteAll();
  await page.route('**/media/*', (route) => route.abort());
  await page.getByText('files left to download').scrollIntoViewIfNeeded({ timeout: 60_000 });
  await captureScreen(page, 'teams-files-missing');
});

test('queued and rejected edits', async ({ page, backend, launchApp }) => {
  const team = await createTeam(backend, 'Northside ECMO');
  const editedItem = await team.createItem({ title: 'Heparin dosing' });
  const deletedItem = await team.createItem({ title: 'Protamine reversal' });
  await launchApp(team.admin);
  await openTeam(page, team.name);
  await page.getByText('Available offline').waitFor();
  await setAirplaneMode(page, true);
  await pressAndHold(page.getByRole('button', { name: deletedItem.title }));
  await chooseFromSheet(page, 'Delete');
  await answerDialog(page, 'Delete');
  await pressAndHold(page.getByRole('button', { name: editedItem.title }));
  await chooseFromSheet(page, 'Edit');
  await page.getByRole('textbox', { name: 'Title' }).fill('Heparin dosing and ACT');
  await tapButton(page, 'Save');
  await page.getByRole('img', { name: 'Waiting to sync' }).waitFor();
  await captureScreen(page, 'teams-edit-pending');
  await team.updateItem(editedItem, {});
  await team.updateItem(deletedItem, {});
  await setAirplaneMode(page, false);
  await page.getByRole('button', { name: /Version 2.*Draft/ }).waitFor();
  await captureScreen(page, 'teams-edit-rejected');
  await tapButton(page, 'Back');
  await captureScreen(page, 'teams-list-rejected');
});
