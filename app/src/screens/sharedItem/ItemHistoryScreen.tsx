import type { SharedItemVersionSummary } from '@primed/domain';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../components/Badge';
import { CardSegment } from '../../components/Card';
import { ScreenHeader } from '../../components/ScreenHeader';
import { IconTile, InitialsTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/SectionHeader';
import { VirtualList } from '../../components/VirtualList';
import { SPACING } from '../../constants/layout';
import type { ScreenProps } from '../../navigation/screenParams';
import { fetchVersions } from '../../services/sharedItems/itemVersions';
import { HistoryQuery } from './HistoryQuery';
import { formatAuthor, formatDateAndTime } from './itemText';

export function ItemHistoryScreen({
  route: { params },
  navigation,
}: ScreenProps<'SharedItemHistory'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('sharedItem.history.title')} />
      <HistoryQuery
        queryKey={['itemVersions', params.itemId]}
        fetchData={(api) => fetchVersions(api, params)}
      >
        {(versions) => (
          <VirtualList
            data={versions}
            keyExtractor={({ version }) => String(version)}
            contentContainerStyle={styles.list}
            ListHeaderComponent={<Section title={versions[0]?.title ?? ''} />}
            renderItem={({ item: summary, index }) => (
              <CardSegment isFirst={index === 0} isLast={index === versions.length - 1}>
                <VersionRow
                  summary={summary}
                  isCurrent={index === 0}
                  onPress={() =>
                    navigation.navigate('SharedItemVersion', { ...params, version: summary.version })
                  }
                />
              </CardSegment>
            )}
          />
        )}
      </HistoryQuery>
    </Screen>
  );
}

interface VersionRowProps {
  summary: SharedItemVersionSummary;
  isCurrent: boolean;
  onPress(): void;
}

function VersionRow({ summary, isCurrent, onPress }: VersionRowProps): ReactNode {
  const { t } = useTranslation();
  const { version, updatedAt, updatedByName } = summary;
  return (
    <ListRow
      leading={
        updatedByName ? (
          <InitialsTile name={updatedByName} isRound />
        ) : (
          <IconTile icon={User} tone="neutral" isRound />
        )
      }
      title={t('sharedItem.version', { version })}
      subtitle={t('sharedItem.history.details', {
        author: formatAuthor(updatedByName),
        time: formatDateAndTime(updatedAt),
      })}
      subtitleLineCount={4}
      trailing={isCurrent ? <Badge tone="accent" label={t('sharedItem.history.current')} /> : undefined}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ list: { padding: SPACING.lg, paddingTop: 0 } });
