import { useScrollToTop } from '@react-navigation/native';
import type { ListRenderItemInfo } from '@shopify/flash-list';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { CardSegment } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { FloatingButton } from '../../../components/FloatingButton';
import { SectionHeader } from '../../../components/SectionHeader';
import { SwipeableRow } from '../../../components/SwipeableRow';
import { SyncRefreshControl } from '../../../components/SyncRefreshControl';
import { VirtualList, type VirtualListRef } from '../../../components/VirtualList';
import { FLOATING_BUTTON_CLEARANCE, SPACING } from '../../../constants/layout';
import type { ProcedureCount } from '../../../database/cases';
import type { LocalRecord } from '../../../database/records';
import { useAppNavigation } from '../../../navigation/screenParams';
import { CaseRow } from '../CaseRow';
import { formatCaseTitle } from '../caseText';
import { formatMonth, getMonth } from '../periods';
import { useSavedCaseListener } from '../savedCaseStore';
import { useCaseActions } from '../useCaseActions';
import { CaseSummary } from './CaseSummary';
import type { CaseFilterState } from './useCaseFilter';

/** A record keeps the search that found it, so its row does not change while the next search loads. */
type CaseRecord = LocalRecord<'case'> & { searchText?: string };

interface CaseListProps {
  records: CaseRecord[];
  procedureCounts: ProcedureCount[];
  filterState: CaseFilterState;
  onEndReached(): void;
}

/** The cases in one card per month, below their summary. */
export function CaseList({ records, procedureCounts, filterState, onEndReached }: CaseListProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const listRef = useRef<VirtualListRef<CaseRecord>>(null);
  const listActions = useCaseActions({
    onDuplicate: (duplicatedCaseId) => navigation.navigate('CaseForm', { duplicatedCaseId }),
  });

  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToTop(), [filterState.filter.searchText]);
  useSavedCaseListener(({ isNew }) => {
    if (isNew) listRef.current?.scrollToTop();
  });

  function renderCase({ item: record, index }: ListRenderItemInfo<CaseRecord>): ReactElement {
    const isFirstOfMonth = !isSameMonth(record, records[index - 1]);
    return (
      <View style={styles.item}>
        {isFirstOfMonth && <SectionHeader title={formatMonth(record.data.date)} />}
        <CardSegment isFirst={isFirstOfMonth} isLast={!isSameMonth(record, records[index + 1])}>
          <SwipeableRow
            itemId={record.id}
            title={formatCaseTitle(record.data)}
            actions={listActions(record)}
            onPress={() => navigation.navigate('CaseForm', { caseId: record.id })}
          >
            {(pressProps) => <CaseRow record={record} searchText={record.searchText} {...pressProps} />}
          </SwipeableRow>
        </CardSegment>
      </View>
    );
  }

  return (
    <>
      <VirtualList
        ref={listRef}
        data={records}
        keyExtractor={(record) => record.id}
        renderItem={renderCase}
        refreshControl={<SyncRefreshControl />}
        contentContainerStyle={styles.content}
        ListHeaderComponent={<CaseSummary procedureCounts={procedureCounts} filterState={filterState} />}
        ListEmptyComponent={
          <EmptyState
            icon={SearchX}
            title={t('logbook.list.noResults.title')}
            hint={t('logbook.list.noResults.hint')}
          >
            <Button variant="tonal" label={t('logbook.list.showAll')} onPress={filterState.clearSelection} />
          </EmptyState>
        }
        onEndReachedThreshold={2}
        onEndReached={onEndReached}
      />
      <FloatingButton label={t('logbook.list.logCase')} onPress={() => navigation.navigate('CaseForm')} />
    </>
  );
}

function isSameMonth(record: CaseRecord, adjacentRecord: CaseRecord | undefined): boolean {
  return adjacentRecord !== undefined && getMonth(record.data.date) === getMonth(adjacentRecord.data.date);
}

const styles = StyleSheet.create({
  content: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  item: { paddingHorizontal: SPACING.lg },
});
