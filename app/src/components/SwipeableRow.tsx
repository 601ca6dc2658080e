import type { LucideIcon } from 'lucide-react-native';
import { useEffect, useRef, useState, type ReactNode, type RefObject } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { SPACING } from '../constants/layout';
import { createStyles } from '../constants/theme';
import { MAX_COMPACT_FONT_SCALE } from '../constants/typography';
import { playSelectionHaptic } from '../services/haptics';
import { showActionSheet, type Action } from '../store/overlayStore';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const ACTION_WIDTH = 76;

// The distance at which a row claims a rightward drag. A closed row leaves that drag to the back gesture.
const RIGHTWARD_DRAG_THRESHOLD = { open: 10, closed: 10_000 };

export type RowAction = Action & { icon: LucideIcon };
export type RowPressProps = Pick<
  TouchableProps,
  'onPress' | 'onLongPress' | 'accessibilityActions' | 'onAccessibilityAction'
>;

interface SwipeableRowProps {
  /** The id of the item shown. The row closes when a list recycles it for another item. */
  itemId: string;
  /** The title of the long-press sheet. */
  title: string;
  actions: RowAction[];
  onPress(): void;
  /** Renders the row, spreading `pressProps` on its ListRow or Touchable. */
  children(pressProps: RowPressProps): ReactNode;
}

// At most one row is open in the whole app. Its ref identifies it, because the methods change on every render.
let openRowRef: RefObject<SwipeableMethods | null> | null = null;

/** Offers `actions` by swipe, by long press and as accessibility actions. */
export function SwipeableRow({ itemId, title, actions, onPress, children }: SwipeableRowProps): ReactNode {
  const styles = useStyles();
  const rowRef = useRef<SwipeableMethods>(null);
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => {
    rowRef.current?.reset();
    setIsOpen(false);
  }, [itemId]);

  function handleOpenStart(): void {
    if (openRowRef !== rowRef) openRowRef?.current?.close();
    openRowRef = rowRef;
    setIsOpen(true);
  }

  function renderActions(): ReactNode {
    // The buttons mount only while the row is open, which keeps them out of a screen reader's order.
    return (
      <View style={[styles.actions, { width: actions.length * ACTION_WIDTH }]}>
        {isOpen &&
          actions.map((action) => (
            <ActionButton key={action.label} action={action} onSelect={() => rowRef.current?.close()} />
          ))}
      </View>
    );
  }

  return (
    <Swipeable
      ref={rowRef}
      overshootRight={false}
      dragOffsetFromLeftEdge={RIGHTWARD_DRAG_THRESHOLD[isOpen ? 'open' : 'closed']}
      renderRightActions={renderActions}
      onSwipeableOpenStartDrag={handleOpenStart}
      onSwipeableClose={() => setIsOpen(false)}
    >
      <View style={styles.content}>
        {children({
          onPress: isOpen ? () => {} : onPress,
          onLongPress() {
            if (isOpen) return;
            playSelectionHaptic();
            showActionSheet({ title, actions });
          },
          accessibilityActions: actions.map(({ label }) => ({ name: label, label })),
          onAccessibilityAction: (event) =>
            actions.find(({ label }) => label === event.nativeEvent.actionName)?.onPress(),
        })}
      </View>
    </Swipeable>
  );
}

function ActionButton({ action, onSelect }: { action: RowAction; onSelect(): void }): ReactNode {
  const styles = useStyles();
  const color = action.isDestructive ? 'onDestructive' : 'text';
  return (
    <Touchable
      style={[styles.action, action.isDestructive && styles.destructiveAction]}
      onPress={() => {
        onSelect();
        action.onPress();
      }}
    >
      <Icon icon={action.icon} size={18} color={color} />
      <Text variant="badge" color={color} maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
        {action.label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  content: { backgroundColor: colors.surface },
  actions: { flexDirection: 'row' },
  action: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    backgroundColor: colors.surfaceVariant,
  },
  destructiveAction: { backgroundColor: colors.destructive },
}));
