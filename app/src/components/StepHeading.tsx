import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { SPACING } from '../constants/layout';

/** The question or instruction at the top of a guided step. */
export function StepHeading({ title, hint }: { title: string; hint: string }): ReactNode {
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <Text color="textSecondary">{hint}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ heading: { gap: SPACING.xs, padding: SPACING.xs } });
