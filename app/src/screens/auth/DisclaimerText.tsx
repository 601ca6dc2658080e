import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Lock from 'lucide-react-native/icons/lock';
import SearchCheck from 'lucide-react-native/icons/search-check';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { SPACING } from '../../constants/layout';

const POINTS = [
  { name: 'advice', icon: GraduationCap },
  { name: 'verification', icon: SearchCheck },
  { name: 'emergencies', icon: Siren },
  { name: 'identifiers', icon: Lock },
] as const;

export function DisclaimerText(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <Text color="textSecondary">{t('auth.disclaimer.introduction')}</Text>
      <Card style={styles.card}>
        {POINTS.map(({ name, icon }) => (
          <View key={name} style={styles.point}>
            <Icon icon={icon} color="accent" />
            <View style={styles.texts}>
              <Text variant="bodyStrong">{t(`auth.disclaimer.points.${name}.title`)}</Text>
              <Text color="textSecondary" style={styles.description}>
                {t(`auth.disclaimer.points.${name}.description`)}
              </Text>
            </View>
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  point: { flexDirection: 'row', gap: SPACING.md },
  texts: { flex: 1 },
  description: { fontSize: 14, lineHeight: 20 },
});
