import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout';
import { createStyles } from '../../constants/theme';
import { MAX_FONT_SCALE } from '../../constants/typography';
import type { Table } from '../../services/markdown/syntaxTree';
import { attachUnits, CELL_PADDING, computeColumnWidths } from './tableLayout';
import { MarkdownText } from './MarkdownText';

/** The screen margin and a card's padding on both sides, assumed until the table is measured. */
const ESTIMATED_INSET = 4 * SPACING.lg;

/** Shows a grid if the columns fit, and otherwise each row as a stack of labeled values. */
export function MarkdownTable({ header, rows }: Table): ReactNode {
  const styles = useStyles();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const [tableWidth, setTableWidth] = useState(windowWidth - ESTIMATED_INSET);
  const table = attachUnits({ header, rows });
  const columnWidths = computeColumnWidths(table, tableWidth, Math.min(fontScale, MAX_FONT_SCALE));
  return (
    <View style={styles.frame} onLayout={(event) => setTableWidth(event.nativeEvent.layout.width)}>
      {columnWidths ? <Grid {...table} columnWidths={columnWidths} /> : <StackedRows {...table} />}
    </View>
  );
}

function Grid({ header, rows, columnWidths }: Table & { columnWidths: number[] }): ReactNode {
  const styles = useStyles();
  return (
    <View role="table">
      {[header, ...rows].map((row, rowIndex) => (
        <View key={rowIndex} role="row" style={[styles.row, rowIndex === 0 ? styles.header : styles.divided]}>
          {row.map((cell, columnIndex) => (
            <View
              key={columnIndex}
              role={rowIndex === 0 ? 'columnheader' : 'cell'}
              style={[styles.cell, { width: columnWidths[columnIndex] }]}
            >
              <MarkdownText spans={cell} variant={rowIndex === 0 ? 'captionStrong' : 'caption'} />
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

function StackedRows({ header, rows }: Table): ReactNode {
  const styles = useStyles();
  // One empty row keeps the header of a table without rows visible.
  return (rows.length > 0 ? rows : [[]]).map((row, rowIndex) => (
    <View key={rowIndex} style={rowIndex > 0 && styles.divided}>
      {header.map((label, columnIndex) => {
        const cell = row[columnIndex] ?? [];
        if (label.length === 0 && cell.length === 0) return null;
        return (
          <View key={columnIndex} style={[styles.field, columnIndex === 0 && styles.header]}>
            <MarkdownText spans={label} variant="caption" color="textSecondary" style={styles.label} />
            <MarkdownText
              spans={cell}
              variant={columnIndex === 0 ? 'captionStrong' : 'caption'}
              style={styles.value}
            />
          </View>
        );
      })}
    </View>
  ));
}

const useStyles = createStyles((colors) => ({
  frame: {
    marginVertical: 2,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: RADIUS.input,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row' },
  header: { backgroundColor: colors.surfaceVariant },
  divided: { borderTopWidth: 1, borderTopColor: colors.outline },
  cell: { flexShrink: 1, padding: CELL_PADDING },
  // A value sits beside a short label and wraps below a long one.
  field: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.sm,
    paddingHorizontal: 10,
    paddingVertical: 6,
  },
  label: { minWidth: '38%', maxWidth: '100%' },
  value: { flexGrow: 1, flexBasis: '52%' },
}));
