import type { CertificationGoal, MediaType, RecordData, RecordType } from '@primed/domain';
import type { Generated, JSONColumnType, Kysely } from 'kysely';
import type { TeamTables } from './teamTables';

/** A connection pool or an open transaction. */
export type Database = Kysely<Tables>;

export interface Tables extends TeamTables {
  users: {
    id: Generated<string>;
    email: string;
    displayName: string;
    credential: string | null;
    disclaimerAcceptedAt: string | null;
    disclaimerVersion: Generated<number>;
    certificationGoal: CertificationGoal | null;
    syncRevision: Generated<number>;
    createdAt: string;
  };
  sessions: { tokenHash: string; userId: string; expiresAt: string };
  verificationCodes: { attemptHash: string; codeHash: string; guessCount: number; expiresAt: string };
  authorizationCodes: { codeHash: string; userId: string; codeChallenge: string; expiresAt: string };
  rateLimits: { subjectHash: string; name: string; requestCount: number; expiresAt: string };
  records: {
    userId: string;
    id: string;
    type: RecordType;
    updatedAt: string;
    revision: number;
    deviceId: string;
    /** Null for a tombstone. */
    data: JSONColumnType<RecordData | null>;
    sizeBytes: Generated<number>;
    chatId: string | null;
    mediaIds: string[] | null;
  };
  media: {
    id: string;
    /** Null after the owner's account is deleted, while a team item still refers to the file. */
    ownerId: string | null;
    storageKey: string;
    mimeType: MediaType;
    sizeBytes: number;
    unreferencedSince: string | null;
  };
}
