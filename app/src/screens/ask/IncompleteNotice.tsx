import type { MessageData } from '@primed/domain';
import type { LucideIcon } from 'lucide-react-native';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Clock from 'lucide-react-native/icons/clock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Scissors from 'lucide-react-native/icons/scissors';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { SPACING } from '../../constants/layout';
import { INTERRUPTED_FAILURE_CODE } from '../../database/messages';
import { t } from '../../localization/i18n';
import type { AppErrorCode } from '../../services/appError';
import { useIsOnline } from '../../store/connectivityStore';
import { useIsAnswering } from './useIsAnswering';

interface IncompleteReason {
  icon: LucideIcon;
  text: string;
}

/** Returns why `answer` ended early, or null if it is complete or still in progress. */
export function getIncompleteReason({
  status,
  finishReason,
  failureCode,
}: MessageData): IncompleteReason | null {
  if (status === 'failed')
    return { icon: failureCode === 'rate_limited' ? Clock : TriangleAlert, text: formatFailure(failureCode) };
  if (finishReason === 'stopped') return { icon: CircleStop, text: t('ask.answer.stopped') };
  if (finishReason === 'truncated') return { icon: Scissors, text: t('ask.answer.truncated') };
  return null;
}

function formatFailure(failureCode: string | null): string {
  if (failureCode === INTERRUPTED_FAILURE_CODE || failureCode === 'unauthorized')
    return t('ask.answer.interrupted');
  if (failureCode === 'payload_too_large') return t('ask.answer.photosTooLarge');
  // A newer version of the app can have synced a code that this one lacks.
  return t([`errors.${failureCode as AppErrorCode}`, 'errors.unknown']);
}

interface IncompleteNoticeProps {
  answer: MessageData;
  reason: IncompleteReason;
  onRetry(): void;
}

export function IncompleteNotice({ answer, reason, onRetry }: IncompleteNoticeProps): ReactNode {
  const isOnline = useIsOnline();
  const isAnswering = useIsAnswering(answer.chatId);
  return (
    <View style={styles.notice}>
      <View style={styles.message}>
        <Icon icon={reason.icon} color="warning" />
        {answer.text ? (
          <View style={styles.texts}>
            <Text variant="captionStrong" color="warning">
              {t('ask.answer.incomplete')}
            </Text>
            <Text variant="caption">{reason.text}</Text>
          </View>
        ) : (
          <Text style={styles.texts}>{reason.text}</Text>
        )}
      </View>
      <Button
        isCompact
        variant="tonal"
        icon={RotateCw}
        label={t('common.retry')}
        isDisabled={!isOnline || isAnswering}
        style={styles.button}
        onPress={onRetry}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The button wraps to a row of its own when large text leaves the message too little width.
  notice: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  message: { flexGrow: 100, flexBasis: 150, flexDirection: 'row', alignItems: 'center', gap: 10 },
  texts: { flex: 1 },
  button: { flexGrow: 1 },
});
