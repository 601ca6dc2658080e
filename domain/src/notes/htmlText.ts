import { Parser } from 'htmlparser2';

export const INLINE_TAGS = new Set(['a', 'b', 'code', 'em', 'i', 'mark', 's', 'span', 'strong', 'u']);

/** Returns the text of `html`. Every other tag than an inline style separates words, so digits never merge. */
export function convertHtmlToText(html: string): string {
  const parts: string[] = [];
  function addSeparator(tagName: string): void {
    if (!INLINE_TAGS.has(tagName) && parts.at(-1) !== '\n') parts.push('\n');
  }
  new Parser({
    ontext: (text) => parts.push(text),
    onopentagname: addSeparator,
    onclosetag: addSeparator,
  }).end(html);
  return parts.join('').trim();
}
