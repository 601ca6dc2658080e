import type { SharedItemContent } from '@primed/domain';
import { normalizeSearchText } from '../textSearch';

/** Returns the text that is indexed and shown in search results. It starts with the title. */
export function buildItemSearchText({ title, body, items, fileName }: SharedItemContent): string {
  const stepTexts = items?.map((step) => step.text) ?? [];
  return normalizeSearchText([title, removeMarkdownSyntax(body), ...stepTexts, fileName].join('\n'));
}

/** Approximate, because lexing a downloaded page of 50 bodies would block the JavaScript thread. */
function removeMarkdownSyntax(markdown: string): string {
  return markdown
    .replace(/^[ |:-]+$/gm, '')
    .replace(/^ *(?:#+|>|[-*+]) +/gm, '')
    .replace(/\[([^[\]]*)\]\([^()]*\)/g, '$1')
    .replace(/^\| (.*) \|$/gm, '$1;')
    .replace(/ \| /g, ', ')
    .replace(/(?<![\w\\])(\*\*|[*_`])(\S.*?)\1/g, '$2')
    .replace(/\\(\W)/g, '$1');
}
