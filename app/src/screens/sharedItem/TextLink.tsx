import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { SIZE, SPACING } from '../../constants/layout';

/** A small text button whose touch target extends beyond the space that it takes in a card. */
export function TextLink({ label, onPress }: { label: string; onPress(): void }): ReactNode {
  return (
    <Touchable style={styles.target} onPress={onPress}>
      <Text variant="captionStrong" color="accent">
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: SIZE.touchTarget,
    minWidth: SIZE.touchTarget,
    marginVertical: -SPACING.md,
    justifyContent: 'center',
  },
});
