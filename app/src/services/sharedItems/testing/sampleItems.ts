import { randomUUID } from 'node:crypto';
import { findItemEdit, queueItemSave, rejectItemEdit } from '../../../database/itemEdits';
import { saveServerItems } from '../../../database/sharedItems';
import { saveTeam } from '../../../database/teams';

export const TEAM_ID = randomUUID();

export function buildItem(overrides = {}) {
  return {
    id: randomUUID(),
    teamId: TEAM_ID,
    kind: 'protocol',
    title: 'Heparin dosing',
    body: 'Repeat the ACT every 45 minutes.',
    items: null,
    reviewDueDate: null,
    fileUrl: null,
    fileName: null,
    mimeType: null,
    sizeBytes: null,
    pageCount: null,
    pdfTextStatus: null,
    version: 1,
    updatedBy: randomUUID(),
    updatedByName: 'Chief Perfusionist',
    updatedAt: '2026-07-01T12:00:00.000Z',
    ...overrides,
  };
}

export function buildChecklist(...stepTexts) {
  const items = stepTexts.map((text, order) => ({ id: randomUUID(), text, order }));
  return buildItem({ kind: 'checklist', title: 'Pre-bypass', body: '', items });
}

export function cacheItems(database, items, role = 'admin') {
  return database.runTransaction(async (transaction) => {
    await saveTeam(transaction, { id: TEAM_ID, name: 'Riverside Heart', role, itemsRevision: 0 });
    await saveServerItems(transaction, items);
  });
}

/** Stores `item` as a save that the server rejected with `errorCode`. */
export function storeDraft(database, item, errorCode) {
  return database.runTransaction(async (transaction) => {
    await queueItemSave(transaction, { itemId: item.id, teamId: TEAM_ID, kind: item.kind, content: item });
    await rejectItemEdit(transaction, await findItemEdit(transaction, item.id), errorCode);
  });
}
