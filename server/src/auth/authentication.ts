import type { FastifyRequest } from 'fastify';
import type { Dependencies, Server } from '../dependencies';
import { ApiError } from '../errors';
import { resumeSession } from './sessions';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on routes behind `requireAuthentication`. */
    userId: string;
  }
}

/** Makes every route of `scope` answer 401, before it reads the body, unless the Bearer token is valid. */
export function requireAuthentication(scope: Server, dependencies: Dependencies): void {
  scope.decorateRequest('userId', '');
  scope.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, security: [{ bearerToken: [] }] };
  });
  scope.addHook('preParsing', async (request) => {
    const userId = await resumeSession(dependencies, getBearerToken(request));
    if (!userId) throw new ApiError(401, 'unauthorized', 'The Bearer token is unknown or expired');
    request.userId = userId;
  });
}

export function getBearerToken(request: FastifyRequest): string {
  const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
  if (!token) throw new ApiError(401, 'unauthorized', 'The Authorization header has no Bearer token');
  return token;
}
