import { isReviewOverdue, type Team } from '@primed/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { ListRow } from '../../components/ListRow';
import { SyncStatusIcon } from '../../components/SyncStatusIcon';
import { SPACING } from '../../constants/layout';
import type { ItemSummary } from '../../database/sharedItemsView';
import { joinDetails, toLocalDate } from '../../localization/formatters';
import { useAppNavigation } from '../../navigation/screenParams';
import { ITEM_KIND_ICONS } from './itemKinds';
import { formatItemDetails } from './teamText';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';
import { useItemMenu } from './useItemMenu';

interface ItemRowProps {
  team: Team;
  item: ItemSummary;
  searchText?: string;
}

export function ItemRow({ team, item, searchText }: ItemRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isNarrow = useIsNarrowLayout();
  const showMenu = useItemMenu(team.id, item);
  const isOverdue = isReviewOverdue(item.reviewDueDate, toLocalDate());
  // A draft is resolved on the item's screen, so that a new edit cannot replace it unseen.
  const hasMenu = team.role === 'admin' && item.status !== 'draft';
  const marks = (
    <View style={styles.marks}>
      <StatusMark status={item.status} />
      {isOverdue && (
        <Badge tone="warning" label={t(isNarrow ? 'team.items.overdueShort' : 'team.items.overdue')} />
      )}
    </View>
  );
  return (
    <ListRow
      icon={isNarrow ? undefined : ITEM_KIND_ICONS[item.kind]}
      title={item.title}
      subtitle={
        searchText
          ? joinDetails([t(`team.kinds.${item.kind}.singular`), item.snippet])
          : formatItemDetails(item)
      }
      subtitleLineCount={2}
      searchText={searchText}
      trailing={isOverdue || item.status !== 'read' ? marks : undefined}
      onPress={() => navigation.navigate('SharedItem', { itemId: item.id })}
      onLongPress={hasMenu ? showMenu : undefined}
    />
  );
}

function StatusMark({ status }: Pick<ItemSummary, 'status'>): ReactNode {
  const { t } = useTranslation();
  if (status === 'read') return null;
  if (status === 'pending') return <SyncStatusIcon status="pending" />;
  const isUnread = status === 'new' || status === 'updated';
  return <Badge tone={isUnread ? 'accent' : 'error'} label={t(`team.items.status.${status}`)} />;
}

const styles = StyleSheet.create({ marks: { alignItems: 'flex-end', gap: SPACING.xs } });
