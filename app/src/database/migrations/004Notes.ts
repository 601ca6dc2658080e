import { defineFileReferences, defineRecordTable, defineSearchIndex } from './schemaTemplates';

export const NOTES_MIGRATION = `
  ${defineRecordTable('folders', [])}

  ${defineRecordTable('notes', ["folder_id TEXT AS (data ->> 'folderId')"])}
  CREATE INDEX notes_folder_id ON notes (folder_id, updated_at);
  ${defineSearchIndex('notes', [1, 2])}
  ${defineFileReferences('notes', "new.data -> 'fileUrl'")}
`;
