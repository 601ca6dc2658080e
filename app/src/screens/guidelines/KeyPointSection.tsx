import type { GuidelineKeyPoint } from '@primed/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { RowGroup } from '../../components/Card';
import { Section } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import type { Tone } from '../../constants/colors';
import { SPACING } from '../../constants/layout';
import { HighlightedTerms } from '../sources/HighlightedTerms';

const CLASS_TONES: Record<string, Tone> = {
  'Class I': 'success',
  'Class IIa': 'accent',
  'Class IIb': 'warning',
  'Class III': 'error',
};

interface KeyPointSectionProps {
  title: string;
  keyPoints: GuidelineKeyPoint[];
  query: string;
}

export function KeyPointSection({ title, keyPoints, query }: KeyPointSectionProps): ReactNode {
  if (keyPoints.length === 0) return null;
  return (
    <Section title={title}>
      <RowGroup>
        {keyPoints.map((keyPoint) => (
          <KeyPointRow key={keyPoint.text} keyPoint={keyPoint} query={query} />
        ))}
      </RowGroup>
    </Section>
  );
}

function KeyPointRow({ keyPoint, query }: { keyPoint: GuidelineKeyPoint; query: string }): ReactNode {
  const { t } = useTranslation();
  const { text, grade, basis } = keyPoint;
  const recommendationClass = grade?.split(',')[0] ?? '';
  return (
    <View accessible style={styles.row}>
      <Text selectable>
        <HighlightedTerms text={text} query={query} />
      </Text>
      <View style={styles.details}>
        <Badge label={grade ?? t('guidelines.noGrade')} tone={CLASS_TONES[recommendationClass]} />
        <Text variant="caption" color="textSecondary">
          {t(`guidelines.basis.${basis}`)}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, padding: 14 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
  },
});
