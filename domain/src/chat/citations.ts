import { MAX_SOURCE_COUNT, type AnswerSource } from './message';

interface CitationMarker {
  /** `text.slice(startIndex, endIndex)` is the marker with its brackets. */
  startIndex: number;
  endIndex: number;
  citationIndexes: number[];
}

// A range, as in "INR [2-3]", is never a marker: a badge in its place would hide a clinical value.
const MARKER_PATTERN = /\[(\d{1,2}(?:[,;] ?\d{1,2})*)\]/g;
// What follows the label of a Markdown link, or a value such as "[4] L/min".
const LINK_OR_UNIT_PATTERN =
  /^(?:\(https?:| ?(?:[%°]|(?:m?L|[mkµ]?g|mcg|mmHg|mmol|mEq|I?U|units?|Fr|[cm]m|s|seconds|min|minutes|h|hours)\b))/;

/** Finds markers such as `[1]` and `[1, 2]`, whether or not their sources exist. `[1][2]` is two markers. */
export function parseCitationMarkers(text: string): CitationMarker[] {
  return [...text.matchAll(MARKER_PATTERN)]
    .map(({ 0: marker, 1: indexList = '', index }) => ({
      startIndex: index,
      endIndex: index + marker.length,
      citationIndexes: indexList.split(/[,;]/).map(Number),
    }))
    .filter(
      ({ endIndex, citationIndexes }) =>
        citationIndexes.every((index) => index >= 1 && index <= MAX_SOURCE_COUNT) &&
        !LINK_OR_UNIT_PATTERN.test(text.slice(endIndex)),
    );
}

/** Lists the distinct indexes that `text` cites, in the order of first citation. */
export function listCitationIndexes(text: string): number[] {
  return [...new Set(parseCitationMarkers(text).flatMap((marker) => marker.citationIndexes))];
}

/** Lists those of `sources` that a marker in `text` cites, in the order of first citation. */
export function listCitedSources(text: string, sources: readonly AnswerSource[]): AnswerSource[] {
  return listCitationIndexes(text).flatMap(
    (citationIndex) => sources.find((source) => source.citationIndex === citationIndex) ?? [],
  );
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
