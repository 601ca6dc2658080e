import { teamRequestSchema, teamSchema } from '@primed/domain';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Dependencies, Server } from '../dependencies';
import { registerInviteRoutes } from './inviteRoutes';
import { registerItemRoutes } from './itemRoutes';
import { registerMemberRoutes } from './memberRoutes';
import { createRoleHook, getTeamActor, teamParamsSchema } from './teamAccess';
import { createTeam, deleteTeam, getTeam, listTeams, renameTeam } from './teams';

export function registerTeamRoutes(server: Server, dependencies: Dependencies): void {
  server.register(async (teamScope: Server) => {
    teamScope.addHook('onRequest', ignoreContentTypeWithoutBody);
    registerTeamResourceRoutes(teamScope, dependencies);
    registerMemberRoutes(teamScope, dependencies);
    registerInviteRoutes(teamScope, dependencies);
    registerItemRoutes(teamScope, dependencies);
  });
}

/** Some HTTP clients send a default Content-Type on a POST without a body, which Fastify would reject. */
async function ignoreContentTypeWithoutBody(request: FastifyRequest): Promise<void> {
  const { headers } = request.raw;
  const hasBody = headers['transfer-encoding'] !== undefined || Number(headers['content-length']) > 0;
  if (!hasBody) delete headers['content-type'];
}

function registerTeamResourceRoutes(server: Server, dependencies: Dependencies): void {
  const { database } = dependencies;
  const requireMember = createRoleHook(database, 'member');
  const requireAdmin = createRoleHook(database, 'admin');

  server.get('/teams', { schema: { response: { 200: z.array(teamSchema) } } }, (request) =>
    listTeams(database, request.userId),
  );

  server.post(
    '/teams',
    { schema: { body: teamRequestSchema, response: { 201: teamSchema } } },
    async (request, reply) => {
      const team = await createTeam(dependencies, request.userId, request.body.name);
      return reply.code(201).send(team);
    },
  );

  server.get(
    '/teams/:id',
    { preParsing: requireMember, schema: { params: teamParamsSchema, response: { 200: teamSchema } } },
    (request) => getTeam(database, getTeamActor(request)),
  );

  server.patch(
    '/teams/:id',
    {
      preParsing: requireAdmin,
      schema: { params: teamParamsSchema, body: teamRequestSchema, response: { 200: teamSchema } },
    },
    (request) => renameTeam(database, getTeamActor(request), request.body.name),
  );

  server.delete(
    '/teams/:id',
    { preParsing: requireAdmin, schema: { params: teamParamsSchema } },
    async (request, reply) => {
      await deleteTeam(database, getTeamActor(request));
      return reply.code(204).send();
    },
  );
}
