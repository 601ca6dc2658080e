import type { ChecklistItem, PdfTextStatus, SharedItemKind, TeamRole } from '@primed/domain';
import type { Generated, JSONColumnType } from 'kysely';

interface SharedItemContentColumns {
  title: string;
  body: string;
  items: JSONColumnType<ChecklistItem[] | null, string | null, string | null>;
  mediaId: string | null;
  fileName: string | null;
  reviewDueDate: string | null;
  version: number;
  updatedBy: string | null;
  updatedAt: string;
}

export interface TeamTables {
  teams: {
    id: Generated<string>;
    name: string;
    ownerId: string;
    /** Incremented in the transaction of every item save and deletion. */
    itemsRevision: Generated<number>;
    createdAt: string;
  };
  memberships: { teamId: string; userId: string; role: TeamRole; joinedAt: string };
  invites: { code: string; teamId: string; expiresAt: string; usesLeft: number };
  /** The invites that existed when an admin removed `userId`, and that this user therefore cannot use. */
  inviteExclusions: { code: string; userId: string };
  /** Live items only. */
  sharedItems: SharedItemContentColumns & {
    id: string;
    teamId: string;
    kind: SharedItemKind;
    /** The team's `itemsRevision` at the item's last save. */
    revision: Generated<number>;
  };
  sharedItemTombstones: { teamId: string; itemId: string; revision: number };
  /** Every version of an item, the current one included. */
  sharedItemVersions: SharedItemContentColumns & {
    itemId: string;
    /** Identifies the request that saved this version, so that its retry saves nothing. */
    requestHash: string | null;
  };
  pdfTexts: { mediaId: string; status: PdfTextStatus; pageCount: number | null; pages: string[] };
}
