import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CardSegment } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ScreenHeader } from '../../components/ScreenHeader';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { VirtualList } from '../../components/VirtualList';
import { SPACING } from '../../constants/layout';
import { listRuns } from '../../database/checklistRuns';
import { usePagedLocalQuery } from '../../hooks/usePagedLocalQuery';
import type { ScreenProps } from '../../navigation/screenParams';
import { RunRow } from './RunRow';
import { RUN_TABLES } from './useChecklistRuns';

export function ChecklistRunsScreen({ route }: ScreenProps<'ChecklistRuns'>): ReactNode {
  const { t } = useTranslation();
  const { itemId } = route.params;
  const { query, loadNextPage } = usePagedLocalQuery({
    key: ['checklistRuns', itemId],
    tables: RUN_TABLES,
    readPage: (reader, page) => listRuns(reader, itemId, page),
  });
  return (
    <Screen>
      <ScreenHeader title={t('sharedItem.checklist.runs')} />
      <QueryView query={query}>
        {(runs) =>
          runs.length === 0 ? (
            <EmptyState
              icon={ListChecks}
              title={t('sharedItem.checklist.noRuns.title')}
              hint={t('sharedItem.checklist.noRuns.hint')}
            />
          ) : (
            <VirtualList
              data={runs}
              keyExtractor={(run) => run.id}
              contentContainerStyle={styles.list}
              renderItem={({ item: run, index }) => (
                <CardSegment isFirst={index === 0} isLast={index === runs.length - 1}>
                  <RunRow run={run} isNewest={index === 0} />
                </CardSegment>
              )}
              onEndReached={loadNextPage}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { padding: SPACING.lg, paddingTop: SPACING.xs } });
