import { chooseFromSheet, openTab, tapButton } from './gestures';

/** Creates a team with a new account as its admin. The returned functions send requests as that admin. */
export async function createTeam(backend, name) {
  const admin = await backend.createAccount();
  await admin.sendRequest('PATCH', '/me', { displayName: 'Chief Perfusionist' });
  const { id } = await admin.sendRequest('POST', '/teams', { name });
  const path = `/teams/${id}`;
  return {
    name,
    path,
    admin,
    createItem: (fields) =>
      admin.sendRequest('POST', `${path}/items`, {
        kind: 'protocol',
        body: 'Draw a baseline ACT.',
        ...fields,
      }),
    updateItem: (item, fields) =>
      admin.sendRequest('PUT', `${path}/items/${item.id}`, { ...item, updatedAt: undefined, ...fields }),

    async addMember(displayName) {
      const member = await backend.createAccount();
      await member.sendRequest('PATCH', '/me', { displayName });
      const { code } = await admin.sendRequest('POST', `${path}/invites`);
      await member.sendRequest('POST', '/invites/join', { code });
      return member;
    },
  };
}

export async function openTeam(page, name) {
  await openTab(page, 'Team');
  await page.getByRole('button', { name }).click();
}

export async function chooseFromTeamMenu(page, label) {
  await tapButton(page, 'More actions');
  await chooseFromSheet(page, label);
}
