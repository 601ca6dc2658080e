import fc from 'fast-check';
import { expect, it } from 'vitest';
import { setUpTestServer } from '../testing/setUpTestServer';
import { buildItem, createTestTeam, joinTeam } from './testing/teamFixtures';

const testServer = await setUpTestServer();

const OPERATIONS = {
  async inviteMember(team, actor, target) {
    const response = await actor.sendRequest('POST', `${team.path}/invites`);
    return response.statusCode === 201 ? joinTeam(target, response.json().code) : response;
  },
  removeMember: (team, actor, target) => actor.sendRequest('DELETE', team.getMemberPath(target)),
  promoteMember: (team, actor, target) =>
    actor.sendRequest('PATCH', team.getMemberPath(target), { role: 'admin' }),
  demoteMember: (team, actor, target) =>
    actor.sendRequest('PATCH', team.getMemberPath(target), { role: 'member' }),
  createItem: (team, actor) => actor.sendRequest('POST', `${team.path}/items`, buildItem()),
};

const stepArbitrary = fc.record({
  operationName: fc.constantFrom(...Object.keys(OPERATIONS)),
  actorIndex: fc.nat(1),
  targetIndex: fc.nat(1),
});

it('answers no sequence of membership changes and account deletions with a 5xx', async () => {
  const property = fc.asyncProperty(
    fc.array(stepArbitrary, { minLength: 40, maxLength: 60 }),
    async (steps) => {
      const team = await createTestTeam(testServer);
      const accounts = [team.admin, await team.addMember()];
      const responses = [];

      for (const { operationName, actorIndex, targetIndex } of steps) {
        responses.push(await OPERATIONS[operationName](team, accounts[actorIndex], accounts[targetIndex]));
      }
      for (const account of accounts) responses.push(await account.sendRequest('DELETE', '/me'));

      expect(Math.max(...responses.map((response) => response.statusCode))).toBeLessThan(500);
    },
  );

  await fc.assert(property, { seed: 20270108, numRuns: 15, endOnFailure: true });
});
