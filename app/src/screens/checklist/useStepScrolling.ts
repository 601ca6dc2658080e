import { useCallback, useEffect, useRef, type Ref } from 'react';
import type { LayoutRectangle, ScrollView, ScrollViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { SPACING } from '../../constants/layout';

interface StepScrolling {
  scrollViewProps: ScrollViewProps & { ref: Ref<ScrollView> };
  /** Stable, so that a check renders only the rows whose status changes. */
  recordStepLayout(stepIndex: number, layout: LayoutRectangle): void;
}

/** Scrolls to the step at `activeIndex` only when it is out of view, so that rows rarely move under a finger. */
export function useStepScrolling(activeIndex: number): StepScrolling {
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const stepLayoutsRef = useRef<LayoutRectangle[]>([]);
  const activeIndexRef = useRef(activeIndex);
  const viewportRef = useRef({ y: 0, height: 0 });

  const revealActiveStep = useCallback(() => {
    const step = stepLayoutsRef.current[activeIndexRef.current];
    const viewport = viewportRef.current;
    if (!step || viewport.height === 0) return;
    if (step.y >= viewport.y && step.y + step.height + SPACING.xxl <= viewport.y + viewport.height) return;
    const topMargin = Math.max(0, (viewport.height - step.height) / 4);
    scrollViewRef.current?.scrollTo({ y: Math.max(0, step.y - topMargin), animated: !isMotionReduced });
  }, [isMotionReduced]);

  const recordStepLayout = useCallback(
    (stepIndex: number, layout: LayoutRectangle) => {
      stepLayoutsRef.current[stepIndex] = layout;
      if (stepIndex === activeIndexRef.current) revealActiveStep();
    },
    [revealActiveStep],
  );

  useEffect(() => {
    activeIndexRef.current = activeIndex;
    revealActiveStep();
  }, [activeIndex, revealActiveStep]);

  return {
    scrollViewProps: {
      ref: scrollViewRef,
      scrollEventThrottle: 16,
      onScroll(event) {
        viewportRef.current.y = event.nativeEvent.contentOffset.y;
      },
      onLayout(event) {
        viewportRef.current.height = event.nativeEvent.layout.height;
        revealActiveStep();
      },
    },
    recordStepLayout,
  };
}
