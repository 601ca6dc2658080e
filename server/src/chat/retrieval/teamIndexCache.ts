import type { SharedItemKind } from '@primed/domain';
import { LRUCache } from 'lru-cache';
import type { Database } from '../../database/tables';
import { createTeamNotFoundError, type TeamActor } from '../../teams/teamAccess';
import { createTeamIndex, type TeamIndex } from './teamIndex';

export interface TeamIndexCache {
  /** Returns an index that has every committed change. Throws a 404 ApiError if `actor` is not a member. */
  getIndex(actor: TeamActor): Promise<TeamIndex>;
}

interface CacheEntry {
  index: TeamIndex;
  /** `index` has every change up to this value of `teams.itemsRevision`. */
  itemsRevision: number;
  pendingUpdate?: Promise<void>;
}

const RETRIEVED_KINDS: SharedItemKind[] = ['protocol', 'knowledge'];
const ITEMS_PER_QUERY = 50;
const MAX_CACHED_TEAM_COUNT = 100;
const MAX_CACHED_PASSAGE_COUNT = 40_000;

export function createTeamIndexCache(database: Database): TeamIndexCache {
  const entries = new LRUCache<string, CacheEntry>({
    max: MAX_CACHED_TEAM_COUNT,
    maxSize: MAX_CACHED_PASSAGE_COUNT,
    // The cache refuses an entry above maxSize, and that team would be indexed again for every question.
    sizeCalculation: ({ index }) => Math.min(index.countPassages() + 1, MAX_CACHED_PASSAGE_COUNT / 2),
    memoMethod: (teamId) => ({ index: createTeamIndex(teamId), itemsRevision: -1 }),
  });

  async function updateEntry(teamId: string, entry: CacheEntry, itemsRevision: number): Promise<void> {
    await applyChanges(database, teamId, entry);
    entry.itemsRevision = itemsRevision;
    // The cache measures an entry only when it is added.
    entries.delete(teamId);
    entries.set(teamId, entry);
  }

  return {
    async getIndex(actor) {
      const itemsRevision = await getItemsRevision(database, actor);
      const entry = entries.memo(actor.teamId);
      // Concurrent questions share one update. It can have started before `itemsRevision`, hence the loop.
      while (entry.pendingUpdate || entry.itemsRevision < itemsRevision) {
        entry.pendingUpdate ??= updateEntry(actor.teamId, entry, itemsRevision).finally(() => {
          entry.pendingUpdate = undefined;
        });
        await entry.pendingUpdate;
      }
      return entry.index;
    },
  };
}

async function getItemsRevision(database: Database, { teamId, userId }: TeamActor): Promise<number> {
  const { itemsRevision } = await database
    .selectFrom('teams')
    .innerJoin('memberships', 'memberships.teamId', 'teams.id')
    .select('itemsRevision')
    .where('teams.id', '=', teamId)
    .where('memberships.userId', '=', userId)
    .executeTakeFirstOrThrow(() => createTeamNotFoundError());
  return itemsRevision;
}

/** Applies the saves and deletions after `itemsRevision` to `index`. Applying one twice is harmless. */
async function applyChanges(
  database: Database,
  teamId: string,
  { index, itemsRevision }: CacheEntry,
): Promise<void> {
  const changes = await database
    .selectFrom('sharedItems')
    .select('id')
    .where('teamId', '=', teamId)
    .where('revision', '>', itemsRevision)
    .union(
      database
        .selectFrom('sharedItemTombstones')
        .select('itemId as id')
        .where('teamId', '=', teamId)
        .where('revision', '>', itemsRevision),
    )
    .orderBy('id')
    .execute();

  for (let offset = 0; offset < changes.length; offset += ITEMS_PER_QUERY) {
    const itemIds = changes.slice(offset, offset + ITEMS_PER_QUERY).map((change) => change.id);
    const items = await database
      .selectFrom('sharedItems')
      .leftJoin('pdfTexts', 'pdfTexts.mediaId', 'sharedItems.mediaId')
      .select(['id', 'title', 'body', 'version', 'pages'])
      .where('teamId', '=', teamId)
      .where('kind', 'in', RETRIEVED_KINDS)
      .where('id', 'in', itemIds)
      .execute();
    for (const itemId of itemIds) await index.removeItem(itemId);
    for (const item of items) await index.setItem(item);
  }
}
