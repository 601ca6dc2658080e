import { useMemo, type ReactNode } from 'react';
import { getSpanText, type Table } from '../../services/markdown/syntaxTree';
import { countLeadingPastRows, getRowTimings } from '../../services/sharedItems/scheduleRows';
import { PagedRows } from './PagedRows';
import { TableRow } from './TableRow';
import { useToday } from './useToday';

/** A schedule starts at today's row. */
export function TableCard({ table, isSchedule }: { table: Table; isSchedule: boolean }): ReactNode {
  const today = useToday();
  const rows = useMemo(() => table.rows.map((cells) => cells.map(getSpanText)), [table]);
  const timings = useMemo(
    () => (isSchedule ? getRowTimings({ header: table.header.map(getSpanText), rows }, today) : []),
    [table, rows, isSchedule, today],
  );
  return (
    <PagedRows
      rowCount={rows.length}
      startIndex={countLeadingPastRows(timings)}
      getCellTexts={(rowIndex) => rows[rowIndex] ?? []}
      renderRow={(rowIndex) => (
        <TableRow
          key={rowIndex}
          header={table.header}
          cells={table.rows[rowIndex] ?? []}
          isToday={timings[rowIndex] === 'today'}
        />
      )}
    />
  );
}
