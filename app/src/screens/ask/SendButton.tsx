import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Square from 'lucide-react-native/icons/square';
import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RoundButton } from './RoundButton';

const DOUBLE_TAP_INTERVAL_MS = 300;

interface SendButtonProps {
  isBusy: boolean;
  canSend: boolean;
  onSend(): void;
  onStop(): void;
}

/** Send, which becomes Stop while `isBusy`. The second tap of a double tap on Send does not stop the answer. */
export function SendButton({ isBusy, canSend, onSend, onStop }: SendButtonProps): ReactNode {
  const { t } = useTranslation();
  const sendTimeRef = useRef(0);

  function handleSend(): void {
    sendTimeRef.current = performance.now();
    onSend();
  }

  function handleStop(): void {
    if (performance.now() - sendTimeRef.current > DOUBLE_TAP_INTERVAL_MS) onStop();
  }

  if (isBusy)
    return (
      <RoundButton
        isPrimary
        icon={Square}
        iconSize={15}
        label={t('ask.composer.stop')}
        onPress={handleStop}
      />
    );
  return (
    <RoundButton
      isPrimary
      icon={ArrowUp}
      label={t('ask.composer.send')}
      isDisabled={!canSend}
      onPress={handleSend}
    />
  );
}
