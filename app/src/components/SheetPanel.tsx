import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { RADIUS, SIZE } from '../constants/layout';
import { createStyles } from '../constants/theme';

const TIMING = { duration: 240, easing: Easing.out(Easing.cubic) };
const DRAG_START_DISTANCE = 12;
const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;
const HANDLE_HEIGHT = 24;

interface SheetPanelProps {
  isOpen: boolean;
  /** Called for a tap on the backdrop or a drag downward. */
  onDismiss(): void;
  /** Called when the closing animation has ended. Must be a stable function. */
  onClosed(): void;
  children: ReactNode;
}

/** The backdrop and the sliding surface of a Sheet. */
export function SheetPanel({ isOpen, onDismiss, onClosed, children }: SheetPanelProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const windowHeight = useWindowDimensions().height;
  const maxHeight = windowHeight - useSafeAreaInsets().top - SIZE.touchTarget - HANDLE_HEIGHT;
  const [contentHeight, setContentHeight] = useState(maxHeight);
  const isScrollable = contentHeight > maxHeight;
  const panelHeight = Math.min(contentHeight, maxHeight) + HANDLE_HEIGHT;
  const openFraction = useSharedValue(0);

  useEffect(() => {
    openFraction.set(
      withTiming(isOpen ? 1 : 0, TIMING, (isFinished) => {
        if (isFinished && !isOpen) scheduleOnRN(onClosed);
      }),
    );
  }, [isOpen, onClosed, openFraction]);

  // Content that scrolls keeps its own drags, so only the top edge then moves the panel.
  const dragGesture = Gesture.Pan()
    .activeOffsetY(DRAG_START_DISTANCE)
    .hitSlop({ top: 0, height: isScrollable ? SIZE.touchTarget : panelHeight })
    .onUpdate(({ translationY }) => {
      openFraction.set(1 - Math.max(translationY, 0) / panelHeight);
    })
    .onEnd(({ translationY, velocityY }) => {
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) scheduleOnRN(onDismiss);
      else openFraction.set(withTiming(1, TIMING));
    });

  const fadeStyle = useAnimatedStyle(() => ({ opacity: openFraction.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - openFraction.get()) * panelHeight }],
  }));

  return (
    <View
      aria-hidden={!isOpen}
      style={[StyleSheet.absoluteFill, styles.container, !isOpen && styles.closing]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.backdrop, fadeStyle]}>
        <Pressable
          role="button"
          aria-label={t('common.closeSheet')}
          style={StyleSheet.absoluteFill}
          onPress={() => onDismiss()}
        />
      </Animated.View>
      <GestureDetector gesture={dragGesture}>
        <Animated.View style={[styles.panel, slideStyle]}>
          <View style={styles.handle} />
          <ScrollView
            scrollEnabled={isScrollable}
            style={{ maxHeight }}
            onContentSizeChange={(_width, height) => setContentHeight(height)}
          >
            {children}
          </ScrollView>
        </Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  container: { justifyContent: 'flex-end', overflow: 'hidden' },
  closing: { pointerEvents: 'none' },
  backdrop: { backgroundColor: colors.backdrop },
  panel: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: (HANDLE_HEIGHT - 4) / 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.outline,
  },
}));
