import { sql, type Kysely } from 'kysely';

const contentColumns = sql`
  title text NOT NULL,
  body text NOT NULL,
  items jsonb,
  media_id uuid REFERENCES media,
  file_name text,
  review_due_date date,
  version integer NOT NULL,
  updated_by uuid REFERENCES users ON DELETE SET NULL,
  updated_at timestamptz NOT NULL
`;

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE teams (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      name text NOT NULL,
      owner_id uuid NOT NULL REFERENCES users,
      items_revision integer NOT NULL DEFAULT 0,
      created_at timestamptz NOT NULL
    );

    CREATE TABLE memberships (
      team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      role text NOT NULL,
      joined_at timestamptz NOT NULL,
      PRIMARY KEY (team_id, user_id)
    );
    CREATE INDEX ON memberships (user_id);

    CREATE TABLE invites (
      code text PRIMARY KEY,
      team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
      expires_at timestamptz NOT NULL,
      uses_left integer NOT NULL CHECK (uses_left >= 0)
    );
    CREATE INDEX ON invites (team_id);

    CREATE TABLE invite_exclusions (
      code text NOT NULL REFERENCES invites ON DELETE CASCADE,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      PRIMARY KEY (code, user_id)
    );
    CREATE INDEX ON invite_exclusions (user_id);

    CREATE TABLE shared_items (
      id uuid PRIMARY KEY,
      team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
      kind text NOT NULL,
      revision integer NOT NULL DEFAULT 0,
      ${contentColumns}
    );
    CREATE INDEX ON shared_items (team_id, revision);
    CREATE INDEX ON shared_items (updated_by);

    CREATE TABLE shared_item_tombstones (
      team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
      item_id uuid NOT NULL,
      revision integer NOT NULL,
      PRIMARY KEY (team_id, item_id)
    );

    CREATE TABLE shared_item_versions (
      item_id uuid NOT NULL REFERENCES shared_items ON DELETE CASCADE,
      ${contentColumns},
      request_hash text,
      PRIMARY KEY (item_id, version)
    );
    CREATE INDEX ON shared_item_versions (media_id);
    CREATE INDEX ON shared_item_versions (updated_by);

    CREATE TABLE pdf_texts (
      media_id uuid PRIMARY KEY REFERENCES media ON DELETE CASCADE,
      status text NOT NULL,
      page_count integer,
      pages text[] NOT NULL
    );
  `.execute(database);
}
