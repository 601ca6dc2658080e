import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';
import { Button } from '../../components/Button';
import { SPACING } from '../../constants/layout';
import { joinDetails, toLocalDate } from '../../localization/formatters';
import type { Table } from '../../services/sharedItems/markdownTable';
import { isDateColumn } from '../../services/sharedItems/tableEdits';
import { CellField } from './CellField';
import { RowActions, type RowCallbacks } from './RowActions';
import { formatCellText, formatColumnName } from './tableText';

interface RowEditorProps extends RowCallbacks {
  table: Table;
  rowIndex: number;
  onChange(cells: string[]): void;
  onClose(): void;
}

/** The fields of the one table row that is open. A row without text starts with the keyboard up. */
export function RowEditor({ table, rowIndex, onChange, onClose, ...callbacks }: RowEditorProps): ReactNode {
  const { t } = useTranslation();
  const inputsRef = useRef<(TextInput | null)[]>([]);
  const cells = table.rows[rowIndex] ?? [];
  const dateColumnFlags = cells.map((_cell, columnIndex) => isDateColumn(table, columnIndex, toLocalDate()));
  const hasText = cells.some((cell, columnIndex) => cell !== '' && !dateColumnFlags[columnIndex]);

  function focusNextInput(columnIndex: number): void {
    const nextInput = inputsRef.current.slice(columnIndex + 1).find(Boolean);
    if (nextInput) nextInput.focus();
    else onClose();
  }

  return (
    <View style={styles.row}>
      {table.header.map((headerCell, columnIndex) => (
        <CellField
          key={columnIndex}
          ref={(input) => {
            inputsRef.current[columnIndex] = input;
          }}
          label={formatColumnName(headerCell, columnIndex)}
          cell={cells[columnIndex] ?? ''}
          isInDateColumn={dateColumnFlags[columnIndex] ?? false}
          autoFocus={!hasText && columnIndex === dateColumnFlags.indexOf(false)}
          onChange={(cell) => onChange(cells.with(columnIndex, cell))}
          onSubmitEditing={() => focusNextInput(columnIndex)}
        />
      ))}
      <View style={styles.actions}>
        <RowActions
          {...callbacks}
          rowIndex={rowIndex}
          rowCount={table.rows.length}
          text={hasText ? joinDetails(cells.map(formatCellText)) : ''}
        />
        <Button isCompact variant="tonal" label={t('common.done')} onPress={onClose} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.md, padding: 14 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
