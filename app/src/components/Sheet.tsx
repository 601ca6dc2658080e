import { useCallback, useEffect, useId, useState, type ReactNode } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../constants/layout';
import { useBackHandler } from '../hooks/useBackHandler';
import { registerOpenSheet } from '../store/overlayStore';
import { Layer } from './Layer';
import { SheetPanel } from './SheetPanel';
import { Text } from './Text';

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
export function Sheet(props: SheetProps): ReactNode {
  const { isVisible, onClose, title } = props;
  const sheetId = useId();
  // The last visible content stays on screen while the sheet closes.
  const [content, setContent] = useState<SheetProps | null>(null);
  if (isVisible && content !== props) setContent(props);
  const clearContent = useCallback(() => setContent(null), []);

  useBackHandler(isVisible, onClose);
  useEffect(() => {
    if (!isVisible) return;
    Keyboard.dismiss();
    return registerOpenSheet(sheetId);
  }, [isVisible, sheetId]);
  useEffect(() => {
    if (isVisible) AccessibilityInfo.announceForAccessibility(title);
  }, [isVisible, title]);

  if (!content) return null;
  return (
    <Portal>
      <SheetPanel isOpen={isVisible} onDismiss={onClose} onClosed={clearContent}>
        <SheetContent sheetId={sheetId} {...content} />
      </SheetPanel>
    </Portal>
  );
}

function SheetContent({
  sheetId,
  onClose,
  title,
  overline,
  subtitle,
  children,
}: SheetProps & { sheetId: string }): ReactNode {
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.lg;
  return (
    <Layer
      sheetId={sheetId}
      role="dialog"
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={[styles.content, { paddingBottom }]}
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
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: 20, paddingTop: SPACING.xs },
  heading: { gap: SPACING.xs },
});
