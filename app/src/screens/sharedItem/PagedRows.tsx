import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { SearchField } from '../../components/SearchField';
import { Text } from '../../components/Text';
import { selectRowPage, type RowSource } from '../../services/sharedItems/rowPage';

const MIN_SEARCHABLE_ROW_COUNT = 10;
const ROW_PAGE_SIZE = 31;

interface PagedRowsProps extends RowSource {
  /** The rows before it are one tap away. */
  startIndex: number;
  /** Must return an element with a key. */
  renderRow(rowIndex: number): ReactNode;
  footer?: ReactNode;
}

/** A searchable card that renders a long table a page at a time, inside its screen's own scroll view. */
export function PagedRows({ startIndex, renderRow, footer, ...source }: PagedRowsProps): ReactNode {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [earlierLimit, setEarlierLimit] = useState(0);
  const [laterLimit, setLaterLimit] = useState(ROW_PAGE_SIZE);
  const page = selectRowPage(source, { searchText, startIndex, earlierLimit, laterLimit });
  const buttonProps = { isCompact: true, variant: 'text' } as const;

  return (
    <>
      {(source.rowCount >= MIN_SEARCHABLE_ROW_COUNT || searchText !== '') && (
        <SearchField label={t('sharedItem.table.search')} value={searchText} onChangeText={setSearchText} />
      )}
      {page.matchCount === 0 && searchText !== '' && (
        <Text color="textSecondary">{t('sharedItem.table.noMatches')}</Text>
      )}
      {(page.matchCount > 0 || footer !== undefined) && (
        <RowGroup>
          {page.earlierCount > 0 && (
            <Button
              {...buttonProps}
              label={t('sharedItem.table.showEarlier', { count: Math.min(page.earlierCount, ROW_PAGE_SIZE) })}
              onPress={() => setEarlierLimit(earlierLimit + ROW_PAGE_SIZE)}
            />
          )}
          {page.rowIndexes.map(renderRow)}
          {page.laterCount > 0 && (
            <Button
              {...buttonProps}
              label={t('sharedItem.table.showMore', { count: Math.min(page.laterCount, ROW_PAGE_SIZE) })}
              onPress={() => setLaterLimit(laterLimit + ROW_PAGE_SIZE)}
            />
          )}
          {page.trailingRowIndexes.map(renderRow)}
          {footer}
        </RowGroup>
      )}
    </>
  );
}
