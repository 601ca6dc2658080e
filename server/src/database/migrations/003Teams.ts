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

    CREATE TABLE shared_items (
      id uuid PRIMARY KEY,
      team_id uuid NOT NULL REFERENCES teams ON DELETE CASCADE,
      kind text NOT NULL,
      ${contentColumns}
    );
    CREATE INDEX ON shared_items (team_id);

    CREATE TABLE shared_item_versions (
      item_id uuid NOT NULL REFERENCES shared_items ON DELETE CASCADE,
      ${contentColumns},
      PRIMARY KEY (item_id, version)
    );
    CREATE INDEX ON shared_item_versions (media_id);

    CREATE TABLE pdf_texts (
      media_id uuid PRIMARY KEY REFERENCES media ON DELETE CASCADE,
      status text NOT NULL,
      page_count integer,
      pages text[] NOT NULL
    );
  `.execute(database);
}
