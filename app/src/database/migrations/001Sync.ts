export const SYNC_MIGRATION = `
  CREATE TABLE profile (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    server_user TEXT NOT NULL,
    pending_update TEXT
  );

  CREATE TABLE sync_metadata (
    device_id TEXT NOT NULL,
    cursor INTEGER NOT NULL DEFAULT 0,
    sync_epoch TEXT,
    server_offset_ms INTEGER NOT NULL DEFAULT 0,
    last_synced_at INTEGER
  );
  INSERT INTO sync_metadata (device_id) VALUES (lower(hex(randomblob(16))));

  -- One row per record of any type. A record without a row in its type's table is a tombstone.
  CREATE TABLE sync_states (
    id TEXT PRIMARY KEY,
    type TEXT NOT NULL,
    updated_at INTEGER NOT NULL,
    revision INTEGER,
    -- The NoteBase JSON of a note that was edited since it was last synced.
    base TEXT,
    status TEXT NOT NULL,
    rejection_code TEXT
  ) WITHOUT ROWID;
  CREATE INDEX sync_states_pending ON sync_states (updated_at) WHERE status = 'pending';
  CREATE INDEX sync_states_rejected ON sync_states (updated_at) WHERE status = 'rejected';

  -- The files on this phone. One that nothing refers to is deleted after expires_at.
  CREATE TABLE files (
    url TEXT PRIMARY KEY,
    mime_type TEXT NOT NULL,
    is_uploaded INTEGER NOT NULL,
    expires_at INTEGER NOT NULL
  );

  CREATE TABLE file_references (
    owner_id TEXT NOT NULL,
    owner_table TEXT NOT NULL,
    url TEXT NOT NULL,
    PRIMARY KEY (owner_id, owner_table, url)
  ) WITHOUT ROWID;
  CREATE INDEX file_references_url ON file_references (url);
  CREATE TRIGGER file_references_delete AFTER DELETE ON file_references BEGIN
    UPDATE files SET expires_at = 0 WHERE url = old.url AND is_uploaded;
  END;
`;
