import { listCitationIndexes, parseCitationMarkers, type AnswerSource } from '@primed/domain';

/** A run of text and the markers that follow it. */
export interface CitedSegment {
  text: string;
  leadingSpace: string;
  /** The adjacent markers as written. Empty in the last segment. */
  markerText: string;
  /** The punctuation mark that directly follows the markers. */
  punctuation: string;
}

interface TextRange {
  startIndex: number;
  endIndex: number;
}

const PUNCTUATION_PATTERN = /^[.,;:](?=\s|$)/;

/** Splits `text` after each run of adjacent markers, such as `[1]` or `[2][3]`. */
export function splitAtMarkers(text: string): CitedSegment[] {
  const segments: CitedSegment[] = [];
  let nextIndex = 0;
  for (const { startIndex, endIndex } of listMarkerRuns(text)) {
    const leadingSpace = text[startIndex - 1] === ' ' ? ' ' : '';
    const punctuation = PUNCTUATION_PATTERN.exec(text.slice(endIndex))?.[0] ?? '';
    segments.push({
      text: text.slice(nextIndex, startIndex - leadingSpace.length),
      leadingSpace,
      markerText: text.slice(startIndex, endIndex),
      punctuation,
    });
    nextIndex = endIndex + punctuation.length;
  }
  return [...segments, { text: text.slice(nextIndex), leadingSpace: '', markerText: '', punctuation: '' }];
}

function listMarkerRuns(text: string): TextRange[] {
  const runs: TextRange[] = [];
  for (const { startIndex, endIndex } of parseCitationMarkers(text)) {
    const lastRun = runs.at(-1);
    if (lastRun && /^ ?$/.test(text.slice(lastRun.endIndex, startIndex))) lastRun.endIndex = endIndex;
    else runs.push({ startIndex, endIndex });
  }
  return runs;
}

/**
 * Returns the ascending display numbers of the markers in `markerText`. A source's display number is its index in
 * `citedSources` plus 1. A number that matches no source stays in `unmatchedText`, because it may be a value.
 */
export function resolveMarkers(
  markerText: string,
  citedSources: AnswerSource[],
): { displayNumbers: number[]; unmatchedText: string } {
  const citationIndexes = listCitationIndexes(markerText);
  const sourceIndexes = citedSources.map((source) => source.citationIndex);
  const displayNumbers = sourceIndexes.flatMap((citationIndex, index) =>
    citationIndexes.includes(citationIndex) ? index + 1 : [],
  );
  if (displayNumbers.length === 0) return { displayNumbers, unmatchedText: markerText };
  const unmatchedIndexes = citationIndexes.filter((citationIndex) => !sourceIndexes.includes(citationIndex));
  return {
    displayNumbers,
    unmatchedText: unmatchedIndexes.length > 0 ? `[${unmatchedIndexes.join(', ')}]` : '',
  };
}

/** Rewrites the markers of `text` with the display numbers of `citedSources`. */
export function renumberMarkers(text: string, citedSources: AnswerSource[]): string {
  return splitAtMarkers(text)
    .map((segment) => {
      const { displayNumbers, unmatchedText } = resolveMarkers(segment.markerText, citedSources);
      const markerText = displayNumbers.map((number) => `[${number}]`).join('') + unmatchedText;
      return segment.text + segment.leadingSpace + markerText + segment.punctuation;
    })
    .join('');
}
