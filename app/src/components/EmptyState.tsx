import type { LucideIcon } from 'lucide-react-native';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Tone } from '../constants/colors';
import { SPACING } from '../constants/layout';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  hint: string;
  tone?: Tone;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** Centers itself in the free space of its parent. */
export function EmptyState({ icon, title, hint, tone, children }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} size={72} tone={tone} isRound />
      <Text role="heading" variant="heading" isCentered style={styles.title}>
        {title}
      </Text>
      <Text color="textSecondary" isCentered>
        {hint}
      </Text>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

export function NoResults({ children }: { children?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  return (
    <EmptyState icon={SearchX} title={t('common.noResults.title')} hint={t('common.noResults.hint')}>
      {children}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
  },
  title: { marginTop: SPACING.sm },
  actions: { alignItems: 'center', gap: SPACING.sm, marginTop: SPACING.lg },
});
