import type { SharedItemKind } from '@primed/domain';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { FloatingButton } from '../../components/FloatingButton';
import { listItemSummaries } from '../../database/sharedItemsView';
import type { CachedTeam } from '../../database/teams';
import { useAppNavigation } from '../../navigation/screenParams';
import { ITEM_KIND_ICONS } from './itemKinds';
import { ItemList } from './ItemList';

export function KindTab({ team, kind }: { team: CachedTeam; kind: SharedItemKind }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isAdmin = team.role === 'admin';
  const createAction = {
    label: t(`team.kinds.${kind}.create`),
    onPress: () => navigation.navigate('SharedItemEditor', { teamId: team.id, kind }),
  };
  return (
    <ItemList
      team={team}
      queryKey={['itemSummaries', team.id, kind]}
      readPage={(reader, page) => listItemSummaries(reader, team.id, kind, page)}
      floatingButton={isAdmin && <FloatingButton {...createAction} />}
      emptyState={
        <EmptyState
          icon={ITEM_KIND_ICONS[kind]}
          title={t(`team.kinds.${kind}.emptyTitle`)}
          hint={t(isAdmin ? `team.kinds.${kind}.emptyHint` : 'team.items.memberEmptyHint')}
        >
          {isAdmin && <Button icon={Plus} {...createAction} />}
        </EmptyState>
      }
    />
  );
}
