import type { RequirementProgress } from '@primed/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { SPACING } from '../../constants/layout';

export function RequirementRow({ requirement }: { requirement: RequirementProgress }): ReactNode {
  const { t } = useTranslation();
  const { id, counted, target, remaining } = requirement;
  const name = t(`certification.requirements.${id}`);
  return (
    <View style={styles.row}>
      <View style={styles.heading}>
        <Text variant="bodyStrong">{name}</Text>
        <Text variant="bodyStrong" isTabular>
          {t('certification.countOfTarget', { counted, target })}
        </Text>
      </View>
      <ProgressBar fraction={counted / target} label={name} />
      <Text variant="caption" color={remaining > 0 ? 'textSecondary' : 'success'}>
        {remaining > 0
          ? t('certification.requirementRemaining', { count: remaining })
          : t('certification.requirementMet')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 6, paddingHorizontal: 14, paddingVertical: SPACING.md },
  heading: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: SPACING.md },
});
