import { sessionRequestSchema, sessionResponseSchema } from '@primed/domain';
import { getUser } from '../account/users';
import type { Dependencies, Server } from '../dependencies';
import { consumeRateLimit } from '../rateLimit';
import { getBearerToken } from './authentication';
import { redeemAuthorizationCode } from './authorizationCodes';
import { createSession, deleteSession } from './sessions';
import { REQUESTS_PER_IP } from './signInLimits';

export function registerSessionCreationRoute(server: Server, dependencies: Dependencies): void {
  server.post(
    '/auth/session',
    { schema: { body: sessionRequestSchema, response: { 200: sessionResponseSchema } } },
    async (request) => {
      await consumeRateLimit(dependencies, REQUESTS_PER_IP, request.ip);
      const userId = await redeemAuthorizationCode(dependencies, request.body);
      return {
        token: await createSession(dependencies, userId),
        user: await getUser(dependencies.database, userId),
      };
    },
  );
}

export function registerSessionDeletionRoute(server: Server, dependencies: Dependencies): void {
  server.delete('/auth/session', async (request, reply) => {
    await deleteSession(dependencies, getBearerToken(request));
    return reply.code(204).send();
  });
}
