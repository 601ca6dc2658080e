import { defineFileReferences, defineRecordTable, defineSearchIndex } from './schemaTemplates';

export const NOTES_MIGRATION = `
  ${defineRecordTable('folders', [])}

  ${defineRecordTable('notes', [
    "folder_id TEXT AS (data ->> 'folderId')",
    "title TEXT AS (data ->> 'title')",
    "metadata TEXT AS (json_remove(data, '$.html'))",
  ])}
  CREATE INDEX notes_folder_id ON notes (folder_id, updated_at);
  CREATE INDEX notes_updated_at ON notes (updated_at, folder_id, title);
  ${defineSearchIndex('notes', [1, 2])}
  ${defineFileReferences('notes', "new.data -> 'fileUrl'")}
`;
