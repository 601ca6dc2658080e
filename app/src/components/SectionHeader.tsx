import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/layout';
import { Text } from './Text';

/** The overline above a group of rows in a virtualized list. */
export function SectionHeader({ title }: { title: string }): ReactNode {
  return (
    <View style={styles.listSpacing}>
      <Section title={title} />
    </View>
  );
}

/** An overline with its content, for a container that already spaces its children. */
export function Section({ title, children }: { title: string; children?: ReactNode }): ReactNode {
  return (
    <View>
      <Text role="heading" variant="overline" color="textSecondary" style={styles.title}>
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  listSpacing: { paddingTop: SPACING.md },
  title: { paddingHorizontal: SPACING.xs, paddingTop: 6, paddingBottom: SPACING.sm },
});
