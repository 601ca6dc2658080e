import { getPeriodDueForFiling, type CertificationGoal } from '@primed/domain';
import Award from 'lucide-react-native/icons/award';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { Card, RowGroup } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Touchable } from '../../components/Touchable';
import { useTheme } from '../../constants/theme';
import { useProfile } from '../../hooks/useProfile';
import { toLocalDate } from '../../localization/formatters';
import { useAppNavigation } from '../../navigation/screenParams';
import { FilingBanner } from './FilingBanner';
import { RING_SIZE } from './ProgressRing';
import { ProgressSummary } from './ProgressSummary';
import { useGoalStatus } from './useGoalStatus';

/** The progress toward the user's goal in the current period, or an invitation to choose a goal. */
export function CertificationCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const goal = useProfile().certificationGoal;

  if (!goal) {
    return (
      <RowGroup>
        <ListRow
          icon={Award}
          title={t('certification.invitation.title')}
          subtitle={t('certification.invitation.hint')}
          subtitleLineCount={4}
          onPress={() => navigation.navigate('CertificationGoal')}
        />
      </RowGroup>
    );
  }

  const duePeriod = getPeriodDueForFiling(goal, toLocalDate());
  return (
    <>
      {duePeriod && (
        <FilingBanner
          period={duePeriod}
          onOpen={() => navigation.navigate('Certification', { date: duePeriod.endDate })}
        />
      )}
      <ProgressCard goal={goal} onPress={() => navigation.navigate('Certification')} />
    </>
  );
}

function ProgressCard({ goal, onPress }: { goal: CertificationGoal; onPress(): void }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { data: status, isError, refetch } = useGoalStatus(goal, toLocalDate());

  if (isError) {
    const action = { label: t('common.retry'), onPress: refetch };
    return <Banner icon={TriangleAlert} message={t('common.loadFailed')} action={action} />;
  }
  return (
    <Touchable onPress={onPress}>
      <Card>
        {status ? (
          <ProgressSummary status={status} trailing={<Icon icon={ChevronRight} size={18} />} />
        ) : (
          <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} style={styles.spinner} />
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({ spinner: { height: RING_SIZE } });
