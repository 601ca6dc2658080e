import { useMutation } from '@tanstack/react-query';
import { LinearGradient } from 'expo-linear-gradient';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Info from 'lucide-react-native/icons/info';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Banner } from '../../components/Banner';
import { BrandMark } from '../../components/BrandMark';
import { Button } from '../../components/Button';
import { ListRow } from '../../components/ListRow';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { Text } from '../../components/Text';
import { BRAND_GRADIENT, ON_BRAND_COLOR } from '../../constants/colors';
import { RADIUS, SHADOW, SHORT_SCREEN_HEIGHT, SPACING } from '../../constants/layout';
import { useAuth } from '../../store/AuthContext';
import { useIsOnline } from '../../store/connectivityStore';
import { confirmAction } from '../../store/overlayStore';
import { useSignIn } from './useSignIn';

const FEATURES = [
  { name: 'answers', icon: MessageCircle },
  { name: 'logbook', icon: ClipboardList },
  { name: 'team', icon: Users },
] as const;

export function WelcomeScreen({ apiUrl }: { apiUrl: string }): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { hasRetainedData, deleteRetainedData } = useAuth();
  const { isSigningIn, startSignIn } = useSignIn(apiUrl);
  const removal = useMutation({ mutationFn: deleteRetainedData });

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('auth.retainedData.title'),
      message: t('auth.retainedData.message'),
      confirmLabel: t('auth.retainedData.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) removal.mutate();
  }

  return (
    <Screen>
      <ScreenScrollView contentContainerStyle={styles.content}>
        <Introduction />
        {hasRetainedData && <Banner icon={Info} tone="accent" message={t('auth.retainedData.notice')} />}
        {!isOnline && <Banner icon={CloudOff} message={t('auth.offline')} />}
        <Button label={t('auth.signIn')} isLoading={isSigningIn} onPress={startSignIn} />
        {hasRetainedData && (
          <Button variant="text" isCompact label={t('auth.retainedData.remove')} onPress={confirmRemoval} />
        )}
        <Text variant="caption" color="textSecondary" isCentered>
          {t('auth.notice')}
        </Text>
      </ScreenScrollView>
    </Screen>
  );
}

function Introduction(): ReactNode {
  const { t } = useTranslation();
  const isShortScreen = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
  return (
    <View style={styles.introduction}>
      <View style={isShortScreen ? styles.brandRow : styles.brandColumn}>
        <LinearGradient
          colors={BRAND_GRADIENT}
          start={[0, 0]}
          end={[1, 1]}
          style={[styles.appIcon, isShortScreen && styles.smallAppIcon]}
        >
          <BrandMark size={isShortScreen ? 38 : 56} color={ON_BRAND_COLOR} />
        </LinearGradient>
        <Text role="heading" variant="screenTitle" allowFontScaling={false} style={styles.name}>
          {t('common.appName')}
        </Text>
      </View>
      <Text color="textSecondary" style={!isShortScreen && styles.largeTagline}>
        {t('auth.tagline')}
      </Text>
      {FEATURES.map(({ name, icon }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`auth.features.${name}.title`)}
          subtitle={t(`auth.features.${name}.description`)}
          subtitleLineCount={3}
          style={styles.feature}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.xl },
  introduction: { flexGrow: 1, justifyContent: 'center', gap: SPACING.sm, paddingVertical: SPACING.lg },
  brandColumn: { gap: SPACING.xl },
  brandRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg, marginBottom: SPACING.sm },
  appIcon: {
    width: 84,
    height: 84,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sheet,
    boxShadow: SHADOW.glow,
  },
  smallAppIcon: { width: 56, height: 56, borderRadius: RADIUS.card },
  name: { fontSize: 40, lineHeight: 48, letterSpacing: -1.2 },
  largeTagline: { fontSize: 19, lineHeight: 26, marginBottom: SPACING.xl },
  feature: { paddingHorizontal: 0, paddingVertical: 0 },
});
