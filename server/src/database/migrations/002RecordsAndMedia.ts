import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE records (
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      id uuid NOT NULL,
      type text NOT NULL,
      updated_at timestamptz NOT NULL,
      revision bigint NOT NULL,
      device_id text NOT NULL,
      data json,
      size_bytes integer GENERATED ALWAYS AS (coalesce(octet_length(data::text), 0)) STORED,
      chat_id uuid,
      media_ids uuid[],
      -- With user_id first, stale statistics would let a pull scan all of the user's rows through this index.
      PRIMARY KEY (id, user_id)
    );
    CREATE INDEX ON records (user_id, revision);
    CREATE INDEX ON records (chat_id) WHERE chat_id IS NOT NULL;
    CREATE INDEX ON records USING gin (media_ids) WHERE media_ids IS NOT NULL;

    CREATE TABLE media (
      id uuid PRIMARY KEY,
      owner_id uuid REFERENCES users ON DELETE SET NULL,
      storage_key uuid NOT NULL,
      mime_type text NOT NULL,
      size_bytes integer NOT NULL,
      unreferenced_since timestamptz
    );
    CREATE INDEX ON media (owner_id);
  `.execute(database);
}
