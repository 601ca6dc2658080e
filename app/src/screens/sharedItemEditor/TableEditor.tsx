import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/SectionHeader';
import { joinDetails, toLocalDate } from '../../localization/formatters';
import type { ItemForm } from '../../services/sharedItems/itemForm';
import type { Table } from '../../services/sharedItems/markdownTable';
import { insertRow, moveRow, removeRow, replaceRow } from '../../services/sharedItems/tableEdits';
import { ColumnEditor } from './ColumnEditor';
import { RowEditor } from './RowEditor';
import { formatCellText } from './tableText';

/** Edits the table of an equipment list or schedule, one open row at a time. */
export const TableEditor = memo(function TableEditor({ control }: { control: Control<ItemForm> }): ReactNode {
  const { t } = useTranslation();
  const { value: table, onChange } = useController({ control, name: 'table' }).field;
  const [openRowIndex, setOpenRowIndex] = useState<number | null>(null);
  if (!table) return null;

  function changeTable(changedTable: Table, rowIndexToOpen: number | null): void {
    onChange(changedTable);
    setOpenRowIndex(rowIndexToOpen);
  }

  const addRow = (rowIndex: number): void => changeTable(insertRow(table, rowIndex, toLocalDate()), rowIndex);

  return (
    <>
      <ColumnEditor table={table} onChange={(changedTable) => changeTable(changedTable, null)} />
      <Section title={t('sharedItem.editor.table.rows')}>
        <RowGroup>
          {table.rows.map((cells, rowIndex) =>
            rowIndex === openRowIndex ? (
              <RowEditor
                key={rowIndex}
                table={table}
                rowIndex={rowIndex}
                onChange={(changedCells) => onChange(replaceRow(table, rowIndex, changedCells))}
                onMove={(toIndex) => changeTable(moveRow(table, rowIndex, toIndex), toIndex)}
                onInsertBelow={() => addRow(rowIndex + 1)}
                onRemove={() => changeTable(removeRow(table, rowIndex), null)}
                onClose={() => setOpenRowIndex(null)}
              />
            ) : (
              <ClosedRow
                key={rowIndex}
                rowIndex={rowIndex}
                {...summarizeRow(cells)}
                onOpen={setOpenRowIndex}
              />
            ),
          )}
          <Button
            variant="text"
            icon={Plus}
            label={t('sharedItem.editor.table.addRow')}
            onPress={() => addRow(table.rows.length)}
          />
        </RowGroup>
      </Section>
    </>
  );
});

interface RowSummary {
  title: string | undefined;
  subtitle: string;
}

function summarizeRow(cells: string[]): RowSummary {
  const [title, ...details] = cells.map(formatCellText).filter(Boolean);
  return { title, subtitle: joinDetails(details) };
}

interface ClosedRowProps extends RowSummary {
  rowIndex: number;
  onOpen(rowIndex: number): void;
}

const ClosedRow = memo(function ClosedRow({ title, subtitle, rowIndex, onOpen }: ClosedRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      title={title ?? t('sharedItem.editor.table.emptyRow')}
      titleColor={title ? 'text' : 'textSecondary'}
      subtitle={subtitle}
      trailing={<Icon icon={ChevronDown} size={18} />}
      onPress={() => onOpen(rowIndex)}
    />
  );
});
