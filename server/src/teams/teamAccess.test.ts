import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { JPEG_BYTES } from '../testing/fixtures';
import { setUpTestServer } from '../testing/setUpTestServer';
import { buildItem, createTestTeam } from './testing/teamFixtures';

const testServer = await setUpTestServer();

const CALLERS = ['anonymous', 'nonMember', 'removedMember', 'member', 'admin'];

/** The expected status code for each of CALLERS. */
const EXPECTED_STATUS_CODES = {
  'GET /teams': [401, 200, 200, 200, 200],
  'POST /teams': [401, 201, 201, 201, 201],
  'GET /teams/{id}': [401, 404, 404, 200, 200],
  'PATCH /teams/{id}': [401, 404, 404, 403, 200],
  'DELETE /teams/{id}': [401, 404, 404, 403, 204],
  'GET /teams/{id}/members': [401, 404, 404, 200, 200],
  'PATCH /teams/{id}/members/{userId}': [401, 404, 404, 403, 200],
  'DELETE /teams/{id}/members/{userId}': [401, 404, 404, 403, 204],
  'GET /teams/{id}/invites': [401, 404, 404, 403, 200],
  'POST /teams/{id}/invites': [401, 404, 404, 403, 201],
  'DELETE /teams/{id}/invites/{code}': [401, 404, 404, 403, 204],
  'POST /invites/join': [401, 200, 404, 200, 200],
  'GET /teams/{id}/items': [401, 404, 404, 200, 200],
  'GET /teams/{id}/item-changes': [401, 404, 404, 200, 200],
  'POST /teams/{id}/items': [401, 404, 404, 403, 201],
  'GET /teams/{id}/items/{itemId}': [401, 404, 404, 200, 200],
  'PUT /teams/{id}/items/{itemId}': [401, 404, 404, 403, 200],
  'DELETE /teams/{id}/items/{itemId}': [401, 404, 404, 403, 204],
  'GET /teams/{id}/items/{itemId}/versions': [401, 404, 404, 200, 200],
  'GET /teams/{id}/items/{itemId}/versions/{version}': [401, 404, 404, 200, 200],
  'POST /teams/{id}/items/{itemId}/versions/{version}/restore': [401, 404, 404, 403, 200],
  'POST /media': [401, 201, 201, 201, 201],
  'GET /media/{id}': [401, 404, 404, 200, 200],
  'GET /media/{id}/metadata': [401, 404, 404, 200, 200],
};
const ROUTES = Object.keys(EXPECTED_STATUS_CODES);

/** Creates a team with an invite and an item with a file. `userId` is its creator, who is never the caller. */
async function createResources() {
  const team = await createTestTeam(testServer);
  const fileUrl = (await team.admin.uploadFile(JPEG_BYTES)).json().url;
  const item = await team.createItem({ fileUrl });
  const { code } = await team.createInvite();
  return { team, fileUrl, id: team.id, itemId: item.id, version: 1, code, userId: team.admin.user.id };
}

const CALLER_FACTORIES = {
  anonymous: () => testServer.anonymous,
  nonMember: async () => (await createTestTeam(testServer)).admin,
  async removedMember(team) {
    const account = await team.addMember();
    await team.removeMember(account);
    return account;
  },
  member: (team) => team.addMember(),
  admin: (team) => team.addAdmin(),
};

function callRoute(caller, route, resources) {
  if (route === 'POST /media') return caller.uploadFile(JPEG_BYTES);
  const [method, pathTemplate] = route.split(' ');
  const path = pathTemplate
    .replace('/media/{id}', resources.fileUrl)
    .replace(/\{(\w+)\}/g, (_match, name) => resources[name]);
  // Unknown fields are ignored, so this body is valid for every route.
  const body = buildItem({ name: 'Northside ECMO', role: 'member', code: resources.code });
  return caller.sendRequest(method, path, ['GET', 'DELETE'].includes(method) ? undefined : body);
}

describe('access to team and media routes', () => {
  it('has a table row for every route in the OpenAPI document', () => {
    const registeredRoutes = Object.entries(testServer.server.swagger().paths)
      .filter(([path]) => /^\/(teams|invites|media)/.test(path))
      .flatMap(([path, operations]) =>
        Object.keys(operations).map((method) => `${method.toUpperCase()} ${path}`),
      );

    expect(new Set(ROUTES)).toEqual(new Set(registeredRoutes));
  });

  describe.each(ROUTES)('%s', (route) => {
    const cases = CALLERS.map((callerName, index) => [EXPECTED_STATUS_CODES[route][index], callerName]);

    it.concurrent.each(cases)('returns %i to %s', async (expectedStatusCode, callerName) => {
      const resources = await createResources();
      const caller = await CALLER_FACTORIES[callerName](resources.team);

      const response = await callRoute(caller, route, resources);

      expect(response.statusCode).toBe(expectedStatusCode);
    });
  });

  it.each(ROUTES.filter((route) => /itemId|userId|code/.test(route)))(
    "%s returns 404 for a resource of another team under the caller's own team id",
    async (route) => {
      const resources = await createResources();
      const ownTeam = await createTestTeam(testServer);

      const response = await callRoute(ownTeam.admin, route, { ...resources, id: ownTeam.id });

      expect(response.statusCode).toBe(404);
    },
  );

  it.each([
    [403, 'member'],
    [404, 'nonMember'],
  ])('returns %i for an invalid body from a %s', async (expectedStatusCode, callerName) => {
    const team = await createTestTeam(testServer);
    const caller = await CALLER_FACTORIES[callerName](team);

    const response = await caller.sendRequest('POST', `${team.path}/items`, { title: 1 });

    expect(response.statusCode).toBe(expectedStatusCode);
  });

  it.each([
    ['an unknown', randomUUID()],
    ['a malformed', 'not-a-uuid'],
  ])('answers a non-member as it does for %s team id', async (_description, teamId) => {
    const team = await createTestTeam(testServer);
    const nonMember = await testServer.createAccount();

    const existingTeamResponse = await nonMember.sendRequest('GET', team.path);
    const missingTeamResponse = await nonMember.sendRequest('GET', `/teams/${teamId}`);

    expect(existingTeamResponse.json()).toEqual(missingTeamResponse.json());
  });
});
