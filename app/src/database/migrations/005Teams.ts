import { defineFileReferences, defineRecordTable, defineSearchIndex } from './schemaTemplates';

/** Defines a table whose `data` is a SharedItem. */
function defineItemTable(tableName: string): string {
  return `
    ${defineRecordTable(tableName, [
      "team_id TEXT REFERENCES teams ON DELETE CASCADE AS (data ->> 'teamId')",
      "kind TEXT AS (data ->> 'kind')",
      "title TEXT COLLATE NOCASE AS (data ->> 'title')",
      "version INTEGER AS (data ->> 'version')",
      "review_due_date TEXT AS (data ->> 'reviewDueDate')",
      "file_url TEXT AS (data ->> 'fileUrl')",
      "mime_type TEXT AS (data ->> 'mimeType')",
      "step_count INTEGER AS (json_array_length(data, '$.items'))",
    ])}
    CREATE INDEX ${tableName}_team_id ON ${tableName} (team_id, kind, title, id);
    ${defineSearchIndex(tableName, [1, 2])}
    ${defineFileReferences(tableName, "new.data -> 'fileUrl'")}`;
}

const ITEM_COLUMNS = `row_id, id, team_id, kind, title, version, updated_at,
  review_due_date, mime_type, step_count, search_text, data`;

export const TEAMS_MIGRATION = `
  CREATE TABLE teams (
    id TEXT PRIMARY KEY,
    data TEXT NOT NULL,
    -- The revision up to which shared_items holds the team's changes.
    cached_revision INTEGER NOT NULL DEFAULT 0,
    -- Set when the server was restored from a backup, which makes cached_revision meaningless.
    needs_reload INTEGER NOT NULL DEFAULT 0,
    refreshed_at INTEGER
  );
  CREATE TRIGGER teams_new_epoch AFTER UPDATE ON sync_metadata WHEN old.sync_epoch <> new.sync_epoch BEGIN
    UPDATE teams SET needs_reload = 1;
  END;

  CREATE TABLE team_members (
    team_id TEXT NOT NULL REFERENCES teams ON DELETE CASCADE,
    user_id TEXT NOT NULL,
    data TEXT NOT NULL,
    PRIMARY KEY (team_id, user_id)
  );

  -- The server's version of each item.
  ${defineItemTable('shared_items')}
  CREATE INDEX shared_items_file_url ON shared_items (team_id, file_url) WHERE file_url IS NOT NULL;

  -- At most one edit per item. It is pending while rejection_code is null.
  ${defineItemTable('item_edits')}
  ALTER TABLE item_edits ADD COLUMN is_deletion INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE item_edits ADD COLUMN rejection_code TEXT;

  -- A pending edit hides the server's version. A rejected save shows only if there is no such version.
  CREATE VIEW visible_items AS
    SELECT false AS is_edit, ${ITEM_COLUMNS} FROM shared_items
    WHERE id NOT IN (SELECT id FROM item_edits WHERE rejection_code IS NULL)
    UNION ALL
    SELECT true AS is_edit, ${ITEM_COLUMNS} FROM item_edits
    WHERE NOT is_deletion AND (rejection_code IS NULL OR id NOT IN (SELECT id FROM shared_items));

  -- The items that someone else added or changed. last_read_data is null for an added item.
  CREATE TABLE unread_items (
    id TEXT PRIMARY KEY REFERENCES shared_items (id) ON DELETE CASCADE DEFERRABLE INITIALLY DEFERRED,
    last_read_data TEXT
  );

  -- The item editor's unsaved values. id is the item's, or the team's and the kind for a new item.
  CREATE TABLE item_autosaves (
    id TEXT PRIMARY KEY,
    team_id TEXT NOT NULL REFERENCES teams ON DELETE CASCADE,
    data TEXT NOT NULL
  );
  ${defineFileReferences('item_autosaves', "new.data -> '$.form.attachment.fileUrl'")}
`;
