import {
  BottomSheetModal,
  BottomSheetScrollView,
  useBottomSheet,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useId, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard, Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADIUS, SIZE, SPACING } from '../constants/layout';
import { createStyles } from '../constants/theme';
import { useBackHandler } from '../hooks/useBackHandler';
import { registerOpenSheet } from '../store/overlayStore';
import { Layer } from './Layer';
import { Text } from './Text';

const ANIMATION = { duration: 220 };

interface SheetProps {
  isVisible: boolean;
  /** Called when the user dismisses the sheet. */
  onClose(): void;
  title: string;
  overline?: string;
  subtitle?: string;
  /** Rendered above the navigator, so it cannot call navigation hooks: pass callbacks in. */
  children: ReactNode;
}

/** A bottom sheet as tall as its content. It holds no text input: use `promptText` or a screen for that. */
export function Sheet({ isVisible, onClose, title, overline, subtitle, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const sheetId = useId();
  const modalRef = useRef<BottomSheetModal>(null);
  // Dismissing a modal that is not presented leaves it unable to present again.
  const isPresentedRef = useRef(false);

  useBackHandler(isVisible, onClose);
  useEffect(() => {
    if (!isVisible) return;
    const modal = modalRef.current;
    const unregisterSheet = registerOpenSheet(sheetId);
    Keyboard.dismiss();
    isPresentedRef.current = true;
    modal?.present();
    return () => {
      unregisterSheet();
      if (isPresentedRef.current) modal?.dismiss();
      isPresentedRef.current = false;
    };
  }, [isVisible, sheetId]);
  useEffect(() => {
    if (isVisible) AccessibilityInfo.announceForAccessibility(title);
  }, [isVisible, title]);

  function handleDismiss(): void {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      stackBehavior="push"
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      animationConfigs={ANIMATION}
      maxDynamicContentSize={height - insets.top - SIZE.touchTarget}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView>
        <Layer
          sheetId={sheetId}
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
        >
          <View style={styles.heading}>
            {overline ? (
              <Text variant="overline" color="textSecondary">
                {overline}
              </Text>
            ) : null}
            <Text role="heading" variant="heading" numberOfLines={3}>
              {title}
            </Text>
            {subtitle ? <Text color="textSecondary">{subtitle}</Text> : null}
          </View>
          {children}
        </Layer>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function SheetBackdrop({ animatedIndex, style }: BottomSheetBackdropProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { close } = useBottomSheet();
  // animatedIndex runs from -1 (closed) to 0 (open).
  const fadeStyle = useAnimatedStyle(() => ({ opacity: animatedIndex.value + 1 }));
  return (
    <Animated.View style={[style, styles.backdrop, fadeStyle]}>
      <Pressable
        role="button"
        aria-label={t('common.closeSheet')}
        style={StyleSheet.absoluteFill}
        onPress={() => close()}
      />
    </Animated.View>
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps): ReactNode {
  return <View style={[style, useStyles().background]} />;
}

function SheetHandle(): ReactNode {
  return <View style={useStyles().handle} />;
}

const useStyles = createStyles((colors) => ({
  backdrop: { backgroundColor: colors.backdrop },
  background: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: 10,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.outline,
  },
  content: { gap: SPACING.md, paddingHorizontal: 20, paddingTop: SPACING.xs },
  heading: { gap: SPACING.xs },
}));
