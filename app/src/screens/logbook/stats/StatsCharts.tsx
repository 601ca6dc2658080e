import ChartColumn from 'lucide-react-native/icons/chart-column';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { PROCEDURE_COLORS } from '../../../constants/colors';
import { useAppNavigation } from '../../../navigation/screenParams';
import { BarChartCard } from './BarChartCard';
import type { CaseStats } from './caseStats';
import { MonthChartCard } from './MonthChartCard';

export function StatsCharts({ stats }: { stats: CaseStats }): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (stats.caseCount === 0) {
    return (
      <EmptyState
        icon={ChartColumn}
        title={t('logbook.stats.empty.title')}
        hint={t('logbook.stats.empty.hint')}
      >
        <Button
          icon={Plus}
          label={t('logbook.list.logCase')}
          onPress={() => navigation.navigate('CaseForm')}
        />
      </EmptyState>
    );
  }
  return (
    <>
      <MonthChartCard pages={stats.monthPages} />
      {stats.monthPages.length > 1 && (
        <BarChartCard
          title={t('logbook.stats.perYear')}
          totals={stats.yearTotals}
          getLabel={(year) => year}
        />
      )}
      <BarChartCard
        title={t('logbook.stats.perProcedure')}
        totals={stats.procedureTotals}
        getLabel={(procedureType) => t(`logbook.procedureTypes.${procedureType}`)}
        getColor={(procedureType) => PROCEDURE_COLORS[procedureType]}
      />
      <BarChartCard
        title={t('logbook.stats.perRole')}
        totals={stats.roleTotals}
        getLabel={(role) => t(`logbook.roles.${role}`)}
      />
    </>
  );
}
