import type { LucideIcon } from 'lucide-react-native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useStore } from 'zustand';
import { Banner } from '../../components/Banner';
import { Text } from '../../components/Text';
import type { Tone } from '../../constants/colors';
import { SIZE, SPACING } from '../../constants/layout';
import { useDevice } from '../../device/DeviceContext';
import type { DictationNotice } from '../../services/voice/dictationStore';
import { LevelBars } from './LevelBars';
import type { Dictation } from './useDictation';

const BANNERS: Record<DictationNotice, { icon: LucideIcon; tone: Tone; action?: 'settings' | 'download' }> = {
  permission_denied: { icon: MicOff, tone: 'warning', action: 'settings' },
  unavailable: { icon: MicOff, tone: 'warning' },
  service_disabled: { icon: MicOff, tone: 'warning' },
  failed: { icon: MicOff, tone: 'warning' },
  language_missing: { icon: Download, tone: 'accent', action: 'download' },
  download_pending: { icon: Download, tone: 'accent' },
  download_complete: { icon: CircleCheck, tone: 'success' },
  download_failed: { icon: Download, tone: 'warning', action: 'download' },
  no_speech: { icon: Mic, tone: 'accent' },
  interrupted: { icon: Mic, tone: 'accent' },
  length_limit: { icon: MicOff, tone: 'accent' },
};

interface DictationStatusProps {
  dictation: Dictation;
  style?: StyleProp<ViewStyle>;
}

/** Goes above the text field. Shows the listening indicator, a banner if dictation failed, or nothing. */
export function DictationStatus({
  dictation: { isListening, store },
  style,
}: DictationStatusProps): ReactNode {
  const { t } = useTranslation();
  const { openSettings } = useDevice();
  const notice = useStore(store, (state) => state.notice);

  if (isListening) {
    return (
      <View style={[styles.listening, style]}>
        <Text variant="captionStrong" color="accent" style={styles.label}>
          {t('voice.listening')}
        </Text>
        <LevelBars store={store} />
      </View>
    );
  }
  if (!notice) return null;

  const { downloadLanguage, dismissNotice } = store.getState();
  const { icon, tone, action } = BANNERS[notice];
  const actions = {
    settings: { label: t('common.openSettings'), onPress: openSettings },
    download: { label: t('voice.downloadLanguage'), onPress: downloadLanguage },
  };
  return (
    <Banner
      icon={icon}
      tone={tone}
      message={t(`voice.notices.${notice}`)}
      action={action && actions[action]}
      style={style}
      onDismiss={dismissNotice}
    />
  );
}

const styles = StyleSheet.create({
  listening: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    minHeight: SIZE.touchTarget,
  },
  label: { flexShrink: 1 },
});
