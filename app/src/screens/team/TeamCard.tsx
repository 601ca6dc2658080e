import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { RowGroup } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { InitialsTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { SPACING } from '../../constants/layout';
import type { CachedTeam } from '../../database/teams';
import { formatCount, joinDetails } from '../../localization/formatters';
import { formatTeamDetails } from './teamText';
import { useIsNarrowLayout } from '../../hooks/useIsNarrowLayout';

export function TeamCard({ team, onPress }: { team: CachedTeam; onPress(): void }): ReactNode {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowLayout();
  const details = formatTeamDetails(team);
  const updatesLabel = team.unreadCount > 0 && t('team.list.updateCount', { count: team.unreadCount });
  const rejectionLabel = team.rejectedEditCount > 0 && t('common.syncRejected');
  return (
    <RowGroup>
      <ListRow
        aria-label={joinDetails([team.name, details, updatesLabel, rejectionLabel])}
        title={team.name}
        titleVariant="title"
        subtitle={details}
        subtitleLineCount={2}
        leading={!isNarrow && <InitialsTile name={team.name} size={48} />}
        trailing={
          <View style={styles.trailing}>
            <View style={styles.badges}>
              {updatesLabel && (
                <Badge tone="accent" label={isNarrow ? formatCount(team.unreadCount) : updatesLabel} />
              )}
              {rejectionLabel && <Badge tone="error" label={rejectionLabel} />}
            </View>
            <Icon icon={ChevronRight} size={18} />
          </View>
        }
        style={styles.row}
        onPress={onPress}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.lg },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  badges: { alignItems: 'flex-end', gap: SPACING.xs },
});
