import { getCertificationRules } from '@primed/domain';
import { openURL } from 'expo-linking';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RowGroup } from '../../components/Card';
import { Footnote } from '../../components/Footnote';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/SectionHeader';
import { showErrorToast } from '../../components/toasts';
import { SPACING } from '../../constants/layout';
import type { GoalStatus } from '../../database/goalStatus';
import { toLocalDate } from '../../localization/formatters';
import { CountingRulesRow } from './CountingRulesRow';
import { ProgressSummary } from './ProgressSummary';
import { describeDeadline } from './progressText';
import { RequirementRow } from './RequirementRow';

/** The ring, the deadline, each requirement and the estimate notice. */
export function GoalOverview({ status }: { status: GoalStatus }): ReactNode {
  const { t } = useTranslation();
  const { goal, period, progress } = status;
  const { rulesUrl } = getCertificationRules(goal);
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
          {rulesUrl && (
            <ListRow
              role="link"
              icon={ExternalLink}
              title={t('certification.rulesLink')}
              onPress={() => openURL(rulesUrl).catch(showErrorToast)}
            />
          )}
        </RowGroup>
      </Section>
      <Footnote>{t(`certification.goals.${goal.kind}.notice`)}</Footnote>
    </>
  );
}

const styles = StyleSheet.create({ summary: { padding: SPACING.lg } });
