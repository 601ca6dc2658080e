import { SHARED_ITEM_KINDS, type SharedItemKind } from '@primed/domain';
import {
  createMaterialTopTabNavigator,
  MaterialTopTabBar,
  type MaterialTopTabNavigationOptions,
} from '@react-navigation/material-top-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NoResults } from '../../components/EmptyState';
import { SearchField } from '../../components/SearchField';
import { SIZE, SPACING } from '../../constants/layout';
import { createStyles } from '../../constants/theme';
import { listUnreadKinds } from '../../database/itemReads';
import { TEAM_TABLES } from '../../database/sharedItems';
import { searchItems } from '../../database/sharedItemsView';
import type { CachedTeam } from '../../database/teams';
import { useBackHandler } from '../../hooks/useBackHandler';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { ItemList } from './ItemList';
import { KindTab } from './KindTab';
import { KindTabLabel } from './KindTabLabel';

const TAB_PADDING = 10;
const MAX_PLACEHOLDER_NAME_LENGTH = 24;

const Tabs = createMaterialTopTabNavigator<Record<SharedItemKind, undefined>>();

/** One swipeable tab per kind. A search covers all kinds, so it hides the tab bar and replaces the active tab. */
export function TeamTabs({ team }: { team: CachedTeam }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isFocused = useIsFocused();
  const [activeKind, setActiveKind] = useState<SharedItemKind>(SHARED_ITEM_KINDS[0]);
  const [searchText, setSearchText] = useState('');
  const isSearching = searchText.trim() !== '';
  const searchLabel =
    team.name.length > MAX_PLACEHOLDER_NAME_LENGTH
      ? t('team.items.searchUnnamed')
      : t('team.items.search', { name: team.name });
  const { data: unreadKinds = [] } = useLocalQuery({
    key: ['unreadKinds', team.id],
    tables: TEAM_TABLES,
    read: (reader) => listUnreadKinds(reader, team.id),
  });
  useBackHandler(isFocused && isSearching, () => setSearchText(''));

  function getTabOptions(kind: SharedItemKind): MaterialTopTabNavigationOptions {
    const label = t(`team.kinds.${kind}.plural`);
    const hasUnreadItems = unreadKinds.includes(kind);
    return {
      lazy: true,
      swipeEnabled: !isSearching,
      tabBarScrollEnabled: true,
      tabBarStyle: styles.tabBar,
      tabBarContentContainerStyle: styles.tabBarContent,
      tabBarItemStyle: styles.tab,
      tabBarIndicatorStyle: styles.indicator,
      tabBarAccessibilityLabel: hasUnreadItems ? t('team.items.tabWithUpdates', { label }) : label,
      tabBarLabel: ({ focused }) => (
        <KindTabLabel label={label} isActive={focused} hasUnreadItems={hasUnreadItems} />
      ),
    };
  }

  function renderTab(kind: SharedItemKind): ReactNode {
    if (!isSearching || kind !== activeKind) return <KindTab team={team} kind={kind} />;
    return (
      <ItemList
        team={team}
        queryKey={['itemSearch', team.id, searchText]}
        readPage={(reader, page) => searchItems(reader, team.id, searchText, page)}
        searchText={searchText}
        emptyState={<NoResults />}
      />
    );
  }

  return (
    <Tabs.Navigator
      backBehavior="none"
      tabBar={(props) => (
        <>
          {!isSearching && <MaterialTopTabBar {...props} />}
          <SearchField
            label={searchLabel}
            value={searchText}
            style={[styles.search, !isSearching && styles.searchBelowTabs]}
            onChangeText={setSearchText}
          />
        </>
      )}
    >
      {SHARED_ITEM_KINDS.map((kind) => (
        <Tabs.Screen
          key={kind}
          name={kind}
          options={getTabOptions(kind)}
          listeners={{ focus: () => setActiveKind(kind) }}
        >
          {() => renderTab(kind)}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}

const useStyles = createStyles((colors) => ({
  tabBar: {
    borderBottomWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.background,
    elevation: 0,
    shadowOpacity: 0,
  },
  tabBarContent: { paddingHorizontal: TAB_PADDING },
  tab: { width: 'auto', minHeight: SIZE.touchTarget, paddingHorizontal: TAB_PADDING },
  indicator: { marginHorizontal: TAB_PADDING, backgroundColor: colors.primary },
  search: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
  searchBelowTabs: { marginTop: SPACING.md },
}));
