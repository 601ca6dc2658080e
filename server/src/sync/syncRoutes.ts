import { MAX_PUSH_BYTES, syncRequestSchema, syncResponseSchema } from '@primed/domain';
import { getTimestamp } from '../clock';
import type { Dependencies, Server } from '../dependencies';
import { pullRecords } from './pullRecords';
import { pushRecords } from './pushRecords';
import { createServerDataSchemas, validateRecords } from './validateRecords';
import { withholdTeamPassages } from './withholdTeamPassages';

export function registerSyncRoutes(server: Server, { database, clock, settings }: Dependencies): void {
  const dataSchemas = createServerDataSchemas(clock);

  server.post(
    '/sync',
    { bodyLimit: MAX_PUSH_BYTES, schema: { body: syncRequestSchema, response: { 200: syncResponseSchema } } },
    async ({ userId, body }) => {
      const validation = await validateRecords(database, dataSchemas, userId, body.records);
      // The cursor, revisions and bases from before a database restore refer to versions that no longer exist.
      const isCurrentEpoch = (body.syncEpoch ?? settings.SYNC_EPOCH) === settings.SYNC_EPOCH;
      const records = isCurrentEpoch
        ? validation.validRecords
        : validation.validRecords.map((record) => ({ ...record, revision: null, base: null }));
      const push = await pushRecords(database, { userId, deviceId: body.deviceId }, records);
      const page = await pullRecords(database, userId, isCurrentEpoch ? body.cursor : 0);
      const pulledIds = new Set(page.records.map((record) => record.id));
      const winningRecords = push.winningRecords.filter((record) => !pulledIds.has(record.id));
      return {
        ...page,
        records: await withholdTeamPassages(database, userId, [...winningRecords, ...page.records]),
        rejectedRecords: [...validation.rejectedRecords, ...push.rejectedRecords],
        serverTime: getTimestamp(clock),
        syncEpoch: settings.SYNC_EPOCH,
      };
    },
  );
}
