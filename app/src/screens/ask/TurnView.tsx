import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { SPACING } from '../../constants/layout';
import type { SourceSelection } from '../../database/drafts';
import type { Turn } from '../../services/chat/turns';
import { AnswerCard } from './AnswerCard';
import { QuestionBubble } from './QuestionBubble';

const ENTERING_ANIMATION = FadeIn.duration(300);

interface TurnViewProps extends Omit<Turn, 'id'> {
  source: SourceSelection;
  minHeight: number;
}

export const TurnView = memo(function TurnView({
  question,
  answer,
  source,
  minHeight,
}: TurnViewProps): ReactNode {
  // An older turn also mounts when it scrolls into view, and must not fade in then.
  const entering = answer?.data.status === 'sending' ? ENTERING_ANIMATION : undefined;
  return (
    <Animated.View entering={entering} style={[styles.turn, { minHeight }]}>
      {question && <QuestionBubble question={question.data} />}
      {answer && <AnswerCard message={answer} question={question?.data.text ?? ''} source={source} />}
    </Animated.View>
  );
});

const styles = StyleSheet.create({
  turn: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingTop: 6, paddingBottom: 10 },
});
