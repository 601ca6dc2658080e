import { normalizeSearchText } from '../textSearch';

export interface RowSource {
  rowCount: number;
  getCellTexts(rowIndex: number): string[];
  /** The row that is being edited. Neither a search nor a limit hides it. */
  openRowIndex?: number | null;
  /** The first of the rows that the user has added at the end. No limit hides them. */
  firstAddedIndex?: number;
}

interface RowQuery {
  searchText: string;
  startIndex: number;
  /** The number of rows to show before `startIndex`, and from it on. */
  earlierLimit: number;
  laterLimit: number;
}

/** In display order: `earlierCount` hidden rows, `rowIndexes`, `laterCount` hidden rows, `trailingRowIndexes`. */
interface RowPage {
  matchCount: number;
  earlierCount: number;
  rowIndexes: number[];
  laterCount: number;
  trailingRowIndexes: number[];
}

export function selectRowPage(
  { rowCount, getCellTexts, openRowIndex, firstAddedIndex = rowCount }: RowSource,
  { searchText, startIndex, earlierLimit, laterLimit }: RowQuery,
): RowPage {
  const phrase = foldText(searchText);
  const hasPhrase = (index: number): boolean =>
    getCellTexts(index).some((text) => foldText(text).includes(phrase));
  const isPinned = (index: number): boolean => index === openRowIndex || index >= firstAddedIndex;
  const matches = [...Array(rowCount).keys()].filter(
    (index) => !phrase || index === openRowIndex || hasPhrase(index),
  );

  const startOffset = matches.filter((index) => index < startIndex).length;
  const pageStart = Math.max(startOffset - earlierLimit, 0);
  const pageEnd = Math.min(startOffset + laterLimit, matches.length);
  const leadingRowIndexes = matches.slice(0, pageStart).filter(isPinned);
  const trailingRowIndexes = matches.slice(pageEnd).filter(isPinned);
  return {
    matchCount: matches.length,
    earlierCount: pageStart - leadingRowIndexes.length,
    rowIndexes: [...leadingRowIndexes, ...matches.slice(pageStart, pageEnd)],
    laterCount: matches.length - pageEnd - trailingRowIndexes.length,
    trailingRowIndexes,
  };
}

function foldText(text: string): string {
  return normalizeSearchText(text).trim().toLowerCase();
}
