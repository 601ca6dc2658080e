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
  sharedItems: SharedItemContentColumns & { id: string; teamId: string; kind: SharedItemKind };
  /** Every version of an item, the current one included. */
  sharedItemVersions: SharedItemContentColumns & { itemId: string };
  pdfTexts: { mediaId: string; status: PdfTextStatus; pageCount: number | null; pages: string[] };
}
