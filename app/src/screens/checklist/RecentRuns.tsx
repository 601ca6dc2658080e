import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/SectionHeader';
import { listRuns } from '../../database/checklistRuns';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useAppNavigation } from '../../navigation/screenParams';
import { RunRow } from './RunRow';
import { RUN_TABLES } from './useChecklistRuns';

const VISIBLE_RUN_COUNT = 3;

export function RecentRuns({ itemId }: { itemId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: runs = [] } = useLocalQuery({
    key: ['recentChecklistRuns', itemId],
    tables: RUN_TABLES,
    read: (reader) => listRuns(reader, itemId, { limit: VISIBLE_RUN_COUNT + 1, offset: 0 }),
  });
  if (runs.length === 0) return null;
  return (
    <Section title={t('sharedItem.checklist.runs')}>
      <RowGroup>
        {runs.slice(0, VISIBLE_RUN_COUNT).map((run, index) => (
          <RunRow key={run.id} run={run} isNewest={index === 0} />
        ))}
        {runs.length > VISIBLE_RUN_COUNT && (
          <ListRow
            title={t('sharedItem.checklist.allRuns')}
            titleColor="accent"
            onPress={() => navigation.navigate('ChecklistRuns', { itemId })}
          />
        )}
      </RowGroup>
    </Section>
  );
}
