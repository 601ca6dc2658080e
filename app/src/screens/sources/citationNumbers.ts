import { listCitedSources, parseCitationMarkers, type AnswerSource, type MessageData } from '@primed/domain';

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

export function isStreaming({ status }: MessageData): boolean {
  return status === 'sending' || status === 'streaming';
}

/** Lists the distinct indexes that `text` cites, in the order of first citation. */
export function listCitationIndexes(text: string): number[] {
  return [...new Set(parseCitationMarkers(text).flatMap((marker) => marker.citationIndexes))];
}

/** Lists the cited sources in the order of first citation. A source's display number is its position plus 1. */
export function orderCitedSources({ text, sources }: Pick<MessageData, 'text' | 'sources'>): AnswerSource[] {
  return listCitationIndexes(text).flatMap(
    (citationIndex) => sources.find((source) => source.citationIndex === citationIndex) ?? [],
  );
}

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
 * Returns the ascending display numbers of the markers in `markerText`, given the cited indexes in display order.
 * An index outside `orderedIndexes` stays in `unmatchedText`: it may be a value, as in "[4-6] L/min".
 */
export function resolveMarkers(
  markerText: string,
  orderedIndexes: number[],
): { displayNumbers: number[]; unmatchedText: string } {
  const citationIndexes = listCitationIndexes(markerText);
  const displayNumbers = orderedIndexes.flatMap((citationIndex, position) =>
    citationIndexes.includes(citationIndex) ? position + 1 : [],
  );
  if (displayNumbers.length === 0) return { displayNumbers, unmatchedText: markerText };
  const unmatchedIndexes = citationIndexes.filter((citationIndex) => !orderedIndexes.includes(citationIndex));
  return {
    displayNumbers,
    unmatchedText: unmatchedIndexes.length > 0 ? `[${unmatchedIndexes.join(', ')}]` : '',
  };
}

/** Rewrites the markers of `text` with the display numbers of `citedSources`. */
export function renumberMarkers(text: string, citedSources: AnswerSource[]): string {
  const orderedIndexes = citedSources.map((source) => source.citationIndex);
  return splitAtMarkers(text)
    .map((segment) => {
      const { displayNumbers, unmatchedText } = resolveMarkers(segment.markerText, orderedIndexes);
      const markerText = displayNumbers.map((number) => `[${number}]`).join('') + unmatchedText;
      return segment.text + segment.leadingSpace + markerText + segment.punctuation;
    })
    .join('');
}

/** Removes the markers of `text`, except a range that matches none of `citedSources` and so may be a value. */
export function removeMarkers(text: string, citedSources: AnswerSource[]): string {
  return splitAtMarkers(text)
    .map(({ text: leadingText, leadingSpace, markerText, punctuation }) => {
      const isValue = /[–-]/.test(markerText) && listCitedSources(markerText, citedSources).length === 0;
      return leadingText + (isValue ? leadingSpace + markerText : '') + punctuation;
    })
    .join('');
}
