import escapeHtml from 'escape-html';
import { formatListMarker } from './convertMarkdownToText';
import { lexMarkdown } from './lexMarkdown';
import { flattenTable, type Block, type ListItem, type Span } from './syntaxTree';

/** Converts `markdown` to the HTML subset of the note editor, which has no table, code block or rule. */
export function convertMarkdownToNoteHtml(markdown: string): string {
  return formatBlocks(lexMarkdown(markdown));
}

function formatBlocks(blocks: Block[]): string {
  return blocks.map(formatBlock).join('');
}

function formatBlock(block: Block): string {
  switch (block.type) {
    case 'paragraph':
      return formatParagraph(block.spans);
    case 'heading':
      return `<h${block.level}>${block.spans.map(formatSpan).join('')}</h${block.level}>`;
    case 'list':
      return formatList(block.items);
    case 'quote':
      return `<blockquote>${formatBlocks(block.blocks)}</blockquote>`;
    case 'code':
      return formatParagraph([{ text: block.text, isCode: true }]);
    case 'table': {
      const rows = flattenTable(block).map((spans) => `<li>${formatParagraph(spans)}</li>`);
      return `<ul>${rows.join('')}</ul>`;
    }
    case 'rule':
      return '';
  }
}

function formatList(items: ListItem[]): string {
  const hasMarkers = items.some((item) => item.marker !== undefined);
  const taskCount = items.filter((item) => item.isChecked !== undefined).length;
  const firstNumber = parseInt(items[0]?.marker ?? '', 10);
  const isConsecutive = items.every((item, index) => item.marker?.slice(0, -1) === `${firstNumber + index}`);

  if (taskCount === 0 && isConsecutive) return `<ol start="${firstNumber}">${formatListItems(items)}</ol>`;
  if (taskCount === 0 && !hasMarkers) return `<ul>${formatListItems(items)}</ul>`;
  if (taskCount === items.length && !hasMarkers)
    return `<ul data-type="taskList">${formatListItems(items)}</ul>`;
  // The editor would renumber any other list, so its markers become text.
  return items.map((item) => formatItemContent(item, `${formatListMarker(item)} `)).join('');
}

function formatListItems(items: ListItem[]): string {
  return items
    .map((item) => {
      const attributes =
        item.isChecked === undefined ? '' : ` data-type="taskItem" data-checked="${item.isChecked}"`;
      return `<li${attributes}>${formatItemContent(item)}</li>`;
    })
    .join('');
}

/** Always starts with a paragraph, as the editor's schema requires of a list item. */
function formatItemContent({ blocks }: ListItem, prefix = ''): string {
  const [firstBlock, ...otherBlocks] = blocks;
  return firstBlock?.type === 'paragraph'
    ? formatParagraph([{ text: prefix }, ...firstBlock.spans]) + formatBlocks(otherBlocks)
    : formatParagraph([{ text: prefix }]) + formatBlocks(blocks);
}

function formatParagraph(spans: Span[]): string {
  return `<p>${spans.map(formatSpan).join('')}</p>`;
}

function formatSpan({ text, isBold, isItalic, isStrikethrough, isCode, url }: Span): string {
  let html = escapeHtml(text).replace(/\n/g, '<br>');
  if (isCode) html = `<code>${html}</code>`;
  if (isBold) html = `<strong>${html}</strong>`;
  if (isItalic) html = `<em>${html}</em>`;
  if (isStrikethrough) html = `<s>${html}</s>`;
  return url ? `<a href="${escapeHtml(url)}">${html}</a>` : html;
}
