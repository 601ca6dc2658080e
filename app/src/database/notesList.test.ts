import { beforeEach, describe, expect, it } from 'vitest';
import { openNodeConnection } from '../testing/nodeStorage';
import { createFolder, deleteFolder } from './folders';
import { openLocalDatabase } from './localDatabase';
import { saveNote, updateNote } from './notes';
import { listNotes, searchNotes } from './notesList';

const FIRST_PAGE = { limit: 50, offset: 0 };

let database;

beforeEach(async () => {
  let currentTime = 0;
  database = await openLocalDatabase(openNodeConnection(':memory:'), () => ++currentTime);
  await runWrite(createFolder, { id: 'ecmo', parentId: null, name: 'ECMO' });
  return () => database.close();
});

function runWrite(write, input) {
  return database.runTransaction((transaction) => write(transaction, input));
}

describe('listNotes', () => {
  beforeEach(async () => {
    await runWrite(saveNote, {
      id: 'older',
      title: 'Setup ﬂow',
      html: '<h2>Valves</h2><p>Vent on.</p><p>Clamp</p>',
    });
    await runWrite(saveNote, { id: 'nested', folderId: 'ecmo' });
    await runWrite(saveNote, { id: 'newer' });
  });

  it.each([
    [null, ['newer', 'older']],
    ['ecmo', ['nested']],
  ])('lists only the notes of folder %s, newest first', async (folderId, expectedIds) => {
    const notes = await listNotes(database, folderId, FIRST_PAGE);

    expect(notes.map((note) => note.id)).toEqual(expectedIds);
  });

  it('lists the notes of a deleted folder at the root', async () => {
    await runWrite(deleteFolder, 'ecmo');

    expect(await listNotes(database, null, FIRST_PAGE)).toHaveLength(3);
  });

  it('previews the body without the title', async () => {
    expect(await listNotes(database, null, { limit: 1, offset: 1 })).toMatchObject([
      { snippet: 'Valves · Vent on. Clamp' },
    ]);
  });
});

describe('searchNotes', () => {
  it.each(['alpha-stat', '4:1', '"del', 'NOT', 'cardiopleg', 'SvO2'])(
    'finds %s in any folder',
    async (searchText) => {
      const html = '<p>Alpha-stat, 4:1, not del Nido. SvO₂</p>';
      await runWrite(saveNote, { id: 'match', folderId: 'ecmo', title: 'Cardioplegia', html });
      await runWrite(saveNote, { id: 'other', title: 'Transport' });

      expect(await searchNotes(database, searchText, FIRST_PAGE)).toMatchObject([{ id: 'match' }]);
    },
  );

  it.each(['strong', '*'])('finds nothing for %s, which is not text of the note', async (searchText) => {
    await runWrite(saveNote, { id: 'note', html: '<p><strong>Heparin</strong></p>' });

    expect(await searchNotes(database, searchText, FIRST_PAGE)).toEqual([]);
  });

  it('ranks a title match above a newer match in the body', async () => {
    await runWrite(saveNote, { id: 'title', title: 'Heparin' });
    await runWrite(saveNote, { id: 'body', html: '<p>Heparin</p>' });

    expect(await searchNotes(database, 'hep', FIRST_PAGE)).toMatchObject([{ id: 'title' }, { id: 'body' }]);
  });

  it('cuts the snippet around a late match', async () => {
    await runWrite(saveNote, { id: 'note', html: `<p>${'filler '.repeat(200)}protamine test dose</p>` });

    const [note] = await searchNotes(database, 'protamine', FIRST_PAGE);

    expect(note.snippet).toBe('…filler filler protamine test dose');
  });

  it('finds a renamed note by its new title and its unchanged text', async () => {
    await runWrite(saveNote, { id: 'note', title: 'Draft', html: '<p>Sweep</p>' });

    await runWrite(updateNote, { id: 'note', title: 'Handoff' });

    expect(await searchNotes(database, 'handoff sweep', FIRST_PAGE)).toHaveLength(1);
  });
});
