import type { UseQueryResult } from '@tanstack/react-query';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { QueryView } from '../../components/QueryView';
import type { CachedTeam } from '../../database/teams';
import { useAppNavigation } from '../../navigation/screenParams';

interface TeamQueryViewProps {
  query: UseQueryResult<CachedTeam | null>;
  children(team: CachedTeam): ReactNode;
}

/** A QueryView that explains when the user was removed from the team, or the team was deleted. */
export function TeamQueryView({ query, children }: TeamQueryViewProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <QueryView query={query}>
      {(team) =>
        team ? (
          children(team)
        ) : (
          <EmptyState icon={UserX} tone="neutral" title={t('team.gone.title')} hint={t('team.gone.hint')}>
            <Button variant="tonal" label={t('team.gone.back')} onPress={navigation.goBack} />
          </EmptyState>
        )
      }
    </QueryView>
  );
}
