import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileX from 'lucide-react-native/icons/file-x';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/QueryView';
import { ScreenScrollView } from '../../components/Screen';
import { Text } from '../../components/Text';
import { SPACING } from '../../constants/layout';
import { useTheme } from '../../constants/theme';
import { formatError } from '../../localization/formatters';
import { useIsOnline } from '../../store/connectivityStore';

// A file that is already on the phone opens sooner than this.
const SPINNER_DELAY_MS = 250;

export function DownloadingState(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Animated.View entering={FadeIn.delay(SPINNER_DELAY_MS)} style={styles.downloading}>
      <ActivityIndicator aria-hidden size="large" color={colors.accent} />
      <Text color="textSecondary">{t('files.viewer.downloading')}</Text>
    </Animated.View>
  );
}

export function DownloadFailedState({ error, onRetry }: { error: Error; onRetry(): void }): ReactNode {
  const { t } = useTranslation('translation', { keyPrefix: 'files.viewer' });
  const isOnline = useIsOnline();
  return (
    <ScreenScrollView>
      {isOnline ? (
        <ErrorState title={t('downloadFailed')} hint={formatError(error)} onRetry={onRetry} />
      ) : (
        <EmptyState icon={CloudOff} tone="neutral" title={t('offline.title')} hint={t('offline.hint')} />
      )}
    </ScreenScrollView>
  );
}

export function CorruptFileState({ onShare }: { onShare(): void }): ReactNode {
  const { t } = useTranslation('translation', { keyPrefix: 'files.viewer.corrupt' });
  return (
    <ScreenScrollView>
      <EmptyState icon={FileX} tone="warning" title={t('title')} hint={t('hint')}>
        <Button variant="tonal" icon={Share} label={t('share')} onPress={onShare} />
      </EmptyState>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  downloading: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.md },
});
