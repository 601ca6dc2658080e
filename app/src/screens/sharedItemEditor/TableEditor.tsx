import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useState, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/SectionHeader';
import { SPACING } from '../../constants/layout';
import { joinDetails, toLocalDate } from '../../localization/formatters';
import type { ItemForm } from '../../services/sharedItems/itemForm';
import type { Table } from '../../services/sharedItems/markdownTable';
import { countLeadingPastRows, getRowTimings } from '../../services/sharedItems/scheduleRows';
import { insertRow, moveRow, removeRow, replaceRow } from '../../services/sharedItems/tableEdits';
import { PagedRows } from '../sharedItem/PagedRows';
import { ColumnEditor } from './ColumnEditor';
import { RowEditor } from './RowEditor';
import { formatCellText } from './tableText';

interface TableEditorProps {
  control: Control<ItemForm>;
  isSchedule: boolean;
}

/** Edits the table of an equipment list or schedule, one open row at a time. */
export const TableEditor = memo(function TableEditor({ control, isSchedule }: TableEditorProps): ReactNode {
  const { t } = useTranslation();
  const { value: table, onChange } = useController({ control, name: 'table' }).field;
  const [openRowIndex, setOpenRowIndex] = useState<number | null>(null);
  const [addedRowCount, setAddedRowCount] = useState(0);
  const [startIndex] = useState(() =>
    table && isSchedule ? countLeadingPastRows(getRowTimings(table, toLocalDate())) : 0,
  );
  if (!table) return null;

  function changeTable(changedTable: Table, rowIndexToOpen: number | null): void {
    onChange(changedTable);
    setOpenRowIndex(rowIndexToOpen);
  }

  const addRow = (rowIndex: number): void => {
    if (rowIndex >= table.rows.length - addedRowCount) setAddedRowCount(addedRowCount + 1);
    changeTable(insertRow(table, rowIndex, toLocalDate()), rowIndex);
  };

  const getCellTexts = (rowIndex: number): string[] => table.rows[rowIndex]?.map(formatCellText) ?? [];

  const renderRow = (rowIndex: number): ReactNode => {
    if (rowIndex !== openRowIndex) {
      const [title, ...details] = getCellTexts(rowIndex).filter(Boolean);
      return (
        <ClosedRow
          key={rowIndex}
          rowIndex={rowIndex}
          title={title}
          subtitle={joinDetails(details)}
          onOpen={setOpenRowIndex}
        />
      );
    }
    return (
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
    );
  };

  return (
    <>
      <ColumnEditor table={table} onChange={(changedTable) => changeTable(changedTable, null)} />
      <Section title={t('sharedItem.editor.table.rows')}>
        <View style={styles.rows}>
          <PagedRows
            rowCount={table.rows.length}
            startIndex={startIndex}
            openRowIndex={openRowIndex}
            firstAddedIndex={table.rows.length - addedRowCount}
            getCellTexts={getCellTexts}
            renderRow={renderRow}
            footer={
              <Button
                variant="text"
                icon={Plus}
                label={t('sharedItem.editor.table.addRow')}
                onPress={() => addRow(table.rows.length)}
              />
            }
          />
        </View>
      </Section>
    </>
  );
});

interface ClosedRowProps {
  title: string | undefined;
  subtitle: string;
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

const styles = StyleSheet.create({ rows: { gap: SPACING.sm } });
