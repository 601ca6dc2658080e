import { setImmediate } from 'node:timers/promises';
import type { AnswerSource } from '@primed/domain';
import { createPassageIndex, dropWeakMatches, type IndexedPassage, type PassageMatch } from './passageIndex';
import { joinPassages, splitPassages, type TextPassage } from './passages';
import { selectRelevantMatches } from './teamRelevance';

export type UnnumberedSource = Omit<AnswerSource, 'citationIndex'>;

export interface TeamItem {
  id: string;
  title: string;
  body: string;
  version: number;
  /** The text of each page of the attached PDF. */
  pages: string[] | null;
}

/** Writes yield to the event loop, so that a large item does not delay other users' streams. */
export interface TeamIndex {
  /** Adds `item`, or replaces the item that has its id. */
  setItem(item: TeamItem): Promise<void>;
  removeItem(itemId: string): Promise<void>;
  countPassages(): number;
  /** Returns the sources for the last of `questions`, best first after those of `pinnedItemId`. */
  searchItems(questions: string[], pinnedItemId?: string | null): UnnumberedSource[];
}

interface ItemPassage extends IndexedPassage, TextPassage {
  itemId: string;
  version: number;
  index: number;
  /** Undefined for a passage of the body. */
  pageNumber: number | undefined;
}

const MAX_ITEM_COUNT = 8;
/** Each page is a source of its own. `textLength` leaves room for omission marks within MAX_PASSAGE_LENGTH. */
const ITEM_LIMITS = { sourceCount: 2, textLength: 2400 };
const FIRST_ITEM_LIMITS = { sourceCount: 4, textLength: 5600 };

const MIN_PAGE_SCORE_RATIO = 0.6;
const PASSAGES_PER_EVENT_LOOP_TURN = 25;

export function createTeamIndex(teamId: string): TeamIndex {
  const passageIndex = createPassageIndex<ItemPassage>();
  const passagesByItemId = new Map<string, ItemPassage[]>();

  async function removeItem(itemId: string): Promise<void> {
    await processInBatches(passagesByItemId.get(itemId) ?? [], passageIndex.removePassage);
    passagesByItemId.delete(itemId);
  }

  return {
    removeItem,
    countPassages: () => [...passagesByItemId.values()].flat().length,

    async setItem(item) {
      await removeItem(item.id);
      const passages = splitItem(item);
      passagesByItemId.set(item.id, passages);
      await processInBatches(passages, passageIndex.addPassage);
    },

    searchItems(questions, pinnedItemId) {
      const { query, matches } = passageIndex.searchPassages(questions);
      const rankedItemIds = selectRelevantMatches(query, matches).map((match) => match.passage.itemId);
      const itemIds = new Set([...(pinnedItemId ? [pinnedItemId] : []), ...rankedItemIds]);
      return [...itemIds]
        .filter((itemId) => passagesByItemId.has(itemId))
        .slice(0, MAX_ITEM_COUNT)
        .flatMap((itemId, itemIndex) =>
          buildItemSources(
            passagesByItemId.get(itemId) ?? [],
            matches.filter((match) => match.passage.itemId === itemId),
            itemIndex === 0 ? FIRST_ITEM_LIMITS : ITEM_LIMITS,
          ),
        )
        .map((source) => ({ ...source, teamId }));
    },
  };
}

async function processInBatches(
  passages: ItemPassage[],
  processPassage: (passage: ItemPassage) => void,
): Promise<void> {
  for (const passage of passages) {
    if (passage.index % PASSAGES_PER_EVENT_LOOP_TURN === 0) await setImmediate();
    processPassage(passage);
  }
}

function splitItem({ id, title, body, version, pages }: TeamItem): ItemPassage[] {
  const pagePassages = (pages ?? []).flatMap((page, pageIndex) =>
    splitPassages(page).map((passage) => ({ ...passage, pageNumber: pageIndex + 1 })),
  );
  // An item without any text, such as a scan, is still found by its title.
  const bodyText = body.trim() || (pagePassages.length === 0 ? title : '');
  const bodyPassages = splitPassages(bodyText).map((passage) => ({ ...passage, pageNumber: undefined }));
  return [...bodyPassages, ...pagePassages].map((passage, index) => ({
    ...passage,
    itemId: id,
    title,
    version,
    index,
    text: passage.context + passage.content,
  }));
}

/** Returns one source for each of the item's best pages, with the best passages that fit `limits`. */
function buildItemSources(
  passages: ItemPassage[],
  matches: PassageMatch<ItemPassage>[],
  limits: typeof ITEM_LIMITS,
): UnnumberedSource[] {
  const bestPassages =
    matches.length > 0
      ? dropWeakMatches(matches, MIN_PAGE_SCORE_RATIO).map(({ passage }) => passage)
      : passages;
  const pageNumbers = [...new Set(bestPassages.map((passage) => passage.pageNumber))].slice(
    0,
    limits.sourceCount,
  );

  const selectedPassages: ItemPassage[] = [];
  let remainingLength = limits.textLength;
  for (const passage of new Set([...matches.map((match) => match.passage), ...passages])) {
    if (!pageNumbers.includes(passage.pageNumber) || passage.text.length > remainingLength) continue;
    selectedPassages.push(passage);
    remainingLength -= passage.text.length;
  }

  return pageNumbers.flatMap((pageNumber) => {
    const pagePassages = selectedPassages.filter((passage) => passage.pageNumber === pageNumber);
    if (!pagePassages[0]) return [];
    const { itemId, title, version } = pagePassages[0];
    return [
      { kind: 'teamItem', id: itemId, title, version, pageNumber, passage: joinPassages(pagePassages) },
    ];
  });
}
