export interface TextPassage {
  /** The passages of a text, concatenated, are that text. */
  content: string;
  /** The heading and table header that precede `content` and give it its meaning. */
  context: string;
}

const TARGET_PASSAGE_LENGTH = 700;
const OMISSION_MARK = '\n\n…\n\n';

// A line, or the longest part of a longer line that ends at a sentence, else at a word, else anywhere.
const SEGMENT_PATTERN = /[^\n]{0,600}(?:\n|$)|[^\n]{1,600}[.!?] |[^\n]{1,600} |[^\n]{1,600}/gu;
const HEADING_PATTERN = /^#{1,6} /;
const MAX_CONTEXT_LINE_LENGTH = 200;

/** Splits Markdown or plain text into passages of about TARGET_PASSAGE_LENGTH, preferably at headings. */
export function splitPassages(text: string): TextPassage[] {
  if (text.trim() === '') return [];
  const passages: TextPassage[] = [];
  let heading = '';
  let tableHeaderLines: string[] = [];
  for (const [segment] of text.matchAll(SEGMENT_PATTERN)) {
    const isHeading = HEADING_PATTERN.test(segment);
    const isTableRow = segment.startsWith('|');
    if (!isTableRow) tableHeaderLines = [];

    const lastPassage = passages.at(-1);
    // Short sections share a passage, so that a question which spans them still matches one.
    const maxLength = isHeading ? TARGET_PASSAGE_LENGTH / 2 : TARGET_PASSAGE_LENGTH;
    if (lastPassage && lastPassage.content.length + segment.length <= maxLength) {
      lastPassage.content += segment;
    } else {
      const contextLines = isHeading ? [] : [heading, ...tableHeaderLines];
      const context = contextLines.filter((line) => line.length <= MAX_CONTEXT_LINE_LENGTH).join('');
      passages.push({ content: segment, context });
    }

    if (isHeading) heading = segment;
    if (isTableRow && tableHeaderLines.length < 2) tableHeaderLines.push(segment);
  }
  return passages;
}

/** Joins passages of one text in the order of their `index`, and marks each gap between them. */
export function joinPassages(passages: (TextPassage & { index: number })[]): string {
  const runs: string[] = [];
  let nextIndex: number | undefined;
  for (const { content, context, index } of passages.toSorted(
    (first, second) => first.index - second.index,
  )) {
    runs.push((index === nextIndex ? runs.pop() : context) + content);
    nextIndex = index + 1;
  }
  return runs.map((run) => run.trim()).join(OMISSION_MARK);
}
