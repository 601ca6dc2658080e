import { Parser } from 'htmlparser2';
import { INLINE_TAGS } from './htmlText';

const LIST_INDENT = '  ';

/** Like `convertHtmlToText`, but keeps list markers, checkbox states and link addresses. */
export function convertHtmlToSharedText(html: string): string {
  const lines: string[] = [];
  const openLists: { nextNumber: number | null }[] = [];
  let linePrefix = '';
  let lineText = '';
  let linkUrl = '';

  function endLine(): void {
    if (lineText.trim()) {
      lines.push(linePrefix + lineText.trim());
      linePrefix = LIST_INDENT.repeat(openLists.length);
    }
    lineText = '';
  }

  function createItemMarker(checkedAttribute: string | undefined): string {
    if (checkedAttribute) return checkedAttribute === 'true' ? '[x]' : '[ ]';
    const list = openLists.at(-1);
    return list && list.nextNumber !== null ? `${list.nextNumber++}.` : '•';
  }

  new Parser({
    ontext(text) {
      lineText += text;
    },
    onopentag(tagName, attributes) {
      if (!INLINE_TAGS.has(tagName)) endLine();
      if (tagName === 'a') linkUrl = attributes.href ?? '';
      if (tagName === 'ul') openLists.push({ nextNumber: null });
      if (tagName === 'ol') openLists.push({ nextNumber: Number(attributes.start) || 1 });
      if (tagName === 'li') {
        const indent = LIST_INDENT.repeat(Math.max(0, openLists.length - 1));
        linePrefix = `${indent}${createItemMarker(attributes['data-checked'])} `;
      }
    },
    onclosetag(tagName) {
      if (!INLINE_TAGS.has(tagName)) endLine();
      if (tagName === 'a' && !lineText.endsWith(linkUrl)) lineText += ` (${linkUrl})`;
      if (tagName === 'ul' || tagName === 'ol') {
        openLists.pop();
        linePrefix = LIST_INDENT.repeat(openLists.length);
      }
    },
    onend: endLine,
  }).end(html);
  return lines.join('\n');
}
