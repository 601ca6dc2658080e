import { t } from '../../localization/i18n';
import { convertMarkdownToText } from '../../services/markdown/convertMarkdownToText';
import { hasMarkdownSyntax, unescapeCell } from '../../services/sharedItems/tableCells';

export function formatCellText(cell: string): string {
  return hasMarkdownSyntax(cell) ? convertMarkdownToText(cell) : unescapeCell(cell).trim();
}

export function formatColumnName(headerCell: string, columnIndex: number): string {
  return (
    formatCellText(headerCell) || t('sharedItem.editor.table.unnamedColumn', { position: columnIndex + 1 })
  );
}
