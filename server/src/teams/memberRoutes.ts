import { idSchema, memberUpdateSchema, teamMemberSchema } from '@primed/domain';
import { z } from 'zod';
import type { Dependencies, Server } from '../dependencies';
import { leaveTeam, listMembers, removeMember, setMemberRole } from './members';
import { createRoleHook, getTeamActor, teamParamsSchema } from './teamAccess';

const memberParamsSchema = teamParamsSchema.extend({ userId: idSchema });

export function registerMemberRoutes(server: Server, { database }: Dependencies): void {
  const requireMember = createRoleHook(database, 'member');
  const requireAdmin = createRoleHook(database, 'admin');

  server.get(
    '/teams/:id/members',
    {
      preParsing: requireMember,
      schema: { params: teamParamsSchema, response: { 200: z.array(teamMemberSchema) } },
    },
    (request) => listMembers(database, getTeamActor(request)),
  );

  server.patch(
    '/teams/:id/members/:userId',
    {
      preParsing: requireAdmin,
      schema: { params: memberParamsSchema, body: memberUpdateSchema, response: { 200: teamMemberSchema } },
    },
    (request) => setMemberRole(database, getTeamActor(request), request.params.userId, request.body.role),
  );

  server.delete(
    '/teams/:id/members/:userId',
    { preParsing: requireMember, schema: { params: memberParamsSchema } },
    async (request, reply) => {
      const actor = getTeamActor(request);
      if (request.params.userId === actor.userId) {
        await leaveTeam(database, actor);
      } else {
        await removeMember(database, actor, request.params.userId);
      }
      return reply.code(204).send();
    },
  );
}
