export function buildItem(fields = {}) {
  return { kind: 'protocol', title: 'Heparin dosing', body: 'Repeat the ACT every 30 minutes.', ...fields };
}

export async function getJson(account, path) {
  return (await account.sendRequest('GET', path)).json();
}

export function joinTeam(account, code) {
  return account.sendRequest('POST', '/invites/join', { code });
}

export function getSortedStatusCodes(responses) {
  return responses.map((response) => response.statusCode).sort();
}

/** Creates a team with a new account as its admin. The returned functions send requests as that admin. */
export async function createTestTeam({ createAccount }) {
  const admin = await createAccount();
  const { id } = (await admin.sendRequest('POST', '/teams', { name: 'Riverside Heart' })).json();
  const path = `/teams/${id}`;

  const team = {
    id,
    path,
    admin,
    getMemberPath: (account) => `${path}/members/${account.user.id}`,
    setRole: (account, role) => admin.sendRequest('PATCH', team.getMemberPath(account), { role }),
    removeMember: (account) => admin.sendRequest('DELETE', team.getMemberPath(account)),
    createInvite: async (body?) => (await admin.sendRequest('POST', `${path}/invites`, body)).json(),
    postItem: (fields?) => admin.sendRequest('POST', `${path}/items`, buildItem(fields)),
    createItem: async (fields?) => (await team.postItem(fields)).json(),
    getItemPath: (item) => `${path}/items/${item.id}`,
    putItem: (item, fields?) => admin.sendRequest('PUT', team.getItemPath(item), buildItem(fields)),
    deleteItem: (item) => admin.sendRequest('DELETE', team.getItemPath(item)),

    async addMember(existingAccount?) {
      const account = existingAccount ?? (await createAccount());
      await joinTeam(account, (await team.createInvite()).code);
      return account;
    },

    async addAdmin(existingAccount?) {
      const account = await team.addMember(existingAccount);
      await team.setRole(account, 'admin');
      return account;
    },
  };
  return team;
}
