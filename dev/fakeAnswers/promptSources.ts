import {
  collapseWhitespace,
  listIndexTerms,
  parseTerms,
  removeCitationMarkers,
  splitWords,
} from '@primed/domain';
import { REFERENCE_TAG, type PromptSource } from '@primed/server/chat/systemPrompt';

// The end of a sentence, or a line break unless the next line continues a sentence, as a PDF's lines do.
const SENTENCE_BOUNDARY_PATTERN = /(?<=[^\d\s][.!?]|\d\d[.!?])\s+(?=[A-Z])|\n(?![a-z]|\d+[^\d.)])/;
const HEADING_OR_TABLE_RULE_PATTERN = /^(#+ .*|[-|: ]+)$/gm;
const MARKUP_PATTERN = /^\s*([-*+>]|\d+[.)]) |\*\*|^\s*\||\|\s*$/g;

/** Reads the sources from `systemPrompt`, which is all that a real model would know about them. */
export function parsePromptSources(systemPrompt: string): PromptSource[] {
  const block = systemPrompt.match(new RegExp(`<${REFERENCE_TAG}>\n(.*)\n</${REFERENCE_TAG}>`, 's'))?.[1];
  return block?.split('\n').map((line) => JSON.parse(line) as PromptSource) ?? [];
}

export function listTermNames(text: string): Set<string> {
  return new Set(listIndexTerms(splitWords(text)));
}

export function listSubjectNames(text: string): string[] {
  return parseTerms(splitWords(text))
    .filter((term) => term.category !== 'generic')
    .map((term) => term.name);
}

/** Returns the statements of `sources`, by the count of `subjectNames` in each, then those with a number first. */
export function rankQuotations(
  sources: PromptSource[],
  subjectNames: string[],
): { text: string; marker: string }[] {
  function getScore(text: string): number {
    const matchCount = [...listTermNames(text)].filter((name) => subjectNames.includes(name)).length;
    return matchCount + (/\d/.test(text) ? 0.5 : 0);
  }
  return sources
    .flatMap(({ passage, marker }) => listStatements(passage).map((text) => ({ text, marker })))
    .sort((first, second) => getScore(second.text) - getScore(first.text));
}

function listStatements(passage: string): string[] {
  const sentences = removeCitationMarkers(passage)
    .replace(HEADING_OR_TABLE_RULE_PATTERN, '')
    .split(SENTENCE_BOUNDARY_PATTERN)
    .map((sentence) => collapseWhitespace(sentence.replace(MARKUP_PATTERN, '')).replaceAll(' | ', ', '));
  // A title line, a table's header and a page number state nothing.
  return sentences.filter((sentence) => /[.\d]/.test(sentence) && !/\bpage \d/i.test(sentence));
}
