import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { SIZE, SPACING } from '../../../constants/layout';
import type { MonthPage } from './caseStats';
import { MonthColumns } from './MonthColumns';

/** The cases per month, one page at a time. `pages` are newest first. */
export function MonthChartCard({ pages }: { pages: MonthPage[] }): ReactNode {
  const { t } = useTranslation();
  const [selectedYear, setSelectedYear] = useState<string | null>();
  const pageIndex = Math.max(
    0,
    pages.findIndex(({ year }) => year === selectedYear),
  );
  const page = pages[pageIndex];
  const olderPage = pages[pageIndex + 1];
  const newerPage = pages[pageIndex - 1];
  if (!page) return null;

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Text role="heading" variant="bodyStrong" style={styles.title}>
          {t('logbook.stats.perMonth')}
        </Text>
        {page.year !== null && (
          <>
            <IconButton
              icon={ChevronLeft}
              size={20}
              label={t('logbook.stats.previousYear')}
              isDisabled={!olderPage}
              onPress={() => setSelectedYear(olderPage?.year)}
            />
            <Text variant="bodyStrong" isTabular aria-live="polite">
              {page.year}
            </Text>
            <IconButton
              icon={ChevronRight}
              size={20}
              label={t('logbook.stats.nextYear')}
              isDisabled={!newerPage}
              onPress={() => setSelectedYear(newerPage?.year)}
            />
          </>
        )}
      </View>
      <MonthColumns monthTotals={page.monthTotals} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.xs, gap: 0 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: SIZE.touchTarget,
    marginRight: -SPACING.md,
  },
  title: { flex: 1 },
});
