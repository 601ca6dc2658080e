import { t } from '../../localization/i18n';
import { lexMarkdown } from './lexMarkdown';
import { flattenTable, type Block, type ListItem, type Span } from './syntaxTree';

/** Converts `markdown` to text without markup. A table gives one line a row, and a link keeps its address. */
export function convertMarkdownToText(markdown: string): string {
  return formatBlocks(lexMarkdown(markdown), '\n\n');
}

function formatBlocks(blocks: Block[], separator: string): string {
  return blocks.map(formatBlock).filter(Boolean).join(separator);
}

function formatBlock(block: Block): string {
  switch (block.type) {
    case 'paragraph':
    case 'heading':
      return formatSpans(block.spans);
    case 'list':
      return block.items.map(formatListItem).join('\n');
    case 'quote':
      return formatBlocks(block.blocks, '\n\n');
    case 'code':
      return block.text;
    case 'table':
      return flattenTable(block).map(formatSpans).join('\n');
    case 'rule':
      return '';
  }
}

function formatListItem(item: ListItem): string {
  return `${formatListMarker(item)} ${formatBlocks(item.blocks, '\n').replace(/\n/g, '\n  ')}`.trimEnd();
}

/** A bullet is "•", because a hyphen before a number reads as a minus sign. */
export function formatListMarker({ marker, isChecked }: ListItem): string {
  if (isChecked === undefined) return marker ?? '•';
  return [marker, isChecked ? '☑' : '☐'].filter(Boolean).join(' ');
}

function formatSpans(spans: Span[]): string {
  return spans
    .map(({ text, url, isStrikethrough }, index) => {
      const label = isStrikethrough ? t('sources.markdown.strikethrough', { text }) : text;
      const isLinkEnd = url !== undefined && url !== spans[index + 1]?.url;
      return isLinkEnd && ![text, `http://${text}`].includes(url) ? `${label} (${url})` : label;
    })
    .join('');
}
