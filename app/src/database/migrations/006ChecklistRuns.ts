export const CHECKLIST_RUNS_MIGRATION = `
  -- Never synced. item_id is not a foreign key: a run continues when its checklist is deleted.
  CREATE TABLE checklist_runs (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    team_id TEXT NOT NULL REFERENCES teams (id) ON DELETE CASCADE,
    item_id TEXT NOT NULL,
    title TEXT NOT NULL,
    step_texts TEXT NOT NULL,
    check_times TEXT NOT NULL DEFAULT '[]',
    started_at INTEGER NOT NULL
  );
  CREATE INDEX checklist_runs_item ON checklist_runs (item_id);
`;
