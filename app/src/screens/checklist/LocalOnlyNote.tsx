import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';

export function LocalOnlyNote(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.note}>
      <Icon icon={Smartphone} size={14} />
      <Text variant="caption" color="textSecondary" style={styles.text}>
        {t('sharedItem.checklist.localOnly')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
  text: { flexShrink: 1 },
});
