import { getCertificationRules, type CertificationGoal } from '@primed/domain';
import { openURL } from 'expo-linking';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/SectionHeader';
import { showErrorToast } from '../../components/toasts';
import { SPACING } from '../../constants/layout';
import type { GoalStatus } from '../../database/certificationCases';
import { toLocalDate } from '../../localization/formatters';
import { CountingRulesRow } from './CountingRulesRow';
import { ProgressSummary } from './ProgressSummary';
import { describeDeadline } from './progressText';
import { RequirementRow } from './RequirementRow';

/** The ring, the deadline, each requirement and the estimate notice. */
export function GoalOverview({ status }: { status: GoalStatus }): ReactNode {
  const { t } = useTranslation();
  const { goal, period, progress } = status;
  return (
    <>
      <RowGroup>
        <View style={styles.summary}>
          <ProgressSummary status={status} />
        </View>
        {period && (
          <ListRow icon={CalendarClock} subtitleLineCount={3} {...describeDeadline(period, toLocalDate())} />
        )}
      </RowGroup>
      <Section title={t('certification.requirementsTitle')}>
        <RowGroup>
          {progress.requirements.map((requirement) => (
            <RequirementRow key={requirement.id} requirement={requirement} />
          ))}
          {goal.kind !== 'custom' && <CountingRulesRow categoryCounts={progress.categoryCounts} />}
        </RowGroup>
      </Section>
      <EstimateNotice goal={goal} />
    </>
  );
}

function EstimateNotice({ goal }: { goal: CertificationGoal }): ReactNode {
  const { t } = useTranslation();
  const { rulesUrl } = getCertificationRules(goal);
  const action = rulesUrl
    ? { label: t('certification.rulesLink'), onPress: () => openURL(rulesUrl).catch(showErrorToast) }
    : undefined;
  return (
    <Banner
      icon={Info}
      tone="accent"
      message={t(`certification.goals.${goal.kind}.notice`)}
      action={action}
    />
  );
}

const styles = StyleSheet.create({ summary: { padding: SPACING.lg } });
