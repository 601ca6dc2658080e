import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createTestTeam } from '../teams/testing/teamFixtures';
import { buildRecord, syncRecords } from '../testing/fixtures';
import { setUpTestServer } from '../testing/setUpTestServer';

const testServer = await setUpTestServer();
let team;
let member;

beforeEach(async () => {
  team = await createTestTeam(testServer);
  member = await team.addMember();
  const sources = [
    { citationIndex: 1, kind: 'guideline', id: 'guideline', title: 'Anticoagulation', passage: 'Key point' },
    {
      citationIndex: 2,
      kind: 'teamItem',
      id: 'item',
      title: 'Heparin',
      passage: 'Protocol',
      teamId: team.id,
    },
  ];
  const data = { chatId: randomUUID(), role: 'assistant', text: 'Answer [1][2]', sources };
  await syncRecords(member, [buildRecord('message', { data })]);
});

async function pullPassages() {
  const { records } = await syncRecords(member, [], { deviceId: 'new-device' });
  return records[0].data.sources.map((source) => source.passage);
}

describe('a stored answer pulled by a new device', () => {
  it('has the team’s passage while the user is a member', async () => {
    expect(await pullPassages()).toEqual(['Key point', 'Protocol']);
  });

  it.each([
    ['the user is removed', () => team.removeMember(member)],
    ['the user leaves', () => member.sendRequest('DELETE', team.getMemberPath(member))],
    ['the team is deleted', () => team.admin.sendRequest('DELETE', team.path)],
  ])('lacks the team’s passage after %s', async (_cause, endMembership) => {
    await endMembership();

    expect(await pullPassages()).toEqual(['Key point', '']);
  });
});
