import { isReviewOverdue, type SharedItemKind } from '@primed/domain';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ScreenHeader } from '../../components/ScreenHeader';
import { IconButton } from '../../components/IconButton';
import { QueryView } from '../../components/QueryView';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { SyncRefreshControl } from '../../components/SyncRefreshControl';
import { Text } from '../../components/Text';
import type { LocalItem } from '../../database/sharedItemsView';
import { useOpenChat } from '../../hooks/useOpenChat';
import { useSharedItem } from '../../hooks/useTeams';
import { formatFullDate } from '../../localization/formatters';
import type { ScreenProps } from '../../navigation/screenParams';
import { RecentRuns } from '../checklist/RecentRuns';
import { StartRunFooter } from '../checklist/StartRunFooter';
import { ChangesCard } from './ChangesCard';
import { EditStatus } from './EditStatus';
import { ItemContent, ItemHeading } from './ItemContent';
import { formatLocalByline } from './itemText';
import { MissingItem } from './MissingItem';
import { ScreenFooter } from '../../components/ScreenFooter';
import { useItemActions } from './useItemActions';
import { useLastReadContent } from './useLastReadContent';
import { useToday } from './useToday';

export function SharedItemScreen({ route }: ScreenProps<'SharedItem'>): ReactNode {
  const query = useSharedItem(route.params.itemId);
  if (query.data) return <ItemView key={query.data.item.id} localItem={query.data} />;
  return (
    <Screen>
      <ScreenHeader title={null} />
      <QueryView query={query}>{() => <MissingItem />}</QueryView>
    </Screen>
  );
}

function ItemView({ localItem }: { localItem: LocalItem }): ReactNode {
  const { t } = useTranslation();
  const { isAdmin, openEditor, openHistory, openMenu } = useItemActions(localItem);
  const lastReadContent = useLastReadContent(localItem);
  const { item } = localItem;
  const { kind, pdfTextStatus, reviewDueDate } = item;
  const isOverdue = isReviewOverdue(reviewDueDate, useToday());
  const date = reviewDueDate ? formatFullDate(reviewDueDate) : '';

  return (
    <Screen>
      <ScreenHeader title={t(`team.kinds.${kind}.singular`)}>
        <IconButton icon={Ellipsis} label={t('common.moreActions')} onPress={openMenu} />
      </ScreenHeader>
      <ScreenScrollView automaticallyAdjustKeyboardInsets refreshControl={<SyncRefreshControl />}>
        <ItemHeading title={item.title} byline={formatLocalByline(localItem)} />
        <EditStatus localItem={localItem} onReopen={isAdmin ? openEditor : undefined} />
        {isOverdue && <Banner icon={CalendarClock} message={t('sharedItem.reviewOverdue', { date })} />}
        {lastReadContent && (
          <ChangesCard
            title={t('sharedItem.changes.sinceLastRead')}
            previous={lastReadContent}
            current={item}
            onOpenHistory={openHistory}
          />
        )}
        <ItemContent content={item} attachment={item} />
        {isAdmin && isAssistantSource(kind) && pdfTextStatus && pdfTextStatus !== 'readable' ? (
          <Banner icon={ScanText} message={t(`sharedItem.attachment.unreadable.${pdfTextStatus}`)} />
        ) : null}
        {date && !isOverdue ? (
          <Text variant="caption" color="textSecondary">
            {t('sharedItem.reviewDue', { date })}
          </Text>
        ) : null}
        {kind === 'checklist' && <RecentRuns itemId={item.id} />}
      </ScreenScrollView>
      {item.items?.length ? <StartRunFooter checklist={item} /> : null}
      {localItem.serverItem && isAssistantSource(kind) && (
        <AskFooter label={t(`sharedItem.ask.${kind}`)} teamId={item.teamId} sharedItemId={item.id} />
      )}
    </Screen>
  );
}

function AskFooter({ label, ...source }: { label: string; teamId: string; sharedItemId: string }): ReactNode {
  const { startTeamChat } = useOpenChat();
  return (
    <ScreenFooter>
      <Button variant="tonal" icon={MessageCircle} label={label} onPress={() => startTeamChat(source)} />
    </ScreenFooter>
  );
}

function isAssistantSource(kind: SharedItemKind): kind is 'protocol' | 'knowledge' {
  return kind === 'protocol' || kind === 'knowledge';
}
