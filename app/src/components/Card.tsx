import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { RADIUS, SHADOW, SPACING } from '../constants/layout';
import { createStyles } from '../constants/theme';

/** A padded surface whose children are spaced evenly. */
export function Card({ style, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return <View style={[styles.card, styles.padded, style]} {...props} />;
}

/** A card of a few rows with dividers between them. A virtualized list uses CardSegment instead. */
export function RowGroup({ style, children, ...props }: ViewProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.clipped, style]} {...props}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a virtualized list. Consecutive segments look like one RowGroup. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactNode {
  const styles = useStyles();
  return (
    <View
      style={[styles.segment, styles.clipped, isFirst && styles.firstSegment, isLast && styles.lastSegment]}
    >
      {!isFirst && <View style={styles.divider} />}
      {children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    borderWidth: 1,
    borderRadius: RADIUS.card,
    boxShadow: SHADOW.card,
  },
  padded: { padding: SPACING.lg, gap: SPACING.md },
  clipped: { overflow: 'hidden' },
  divider: { height: 1, marginHorizontal: 14, backgroundColor: colors.outline },
  segment: {
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    // Stands in for the last segment's border: the list ignores a height change of one point, leaving a gap.
    paddingBottom: 1,
    borderLeftWidth: 1,
    borderRightWidth: 1,
  },
  firstSegment: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  lastSegment: {
    paddingBottom: 0,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
}));
