import { isRecordComplete } from '@primed/domain';
import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { showErrorToast } from '../../components/toasts';
import { RADIUS, SPACING } from '../../constants/layout';
import type { SourceSelection } from '../../database/drafts';
import type { Message } from '../../database/messages';
import { useChatService } from '../../store/ChatProvider';
import { CitedAnswer } from '../sources/CitedAnswer';
import { AnswerActions } from './AnswerActions';
import { getIncompleteReason, IncompleteNotice } from './IncompleteNotice';
import { TypingIndicator } from './TypingIndicator';

interface AnswerCardProps {
  message: Message;
  question: string;
  /** The source for a retry. */
  source: SourceSelection;
}

/** Subscribes to its own stream, so that a token renders nothing outside this card. */
export function AnswerCard({ message, question, source }: AnswerCardProps): ReactNode {
  const { t } = useTranslation();
  const { answers, retryAnswer } = useChatService();
  const answer = useStore(answers, (latestAnswers) =>
    isRecordComplete(message.data) ? message.data : (latestAnswers[message.id] ?? message.data),
  );
  const isFinished = isRecordComplete(answer);
  const hasText = answer.text !== '';
  const incompleteReason = getIncompleteReason(answer);
  useAnnouncement(isFinished ? (incompleteReason?.text ?? t('ask.answer.ready')) : t('ask.answer.waiting'));

  if (answer.status === 'sending') {
    return (
      <Card style={[styles.card, styles.waiting]}>
        <TypingIndicator />
      </Card>
    );
  }
  return (
    <View>
      <Card style={[styles.card, !hasText && styles.compact]}>
        {hasText && <CitedAnswer message={answer} question={question} />}
        {incompleteReason && (
          <IncompleteNotice
            answer={answer}
            reason={incompleteReason}
            onRetry={() => retryAnswer(message, source).catch(showErrorToast)}
          />
        )}
        {hasText && isFinished && (
          <Text variant="caption" color="textSecondary" style={styles.footer}>
            {t('ask.footer')}
          </Text>
        )}
      </Card>
      {hasText && isFinished && <AnswerActions answer={answer} question={question} />}
    </View>
  );
}

/** Has a screen reader say `text` whenever it changes. */
function useAnnouncement(text: string): void {
  const previousTextRef = useRef(text);
  useEffect(() => {
    if (text !== previousTextRef.current) AccessibilityInfo.announceForAccessibility(text);
    previousTextRef.current = text;
  }, [text]);
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.bubble, borderBottomLeftRadius: SPACING.xs },
  waiting: { alignSelf: 'flex-start' },
  compact: { paddingVertical: 10, paddingRight: 10 },
  footer: { fontSize: 12, lineHeight: 16 },
});
