import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { SearchField } from '../../components/SearchField';
import { Text } from '../../components/Text';
import { getSpanText, type Table } from '../../services/markdown/syntaxTree';
import { matchesRow } from '../../services/sharedItems/rowSearch';
import { countLeadingPastRows, getRowTimings } from '../../services/sharedItems/scheduleRows';
import { TableRow } from './TableRow';
import { useToday } from './useToday';

const MIN_SEARCHABLE_ROW_COUNT = 10;
const ROW_PAGE_SIZE = 60;

/** A schedule starts at today's row, with the earlier ones one tap away. */
export function TableCard({ table, isSchedule }: { table: Table; isSchedule: boolean }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [searchText, setSearchText] = useState('');
  const [isPastVisible, setIsPastVisible] = useState(false);
  const [rowLimit, setRowLimit] = useState(ROW_PAGE_SIZE);
  const timings = useMemo(() => {
    const rows = table.rows.map((cells) => cells.map(getSpanText));
    return isSchedule ? getRowTimings({ header: table.header.map(getSpanText), rows }, today) : [];
  }, [table, isSchedule, today]);

  const hiddenPastCount = isPastVisible ? 0 : countLeadingPastRows(timings);
  const matchingRows = table.rows
    .map((cells, rowIndex) => ({ cells, rowIndex }))
    .filter(({ cells }) => matchesRow(cells.map(getSpanText), searchText));
  const rows = matchingRows.filter(({ rowIndex }) => rowIndex >= hiddenPastCount);
  const earlierCount = matchingRows.length - rows.length;
  const nextPageSize = Math.min(rows.length - rowLimit, ROW_PAGE_SIZE);

  function showEarlierRows(): void {
    setIsPastVisible(true);
    setRowLimit(rowLimit + earlierCount);
  }

  return (
    <>
      {table.rows.length >= MIN_SEARCHABLE_ROW_COUNT && (
        <SearchField label={t('sharedItem.table.search')} value={searchText} onChangeText={setSearchText} />
      )}
      {matchingRows.length === 0 ? (
        <Text color="textSecondary">{t('sharedItem.table.noMatches')}</Text>
      ) : (
        <RowGroup>
          {earlierCount > 0 && (
            <Button
              isCompact
              variant="text"
              label={t('sharedItem.table.showEarlier', { count: earlierCount })}
              onPress={showEarlierRows}
            />
          )}
          {rows.slice(0, rowLimit).map(({ cells, rowIndex }) => (
            <TableRow
              key={rowIndex}
              header={table.header}
              cells={cells}
              isToday={timings[rowIndex] === 'today'}
            />
          ))}
          {nextPageSize > 0 && (
            <Button
              isCompact
              variant="text"
              label={t('sharedItem.table.showMore', { count: nextPageSize })}
              onPress={() => setRowLimit(rowLimit + nextPageSize)}
            />
          )}
        </RowGroup>
      )}
    </>
  );
}
