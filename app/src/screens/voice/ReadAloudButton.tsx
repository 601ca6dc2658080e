import CircleStop from 'lucide-react-native/icons/circle-stop';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { useCallback, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { showToast } from '../../components/toasts';
import { useDevice } from '../../device/DeviceContext';
import { startPlayback, type Playback } from '../../services/voice/readAloud';
import { useOnLeave } from './useOnLeave';
import { useWakeLock } from './useWakeLock';

interface ReadAloudButtonProps {
  /** Returns plain text with the footer, without Markdown or citation markers. Each line is a sentence. */
  getText(): string;
  size: number;
}

/** Starts and stops reading. Another reading, dictation and leaving the screen or the app also stop it. */
export function ReadAloudButton({ getText, size }: ReadAloudButtonProps): ReactNode {
  const { t } = useTranslation();
  const { speechSynthesizer } = useDevice();
  const playbackRef = useRef<Playback>(null);
  const [isReading, setIsReading] = useState(false);
  const stopReading = useCallback(() => playbackRef.current?.stop(), []);
  useOnLeave(stopReading);
  useWakeLock(isReading);

  async function startReading(): Promise<void> {
    playbackRef.current = startPlayback(speechSynthesizer, getText());
    setIsReading(true);
    await playbackRef.current.completion.catch(() => showToast(t('voice.readingFailed'), 'error'));
    setIsReading(false);
  }

  return (
    <IconButton
      icon={isReading ? CircleStop : Volume2}
      size={size}
      color={isReading ? 'accent' : 'textSecondary'}
      label={t(isReading ? 'voice.stopReading' : 'voice.readAloud')}
      onPress={isReading ? stopReading : startReading}
    />
  );
}
