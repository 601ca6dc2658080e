import Mic from 'lucide-react-native/icons/mic';
import Square from 'lucide-react-native/icons/square';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { IconButton } from '../../components/IconButton';
import { RADIUS } from '../../constants/layout';
import { createStyles } from '../../constants/theme';
import { playSelectionHaptic } from '../../services/haptics';
import type { Dictation } from './useDictation';

const PULSE_DURATION_MS = 1300;

interface DictationButtonProps {
  dictation: Dictation;
  /** Prevents starting. An active dictation can always be stopped. */
  isDisabled?: boolean;
}

/** The 44-point microphone button, which becomes a pulsing stop button while listening. */
export function DictationButton({ dictation, isDisabled }: DictationButtonProps): ReactNode {
  const { t } = useTranslation();
  const { isListening, store } = dictation;

  function toggleDictation(): void {
    playSelectionHaptic();
    if (isListening) store.getState().finishDictation();
    else void store.getState().startDictation();
  }

  return (
    <View>
      {isListening && <PulsingCircle />}
      <IconButton
        icon={isListening ? Square : Mic}
        size={isListening ? 15 : 20}
        color={isListening ? 'onPrimary' : 'textSecondary'}
        label={t(isListening ? 'voice.stopDictation' : 'voice.startDictation')}
        isDisabled={isDisabled && !isListening}
        onPress={toggleDictation}
      />
    </View>
  );
}

function PulsingCircle(): ReactNode {
  const styles = useStyles();
  const progress = useSharedValue(0);
  const pulseStyle = useAnimatedStyle(() => ({
    opacity: 0.45 * (1 - progress.value),
    transform: [{ scale: 1 + 0.4 * progress.value }],
  }));
  useEffect(() => progress.set(withRepeat(withTiming(1, { duration: PULSE_DURATION_MS }), -1)), [progress]);
  return (
    <>
      <Animated.View style={[styles.circle, pulseStyle]} />
      <View style={styles.circle} />
    </>
  );
}

const useStyles = createStyles((colors) => ({
  circle: {
    position: 'absolute',
    inset: 3,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primary,
    pointerEvents: 'none',
  },
}));
