import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    CREATE TABLE users (
      id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
      email text NOT NULL UNIQUE,
      display_name text NOT NULL,
      credential text,
      disclaimer_accepted_at timestamptz,
      disclaimer_version integer NOT NULL DEFAULT 0,
      certification_goal jsonb,
      sync_revision bigint NOT NULL DEFAULT 0,
      created_at timestamptz NOT NULL
    );

    CREATE TABLE sessions (
      token_hash text PRIMARY KEY,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      expires_at timestamptz NOT NULL
    );
    CREATE INDEX ON sessions (user_id);

    CREATE TABLE verification_codes (
      attempt_hash text PRIMARY KEY,
      code_hash text NOT NULL,
      guess_count integer NOT NULL,
      expires_at timestamptz NOT NULL
    );

    CREATE TABLE authorization_codes (
      code_hash text PRIMARY KEY,
      user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
      code_challenge text NOT NULL,
      expires_at timestamptz NOT NULL
    );

    -- Unlogged, so that counting a question does not wait for a disk flush. A crash resets the counters.
    CREATE UNLOGGED TABLE rate_limits (
      subject_hash text NOT NULL,
      name text NOT NULL,
      request_count integer NOT NULL,
      expires_at timestamptz NOT NULL,
      PRIMARY KEY (subject_hash, name)
    );
  `.execute(database);
}
