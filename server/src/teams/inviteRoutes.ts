import {
  inviteCodeSchema,
  inviteRequestSchema,
  inviteSchema,
  joinRequestSchema,
  teamSchema,
} from '@primed/domain';
import { z } from 'zod';
import { HOUR_MS, MINUTE_MS } from '../clock';
import type { Dependencies, Server } from '../dependencies';
import { consumeRateLimit, type RateLimit } from '../rateLimit';
import { createInvite, listInvites, revokeInvite } from './invites';
import { joinTeam } from './joinTeam';
import { createRoleHook, getTeamActor, teamParamsSchema } from './teamAccess';

export const JOINS_PER_USER: RateLimit = { name: 'joinsPerUser', maxCount: 10, windowMs: 15 * MINUTE_MS };

// A whole hospital can share one IP address.
const JOINS_PER_IP: RateLimit = { name: 'joinsPerIp', maxCount: 1000, windowMs: HOUR_MS };

const inviteParamsSchema = teamParamsSchema.extend({ code: inviteCodeSchema });

export function registerInviteRoutes(server: Server, dependencies: Dependencies): void {
  const { database } = dependencies;
  const requireAdmin = createRoleHook(database, 'admin');

  server.get(
    '/teams/:id/invites',
    {
      preParsing: requireAdmin,
      schema: { params: teamParamsSchema, response: { 200: z.array(inviteSchema) } },
    },
    (request) => listInvites(dependencies, request.params.id),
  );

  server.post(
    '/teams/:id/invites',
    {
      preParsing: requireAdmin,
      schema: {
        params: teamParamsSchema,
        body: inviteRequestSchema.nullish(),
        response: { 201: inviteSchema },
      },
    },
    async (request, reply) => {
      const invite = await createInvite(dependencies, getTeamActor(request), request.body?.usesLeft);
      return reply.code(201).send(invite);
    },
  );

  server.delete(
    '/teams/:id/invites/:code',
    { preParsing: requireAdmin, schema: { params: inviteParamsSchema } },
    async (request, reply) => {
      await revokeInvite(database, getTeamActor(request), request.params.code);
      return reply.code(204).send();
    },
  );

  server.post(
    '/invites/join',
    { schema: { body: joinRequestSchema, response: { 200: teamSchema } } },
    async (request) => {
      await consumeRateLimit(dependencies, JOINS_PER_USER, request.userId);
      await consumeRateLimit(dependencies, JOINS_PER_IP, request.ip);
      return joinTeam(dependencies, request.userId, request.body.code);
    },
  );
}
