import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { SPACING } from '../../constants/layout';

/** Accompanies key points wherever they are shown. */
export function SummaryNotice(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.row}>
      <Icon icon={Sparkles} size={16} />
      <Text variant="caption" color="textSecondary" style={styles.text}>
        {t('guidelines.summaryNotice')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10, paddingHorizontal: SPACING.xs },
  text: { flex: 1 },
});
