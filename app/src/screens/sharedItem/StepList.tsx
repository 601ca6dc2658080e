import type { ChecklistItem } from '@primed/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RowGroup } from '../../components/Card';
import { Tile } from '../../components/IconTile';
import { Section } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { SPACING } from '../../constants/layout';

export function StepList({ steps }: { steps: ChecklistItem[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('sharedItem.checklist.steps')}>
      <RowGroup>
        {steps.map((step, index) => (
          <View key={step.id} style={styles.row}>
            <StepNumber position={index + 1} />
            <Text style={styles.text}>{step.text}</Text>
          </View>
        ))}
      </RowGroup>
    </Section>
  );
}

export function StepNumber({ position }: { position: number }): ReactNode {
  return (
    <Tile size={28} isRound>
      <Text variant="captionStrong" color="accent" isTabular allowFontScaling={false}>
        {position}
      </Text>
    </Tile>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  text: { flex: 1 },
});
