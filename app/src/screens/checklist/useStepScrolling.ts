import { useEffect, useEffectEvent, useRef, type Ref } from 'react';
import type { LayoutRectangle, ScrollView, ScrollViewProps } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { SPACING } from '../../constants/layout';

interface StepScrolling {
  scrollViewProps: ScrollViewProps & { ref: Ref<ScrollView> };
  recordStepLayout(stepIndex: number, layout: LayoutRectangle): void;
}

/** Scrolls to the step at `activeIndex` only when it is out of view, so that rows rarely move under a finger. */
export function useStepScrolling(activeIndex: number): StepScrolling {
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const stepLayoutsRef = useRef<LayoutRectangle[]>([]);
  const viewportRef = useRef({ y: 0, height: 0 });

  function revealActiveStep(): void {
    const step = stepLayoutsRef.current[activeIndex];
    const viewport = viewportRef.current;
    if (!step || viewport.height === 0) return;
    if (step.y >= viewport.y && step.y + step.height + SPACING.xxl <= viewport.y + viewport.height) return;
    const topMargin = Math.max(0, (viewport.height - step.height) / 4);
    scrollViewRef.current?.scrollTo({ y: Math.max(0, step.y - topMargin), animated: !isMotionReduced });
  }

  const handleActiveStepChange = useEffectEvent(revealActiveStep);
  useEffect(() => handleActiveStepChange(), [activeIndex]);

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
    recordStepLayout(stepIndex, layout) {
      stepLayoutsRef.current[stepIndex] = layout;
      if (stepIndex === activeIndex) revealActiveStep();
    },
  };
}
