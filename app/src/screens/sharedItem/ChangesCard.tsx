import type { SharedItemContent } from '@primed/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { SPACING } from '../../constants/layout';
import { ChangeList } from './ChangeList';
import { TextLink } from './TextLink';

interface ChangesCardProps {
  title: string;
  previous: SharedItemContent;
  current: SharedItemContent;
  onOpenHistory?(): void;
}

export function ChangesCard({ title, previous, current, onOpenHistory }: ChangesCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Text role="heading" variant="overline" color="textSecondary" style={styles.title}>
          {title}
        </Text>
        {onOpenHistory && <TextLink label={t('sharedItem.changes.history')} onPress={onOpenHistory} />}
      </View>
      <ChangeList previous={previous} current={current} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, padding: 14 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1, letterSpacing: 0 },
});
