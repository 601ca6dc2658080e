import { collapseWhitespace, listIndexTerms, removeCitationMarkers, splitWords } from '@primed/domain';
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

/** Returns the first of the sentences of `passage` that have the most of `termNames`, without its markup. */
export function selectQuotation(passage: string, termNames: Set<string>): string {
  const countMatches = (sentence: string): number =>
    [...listTermNames(sentence)].filter((name) => termNames.has(name)).length;
  const sentences = removeCitationMarkers(passage)
    .replace(HEADING_OR_TABLE_RULE_PATTERN, '')
    .split(SENTENCE_BOUNDARY_PATTERN)
    .map((sentence) => collapseWhitespace(sentence.replace(MARKUP_PATTERN, '')).replaceAll(' | ', ', '))
    .filter((sentence) => sentence !== '');
  // A PDF's title line has the question's words, but states nothing.
  const statements = sentences.filter((sentence) => /[.\d]/.test(sentence));
  return (
    statements.sort((first, second) => countMatches(second) - countMatches(first))[0] ?? sentences[0] ?? ''
  );
}
