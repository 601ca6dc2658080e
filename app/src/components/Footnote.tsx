import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '../constants/layout';
import { Text } from './Text';

/** A caption between cards, aligned with the section titles. */
export function Footnote({ children }: { children: string }): ReactNode {
  return (
    <Text variant="caption" color="textSecondary" style={styles.footnote}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ footnote: { paddingHorizontal: SPACING.xs } });
