import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import fastify, { type FastifyError, type FastifyReply, type FastifyRequest } from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import { registerAccountRoutes } from './account/accountRoutes';
import { requireAuthentication } from './auth/authentication';
import { registerSessionCreationRoute, registerSessionDeletionRoute } from './auth/sessionRoutes';
import { registerSignInRoutes } from './auth/signInRoutes';
import { registerChatRoutes } from './chat/chatRoutes';
import { scheduleCleanup } from './cleanup';
import type { Dependencies, Server } from './dependencies';
import { ApiError, toApiError } from './errors';
import { registerHealthRoutes } from './healthRoutes';
import { logSerializers } from './logSerializers';
import { registerMediaRoutes } from './media/mediaRoutes';
import { registerSyncRoutes } from './sync/syncRoutes';
import { registerTeamRoutes } from './teams/teamRoutes';

// Long enough for a 20 MB upload on a weak signal.
const REQUEST_TIMEOUT_MS = 600_000;

/** Creates the API. Closing the server also closes `dependencies.database`. */
export async function createServer(dependencies: Dependencies): Promise<Server> {
  const { database, settings, logStream } = dependencies;
  const server = fastify({
    logger: { level: settings.LOG_LEVEL, stream: logStream, serializers: logSerializers },
    trustProxy: settings.TRUSTED_PROXIES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: sendError,
  }).withTypeProvider<ZodTypeProvider>();

  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(sendError);
  server.setNotFoundHandler((request) => {
    throw new ApiError(404, 'not_found', `No route matches this ${request.method} request`);
  });
  server.addHook('onRequest', async (_request, reply) => {
    // Android's HTTP client would otherwise keep private responses in its disk cache.
    reply.header('cache-control', 'no-store');
  });
  server.addHook('onClose', () => database.destroy());
  scheduleCleanup(server, dependencies);

  await server.register(helmet);
  await server.register(swagger, {
    openapi: {
      info: { title: 'Primed API', version: '1.0.0' },
      components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  server.get('/openapi.json', { schema: { hide: true } }, () => server.swagger());

  registerHealthRoutes(server, dependencies);
  registerSessionCreationRoute(server, dependencies);
  await server.register(async (pageScope: Server) => registerSignInRoutes(pageScope, dependencies));
  await server.register(async (authenticatedScope: Server) => {
    requireAuthentication(authenticatedScope, dependencies);
    registerSessionDeletionRoute(authenticatedScope, dependencies);
    registerAccountRoutes(authenticatedScope, dependencies);
    registerSyncRoutes(authenticatedScope, dependencies);
    registerTeamRoutes(authenticatedScope, dependencies);
    await registerMediaRoutes(authenticatedScope, dependencies);
    await registerChatRoutes(authenticatedScope, dependencies);
  });
  return server;
}

function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { statusCode, code, message } = toApiError(error);
  if (statusCode >= 500) request.log.error({ err: error }, 'Request failed');
  reply.code(statusCode).type('application/json').send({ code, message });
}
