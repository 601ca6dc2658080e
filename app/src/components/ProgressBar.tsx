import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RADIUS } from '../constants/layout';
import { createStyles } from '../constants/theme';

/** `fraction` runs from 0 to 1. */
export function ProgressBar({ fraction, label }: { fraction: number; label: string }): ReactNode {
  const styles = useStyles();
  const percent = Math.round(Math.min(fraction, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  track: { height: 8, borderRadius: RADIUS.pill, overflow: 'hidden', backgroundColor: colors.surfaceVariant },
  fill: { height: '100%', borderRadius: RADIUS.pill, backgroundColor: colors.primary },
}));
