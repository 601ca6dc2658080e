import {
  idSchema,
  itemChangesSchema,
  sharedItemCreationSchema,
  sharedItemSchema,
  sharedItemUpdateSchema,
  sharedItemVersionSummarySchema,
  timestampSchema,
} from '@primed/domain';
import { z } from 'zod';
import type { Dependencies, Server } from '../dependencies';
import { getItem, getItemVersion, listItemChanges, listItems, listItemVersions } from './readItems';
import { createRoleHook, getTeamActor, teamParamsSchema } from './teamAccess';
import { createItem, deleteItem, restoreItemVersion, updateItem } from './writeItems';

const counterSchema = z.coerce.number().pipe(z.int32().min(0));
const itemParamsSchema = teamParamsSchema.extend({ itemId: idSchema });
const versionParamsSchema = itemParamsSchema.extend({ version: counterSchema });
const changesQuerySchema = z.object({ sinceRevision: counterSchema.default(0) });
const deletionQuerySchema = z.object({ updatedAt: timestampSchema.optional() });

export function registerItemRoutes(server: Server, dependencies: Dependencies): void {
  const { database } = dependencies;
  const requireMember = createRoleHook(database, 'member');
  const requireAdmin = createRoleHook(database, 'admin');

  server.get(
    '/teams/:id/items',
    {
      preParsing: requireMember,
      schema: { params: teamParamsSchema, response: { 200: z.array(sharedItemSchema) } },
    },
    ({ params }) => listItems(database, params.id),
  );

  server.get(
    '/teams/:id/item-changes',
    {
      preParsing: requireMember,
      schema: {
        params: teamParamsSchema,
        querystring: changesQuerySchema,
        response: { 200: itemChangesSchema },
      },
    },
    (request) => listItemChanges(database, getTeamActor(request), request.query.sinceRevision),
  );

  server.post(
    '/teams/:id/items',
    {
      preParsing: requireAdmin,
      schema: {
        params: teamParamsSchema,
        body: sharedItemCreationSchema,
        response: { 201: sharedItemSchema },
      },
    },
    async (request, reply) => {
      const item = await createItem(dependencies, getTeamActor(request), request.body);
      return reply.code(201).send(item);
    },
  );

  server.get(
    '/teams/:id/items/:itemId',
    { preParsing: requireMember, schema: { params: itemParamsSchema, response: { 200: sharedItemSchema } } },
    ({ params }) => getItem(database, params.id, params.itemId),
  );

  server.put(
    '/teams/:id/items/:itemId',
    {
      preParsing: requireAdmin,
      schema: { params: itemParamsSchema, body: sharedItemUpdateSchema, response: { 200: sharedItemSchema } },
    },
    (request) => updateItem(dependencies, getTeamActor(request), request.params.itemId, request.body),
  );

  server.delete(
    '/teams/:id/items/:itemId',
    { preParsing: requireAdmin, schema: { params: itemParamsSchema, querystring: deletionQuerySchema } },
    async (request, reply) => {
      await deleteItem(database, getTeamActor(request), request.params.itemId, request.query.updatedAt);
      return reply.code(204).send();
    },
  );

  server.get(
    '/teams/:id/items/:itemId/versions',
    {
      preParsing: requireMember,
      schema: { params: itemParamsSchema, response: { 200: z.array(sharedItemVersionSummarySchema) } },
    },
    ({ params }) => listItemVersions(database, params.id, params.itemId),
  );

  server.get(
    '/teams/:id/items/:itemId/versions/:version',
    {
      preParsing: requireMember,
      schema: { params: versionParamsSchema, response: { 200: sharedItemSchema } },
    },
    ({ params }) => getItemVersion(database, params.id, params.itemId, params.version),
  );

  server.post(
    '/teams/:id/items/:itemId/versions/:version/restore',
    {
      preParsing: requireAdmin,
      schema: { params: versionParamsSchema, response: { 200: sharedItemSchema } },
    },
    (request) =>
      restoreItemVersion(dependencies, getTeamActor(request), request.params.itemId, request.params.version),
  );
}
