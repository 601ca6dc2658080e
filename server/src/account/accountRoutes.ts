import { profileUpdateSchema, userSchema } from '@primed/domain';
import type { Dependencies, Server } from '../dependencies';
import { deleteAccount } from './deleteAccount';
import { getUser, updateProfile } from './users';

export function registerAccountRoutes(server: Server, dependencies: Dependencies): void {
  const { database } = dependencies;

  server.get('/me', { schema: { response: { 200: userSchema } } }, (request) =>
    getUser(database, request.userId),
  );

  server.patch('/me', { schema: { body: profileUpdateSchema, response: { 200: userSchema } } }, (request) =>
    updateProfile(database, request.userId, request.body),
  );

  server.delete('/me', async (request, reply) => {
    await deleteAccount(dependencies, request.userId);
    return reply.code(204).send();
  });
}
