import { sql } from 'kysely';
import { z } from 'zod';
import type { Dependencies, Server } from './dependencies';

export function registerHealthRoutes(server: Server, { database }: Dependencies): void {
  server.get(
    '/health',
    { logLevel: 'warn', schema: { response: { 200: z.object({ status: z.string() }) } } },
    async () => {
      await sql`SELECT 1`.execute(database);
      return { status: 'ok' };
    },
  );

  // The app's connectivity probe. A captive portal answers with 200 or a redirect, never with 204.
  server.get('/connectivity', { logLevel: 'warn' }, (_request, reply) => reply.code(204).send());
}
