import { randomUUID } from 'node:crypto';
import { onTestFinished } from 'vitest';
import { BLANK_NOTE } from '../../../database/notes';
import { selectRecords } from '../../../database/records';
import { createNoteSession } from '../noteSession';

/** Opens `noteId` on a test device, as the editor screen does. */
export async function openSession(device, noteId, signal = device.signal) {
  const record = await device.findRecord('note', noteId);
  const session = createNoteSession({
    database: device.database,
    signal,
    noteId,
    note: record?.data ?? BLANK_NOTE,
    isNew: !record,
    createId: randomUUID,
  });
  onTestFinished(session.watchNote());
  return session;
}

/** Lists the data of all notes in the order of their creation. */
export async function listStoredNotes({ database }) {
  return (await selectRecords(database, 'note', 'ORDER BY row_id')).map((record) => record.data);
}
