import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Tile } from '../../components/IconTile';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { SyncStatusIcon } from '../../components/SyncStatusIcon';
import { Text } from '../../components/Text';
import { SPACING } from '../../constants/layout';
import type { LocalRecord } from '../../database/records';
import { formatFullDate, joinDetails } from '../../localization/formatters';
import { formatCaseSubtitle, formatCaseTitle } from './caseText';

interface CaseRowProps extends Partial<ListRowProps> {
  record: LocalRecord<'case'>;
}

/** One case in a list. Its tile shows only the day, so the list or an overriding `subtitle` names the month. */
export function CaseRow({ record: { data, syncStatus }, ...props }: CaseRowProps): ReactNode {
  const { t } = useTranslation();
  const title = formatCaseTitle(data);
  const subtitle = props.subtitle ?? formatCaseSubtitle(data, props.searchText);
  const roleLabel = data.isObserved ? t('logbook.row.observed') : t(`logbook.roles.${data.role}`);
  return (
    <ListRow
      aria-label={joinDetails([
        title,
        formatFullDate(data.date),
        roleLabel,
        subtitle,
        syncStatus === 'pending' && t('common.syncPending'),
        syncStatus === 'rejected' && t('common.syncRejected'),
      ])}
      title={title}
      subtitle={subtitle}
      subtitleLineCount={2}
      leading={<DayTile date={data.date} />}
      trailing={
        <View style={styles.marks}>
          <Badge label={roleLabel} />
          <SyncStatusIcon status={syncStatus} />
        </View>
      }
      {...props}
    />
  );
}

function DayTile({ date }: { date: string }): ReactNode {
  const day = dayjs(date);
  return (
    <Tile>
      <Text variant="overline" color="accent" allowFontScaling={false} style={styles.weekday}>
        {day.format('ddd')}
      </Text>
      <Text variant="title" color="accent" allowFontScaling={false} style={styles.day}>
        {day.format('D')}
      </Text>
    </Tile>
  );
}

const styles = StyleSheet.create({
  marks: { alignItems: 'flex-end', gap: SPACING.xs },
  weekday: { fontSize: 9, lineHeight: 12 },
  day: { lineHeight: 19 },
});
