import History from 'lucide-react-native/icons/history';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { ScreenHeader } from '../../components/ScreenHeader';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { useSharedItem, useTeam } from '../../hooks/useTeams';
import type { ScreenProps } from '../../navigation/screenParams';
import { fetchVersionPair } from '../../services/sharedItems/itemVersions';
import { ChangesCard } from './ChangesCard';
import { HistoryQuery } from './HistoryQuery';
import { ItemContent, ItemHeading } from './ItemContent';
import { formatByline } from './itemText';
import { RestoreFooter } from './RestoreFooter';

export function ItemVersionScreen({ route: { params } }: ScreenProps<'SharedItemVersion'>): ReactNode {
  const { t } = useTranslation();
  const { teamId, itemId, version } = params;
  const isAdmin = useTeam(teamId).data?.role === 'admin';
  const currentVersion = useSharedItem(itemId).data?.serverItem?.version ?? version;
  const isSuperseded = version < currentVersion;
  return (
    <Screen>
      <ScreenHeader title={t('sharedItem.version', { version })} />
      <HistoryQuery
        queryKey={['itemVersion', itemId, version]}
        fetchData={(api) => fetchVersionPair(api, params)}
      >
        {({ item, previousItem }) => (
          <>
            <ScreenScrollView>
              <ItemHeading title={item.title} byline={formatByline(item)} />
              {isSuperseded && (
                <Banner
                  icon={History}
                  message={t('sharedItem.history.superseded', { version: currentVersion })}
                />
              )}
              {previousItem && (
                <ChangesCard
                  title={t('sharedItem.changes.inVersion')}
                  previous={previousItem}
                  current={item}
                />
              )}
              <ItemContent content={item} attachment={item} />
            </ScreenScrollView>
            {isAdmin && isSuperseded && <RestoreFooter reference={params} title={item.title} />}
          </>
        )}
      </HistoryQuery>
    </Screen>
  );
}
