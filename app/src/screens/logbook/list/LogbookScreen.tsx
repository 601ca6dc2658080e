import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView } from '../../../components/QueryView';
import { Screen } from '../../../components/Screen';
import { SyncBanner } from '../../../components/SyncBanner';
import { showToast } from '../../../components/toasts';
import { countCasesByProcedure, hasMatchingCase, listCases } from '../../../database/cases';
import { useLocalQuery } from '../../../hooks/useLocalQuery';
import { usePagedLocalQuery } from '../../../hooks/usePagedLocalQuery';
import { useAccount } from '../../../store/AuthContext';
import { useSavedCaseListener } from '../savedCaseStore';
import { CaseList } from './CaseList';
import { EmptyLogbook } from './EmptyLogbook';
import { LogbookHeader } from './LogbookHeader';
import { SearchHeader } from './SearchHeader';
import { useCaseFilter } from './useCaseFilter';

export function LogbookScreen(): ReactNode {
  const { t } = useTranslation();
  const { database } = useAccount();
  const filterState = useCaseFilter();
  const { selection, period, filter, updateSelection, clearSelection } = filterState;

  const { query: casesQuery, loadNextPage } = usePagedLocalQuery({
    key: ['logbook', 'cases', filter],
    tables: ['cases', 'sync_states'],
    readPage: async (reader, page) =>
      (await listCases(reader, filter, page)).map((record) => ({ ...record, searchText: filter.searchText })),
  });
  const countFilter = { ...filter, procedureType: null };
  const summaryQuery = useLocalQuery({
    key: ['logbook', 'summary', countFilter],
    tables: ['cases'],
    shouldKeepPreviousData: true,
    read: async (reader) => ({
      hasCases: await hasMatchingCase(reader, {}),
      procedureCounts: await countCasesByProcedure(reader, countFilter),
    }),
  });

  // A case that the filter hides would look as if it had not been saved.
  useSavedCaseListener(async ({ caseId }) => {
    if (await hasMatchingCase(database, { ...filter, caseId })) return;
    clearSelection();
    showToast(t('logbook.form.savedAndFiltersCleared'));
  });

  return (
    <Screen>
      {selection.searchText === null ? (
        <LogbookHeader reportRange={period.range} onOpenSearch={() => updateSelection({ searchText: '' })} />
      ) : (
        <SearchHeader
          searchText={selection.searchText}
          onChangeText={(searchText) => updateSelection({ searchText })}
          onClose={() => updateSelection({ searchText: null })}
        />
      )}
      <SyncBanner />
      <QueryView query={summaryQuery}>
        {({ hasCases, procedureCounts }) =>
          hasCases ? (
            <QueryView query={casesQuery}>
              {(records) => (
                <CaseList
                  records={records}
                  procedureCounts={procedureCounts}
                  filterState={filterState}
                  onEndReached={loadNextPage}
                />
              )}
            </QueryView>
          ) : (
            <EmptyLogbook />
          )
        }
      </QueryView>
    </Screen>
  );
}
