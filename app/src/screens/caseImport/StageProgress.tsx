import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { RADIUS, SPACING } from '../../constants/layout';
import { createStyles } from '../../constants/theme';
import { MAX_COMPACT_FONT_SCALE } from '../../constants/typography';

const STAGES = ['file', 'columns', 'preview'] as const;

export function StageProgress({ stage }: { stage: (typeof STAGES)[number] }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const stageIndex = STAGES.indexOf(stage);
  const label = t('caseImport.stageProgress', {
    number: stageIndex + 1,
    total: STAGES.length,
    name: t(`caseImport.stages.${stage}`),
  });
  return (
    <View accessible role="progressbar" aria-label={label} aria-live="polite" style={styles.stages}>
      {STAGES.map((name, index) => (
        <View key={name} style={styles.stage}>
          <View style={[styles.bar, index <= stageIndex && styles.reachedBar]} />
          <Text
            variant="badge"
            color={name === stage ? 'accent' : 'textSecondary'}
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
          >
            {t(`caseImport.stages.${name}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  stages: { flexDirection: 'row', gap: 6, paddingHorizontal: 20, paddingBottom: SPACING.sm },
  stage: { flex: 1, gap: 6 },
  bar: { height: 4, borderRadius: RADIUS.pill, backgroundColor: colors.outline },
  reachedBar: { backgroundColor: colors.primary },
}));
