import { MAX_SOURCE_COUNT, type AnswerSource } from './message';

export interface CitationMarker {
  /** `text.slice(startIndex, endIndex)` is the marker with its brackets. */
  startIndex: number;
  endIndex: number;
  citationIndexes: number[];
}

// The lookahead excludes a Markdown link whose label is a number.
const MARKER_PATTERN = /\[(\d{1,2}(?: ?[,;–-] ?\d{1,2})*)\](?!\(https?:)/g;

/** Finds markers such as `[1]`, `[1, 2]` and `[1-3]`, whether or not their sources exist. `[1][2]` is two markers. */
export function parseCitationMarkers(text: string): CitationMarker[] {
  return [...text.matchAll(MARKER_PATTERN)].flatMap((match) => {
    const ranges = (match[1] ?? '').split(/[,;]/).map(expandRange);
    // Brackets around other values, as in "[32-34] °C", are ordinary text.
    if (ranges.some((range) => range.length === 0)) return [];
    const citationIndexes = [...new Set(ranges.flat())];
    return [{ startIndex: match.index, endIndex: match.index + match[0].length, citationIndexes }];
  });
}

/** Expands "2" or "1-3". Returns no index for a range that descends or leaves 1 to MAX_SOURCE_COUNT. */
function expandRange(range: string): number[] {
  const [first = 0, last = first, ...extraBounds] = range.split(/[–-]/).map(Number);
  if (first < 1 || last < first || last > MAX_SOURCE_COUNT || extraBounds.length > 0) return [];
  return Array.from({ length: last - first + 1 }, (_, offset) => first + offset);
}

/** Lists those of `sources` that a marker in `text` cites, in the order of `sources`. */
export function listCitedSources(text: string, sources: readonly AnswerSource[]): AnswerSource[] {
  const citedIndexes = new Set(parseCitationMarkers(text).flatMap((marker) => marker.citationIndexes));
  return sources.filter((source) => citedIndexes.has(source.citationIndex));
}

/** Removes each marker and the space before it. */
export function removeCitationMarkers(text: string): string {
  let result = '';
  let nextIndex = 0;
  for (const { startIndex, endIndex } of parseCitationMarkers(text)) {
    result += text.slice(nextIndex, startIndex).replace(/ $/, '');
    nextIndex = endIndex;
  }
  return result + text.slice(nextIndex);
}
