import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { useCallback, useEffect, useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { IconButton } from '../../components/IconButton';
import { VirtualList, type VirtualListRef } from '../../components/VirtualList';
import { RADIUS, SHADOW, SPACING } from '../../constants/layout';
import { createStyles } from '../../constants/theme';
import type { SourceSelection } from '../../database/drafts';
import type { Message } from '../../database/messages';
import { groupIntoTurns, type Turn } from '../../services/chat/turns';
import { ChatScrollView } from './ChatScrollView';
import { TurnView } from './TurnView';

interface MessageListProps {
  messages: Message[];
  anchorMessageId: string | null;
  source: SourceSelection;
  viewportHeight: number;
}

/**
 * Puts a new question at the top and lets its answer grow below it. Answers lead with their conclusion,
 * so the list never follows the stream.
 */
export function MessageList({
  messages,
  anchorMessageId,
  source,
  viewportHeight,
}: MessageListProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const listRef = useRef<VirtualListRef<Turn>>(null);
  const [lastVisibleIndex, setLastVisibleIndex] = useState<number | null>(null);
  const turns = useMemo(() => groupIntoTurns(messages), [messages]);

  const lastIndex = turns.length - 1;
  const matchIndex = turns.findIndex(
    ({ id, answer }) => id === anchorMessageId || answer?.id === anchorMessageId,
  );
  const anchorIndex = matchIndex < 0 ? lastIndex : matchIndex;
  const [initialIndex] = useState(anchorIndex);
  const scrolledIndexRef = useRef(anchorIndex);

  const isMotionReduced = useReducedMotion();
  const scrollToTurn = useCallback(
    (index: number) => listRef.current?.scrollToIndex({ index, animated: !isMotionReduced }),
    [isMotionReduced],
  );

  useEffect(() => {
    if (scrolledIndexRef.current === anchorIndex) return;
    scrolledIndexRef.current = anchorIndex;
    setLastVisibleIndex(null);
    // The native view clamps the offset to its content, which includes a new turn only from the next frame on.
    requestAnimationFrame(() => scrollToTurn(anchorIndex));
  }, [anchorIndex, scrollToTurn]);

  // The key discards a recycled row's state. The last turn fills the viewport, so that it can scroll to the top.
  const renderTurn = useCallback(
    ({ item: { id, question, answer }, index }: { item: Turn; index: number }) => (
      <TurnView
        key={id}
        question={question}
        answer={answer}
        source={source}
        minHeight={index === lastIndex ? viewportHeight : 0}
      />
    ),
    [source, lastIndex, viewportHeight],
  );

  return (
    <>
      <VirtualList
        ref={listRef}
        data={turns}
        keyExtractor={(turn) => turn.id}
        maintainVisibleContentPosition={{ disabled: false }}
        initialScrollIndex={initialIndex}
        renderItem={renderTurn}
        renderScrollComponent={renderScrollView}
        onViewableItemsChanged={({ viewableItems }) =>
          setLastVisibleIndex(viewableItems.at(-1)?.index ?? null)
        }
      />
      {lastVisibleIndex !== null && lastVisibleIndex < lastIndex && (
        <IconButton
          icon={ArrowDown}
          size={18}
          label={t('ask.scrollToLatest')}
          style={styles.scrollButton}
          onPress={() => scrollToTurn(lastIndex)}
        />
      )}
    </>
  );
}

function renderScrollView(props: ScrollViewProps): ReactElement {
  return <ChatScrollView {...props} />;
}

const useStyles = createStyles((colors) => ({
  scrollButton: {
    position: 'absolute',
    alignSelf: 'center',
    bottom: SPACING.lg,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    boxShadow: SHADOW.raised,
  },
}));
