import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { SPACING } from '../../constants/layout';
import { MAX_COMPACT_FONT_SCALE } from '../../constants/typography';
import type { ChecklistRun } from '../../database/checklistRuns';
import { formatRunProgress, formatRunStart } from './runText';

export function RunProgress({ run }: { run: ChecklistRun }): ReactNode {
  const { t } = useTranslation();
  const checkedCount = run.checkTimes.length;
  const stepCount = run.stepTexts.length;
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <Text variant="screenTitle" isTabular maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {checkedCount}
        </Text>
        <Text color="textSecondary" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE} style={styles.total}>
          {t('sharedItem.checklist.progressSuffix', { stepCount })}
        </Text>
        <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {formatRunStart(run)}
        </Text>
      </View>
      <ProgressBar fraction={checkedCount / stepCount} label={formatRunProgress(run)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, marginHorizontal: SPACING.lg, marginBottom: SPACING.sm, paddingTop: SPACING.md },
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.xs },
  total: { flexGrow: 1 },
});
