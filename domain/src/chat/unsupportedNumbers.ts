import { findGuideline } from '../guidelines';
import { listCitedSources, removeCitationMarkers } from './citations';
import type { AnswerSource } from './message';

// A blank line, or the start of a list item, heading or table row. The number of a list item is consumed.
const BLOCK_BOUNDARY_PATTERN = /\n[ \t]*\n|^[ \t]*(?:(?:[-*+]|\d+[.)]|#+) |\|)/m;

// The first alternative consumes a name such as DO2 or P2Y12, so that its digits are not read as a number.
const NAME_OR_NUMBER_PATTERN =
  /\b[A-Za-z][A-Za-z\d]*|[A-Za-z]{2}[A-Za-z\d]*|((?:\d{1,3}(?:,\d{3})+(?!\d)|\d+)(?:\.\d+)?|\B\.\d+)/g;

/**
 * Lists the numbers, as written, in each paragraph, list item or table row of `text` that are absent from the
 * sources which that block cites. Blocks that cite nothing are skipped. Only values are compared, not units or
 * meaning, so an empty result does not verify an answer.
 */
export function findUnsupportedNumbers(text: string, sources: readonly AnswerSource[]): string[] {
  const numbers = text.split(BLOCK_BOUNDARY_PATTERN).flatMap((block) => {
    const citedSources = listCitedSources(block, sources);
    // A passage is empty after the user has left its team, which leaves nothing to compare with.
    if (citedSources.length === 0 || citedSources.some((source) => source.passage === '')) return [];
    const sourceValues = new Set(citedSources.flatMap(listSourceValues));
    return listNumbers(removeCitationMarkers(block)).filter(
      (number) => !sourceValues.has(parseValue(number)),
    );
  });
  return [...new Set(numbers)];
}

/** Includes the title and a guideline's year, by which an answer names the source. */
function listSourceValues({ kind, id, title, passage }: AnswerSource): number[] {
  const year = kind === 'guideline' ? findGuideline(id)?.year : undefined;
  return listNumbers([title, passage, year].join('\n')).map(parseValue);
}

function listNumbers(text: string): string[] {
  return [...text.matchAll(NAME_OR_NUMBER_PATTERN)].flatMap((match) => match[1] ?? []);
}

function parseValue(number: string): number {
  return Number(number.replace(/,/g, ''));
}
