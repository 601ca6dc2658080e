import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useBottomInset } from './Screen';
import { SPACING } from '../constants/layout';

/** Holds a screen's main action below its scrolling content. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactNode {
  const paddingBottom = SPACING.md + useBottomInset();
  return <View style={[styles.footer, { paddingBottom }]}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
});
