import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createItemForm } from '../services/sharedItems/itemForm';
import { saveItemForm } from '../services/sharedItems/saveItemForm';
import { openTeamDatabase } from '../services/sharedItems/testing/openTeamDatabase';
import { TEAM_ID } from '../services/sharedItems/testing/sampleItems';
import { insertFile, listExpiredFiles } from './files';
import { findItemAutosave, listItemAutosaves, writeItemAutosave } from './itemAutosaves';
import { expireDownloadedFiles } from './sharedItems';
import { deleteCachedTeam } from './teams';

const fileUrl = `/media/${randomUUID()}`;
const target = { teamId: TEAM_ID, kind: 'policy' };
const form = { ...createItemForm('policy', null, randomUUID), title: 'On call', attachment: { fileUrl } };

async function openDatabaseWithAutosave() {
  const database = await openTeamDatabase([]);
  await database.runTransaction((transaction) =>
    writeItemAutosave(transaction, { target, baseVersion: null, form }),
  );
  return database;
}

describe('the autosave of a new item', () => {
  it('is not found for another kind', async () => {
    const database = await openDatabaseWithAutosave();

    expect(await findItemAutosave(database, { ...target, kind: 'protocol' })).toBeNull();
  });

  it('keeps its attachment from expiring', async () => {
    const database = await openDatabaseWithAutosave();
    await database.runTransaction((transaction) =>
      insertFile(transaction, { url: fileUrl, mimeType: 'image/png', isUploaded: 1 }),
    );

    await database.runTransaction(expireDownloadedFiles);

    expect(await database.runTransaction(listExpiredFiles)).toEqual([]);
  });

  it('is deleted by a save', async () => {
    const database = await openDatabaseWithAutosave();

    await database.runTransaction((transaction) =>
      saveItemForm(transaction, { ...target, unusedId: randomUUID(), form }),
    );

    expect(await listItemAutosaves(database, TEAM_ID)).toEqual([]);
  });

  it('is deleted with its team', async () => {
    const database = await openDatabaseWithAutosave();

    await database.runTransaction((transaction) => deleteCachedTeam(transaction, TEAM_ID));

    expect(await listItemAutosaves(database, TEAM_ID)).toEqual([]);
  });
});
