import type { CertificationGoal } from '@primed/domain';
import FileText from 'lucide-react-native/icons/file-text';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FieldError } from '../../components/Field';
import { Footnote } from '../../components/Footnote';
import { FormLayout } from '../../components/FormLayout';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { Screen } from '../../components/Screen';
import { countCasesByProcedure, type DateRange } from '../../database/cases';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useLocalQuery } from '../../hooks/useLocalQuery';
import { useProfile } from '../../hooks/useProfile';
import { toLocalDate } from '../../localization/formatters';
import type { ScreenProps } from '../../navigation/screenParams';
import { createFormResolver } from '../../services/formResolver';
import { sumCaseCounts } from '../logbook/caseCounts';
import { PeriodChip } from '../logbook/PeriodChip';
import { formatDateRange, listPresetPeriods, resolvePeriod, type PeriodSelection } from '../logbook/periods';
import { ReportFields } from './ReportFields';
import { reportFormSchema, type ReportFormValues } from './reportForm';
import { useReportSharing } from './useReportSharing';

export function ReportScreen({ route }: ScreenProps<'Report'>): ReactNode {
  const { t } = useTranslation();
  const { displayName, credential, certificationGoal: goal } = useProfile();
  const today = toLocalDate();
  const [selection, setSelection] = useState(() => toPeriodSelection(route.params, goal, today));
  const period = resolvePeriod(selection, goal, today);
  const caseCountQuery = useLocalQuery({
    key: ['reportCaseCount', period.range],
    tables: ['cases'],
    read: async (reader) => sumCaseCounts(await countCasesByProcedure(reader, period.range)),
    shouldKeepPreviousData: true,
  });
  const sharingMutation = useReportSharing(period.range);
  const { control, formState, handleSubmit, reset } = useForm<ReportFormValues>({
    resolver: createFormResolver(reportFormSchema),
    defaultValues: { displayName, credential, paperSize: goal?.kind === 'ebcpRenewal' ? 'a4' : 'letter' },
  });

  useDiscardConfirmation(Boolean(formState.dirtyFields.displayName || formState.dirtyFields.credential));

  function shareReport(values: ReportFormValues): void {
    Keyboard.dismiss();
    sharingMutation.mutate(values, { onSuccess: () => reset(values) });
  }

  const footer = (
    <Button
      icon={Share}
      label={t(sharingMutation.isPending ? 'report.preparing' : 'report.share')}
      isDisabled={caseCountQuery.data === 0}
      isLoading={sharingMutation.isPending}
      onPress={handleSubmit(shareReport)}
    />
  );
  return (
    <Screen>
      <ScreenHeader title={t('report.title')} backIcon="close" />
      <QueryView query={caseCountQuery}>
        {(caseCount) => (
          <FormLayout footer={footer}>
            <Card>
              <ListRow
                icon={FileText}
                title={t('report.pdf.title')}
                titleVariant="title"
                subtitle={t('logbook.caseCount', { count: caseCount })}
                style={styles.summary}
              />
              <View style={styles.period}>
                <PeriodChip period={period} label={formatDateRange(period.range)} onSelect={setSelection} />
              </View>
              {caseCount === 0 && <FieldError message={t('report.noCases')} />}
            </Card>
            <ReportFields control={control} />
            <Footnote>{t('report.contents')}</Footnote>
          </FormLayout>
        )}
      </QueryView>
    </Screen>
  );
}

/** Returns the preset that has the dates of `range`, or else `range` as custom dates. */
function toPeriodSelection(range: DateRange, goal: CertificationGoal | null, today: string): PeriodSelection {
  const presetPeriod = listPresetPeriods(goal, today).find(
    (period) => period.range.startDate === range.startDate && period.range.endDate === range.endDate,
  );
  return presetPeriod?.preset ?? range;
}

const styles = StyleSheet.create({
  summary: { minHeight: 0, paddingHorizontal: 0, paddingVertical: 0 },
  period: { flexDirection: 'row' },
});
