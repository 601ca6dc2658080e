import type { ProcedureType } from '@primed/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { PROCEDURE_COLORS } from '../../../constants/colors';
import { RADIUS } from '../../../constants/layout';
import { createStyles } from '../../../constants/theme';
import type { ProcedureCount } from '../../../database/cases';

interface ProcedureBarProps {
  counts: ProcedureCount[];
  selectedType: ProcedureType | null;
}

/** The share of each procedure type. It is decorative: the filter chips carry the labels and counts. */
export function ProcedureBar({ counts, selectedType }: ProcedureBarProps): ReactNode {
  const styles = useStyles();
  const segments = counts.filter(({ caseCount }) => caseCount > 0);
  return (
    <View aria-hidden style={[styles.bar, segments.length === 0 && styles.emptyBar]}>
      {segments.map(({ procedureType, caseCount }) => (
        <View
          key={procedureType}
          style={[
            styles.segment,
            { flexGrow: caseCount, backgroundColor: PROCEDURE_COLORS[procedureType] },
            selectedType !== null && selectedType !== procedureType && styles.dimmed,
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: { flexDirection: 'row', gap: 3, height: 8, borderRadius: RADIUS.pill },
  emptyBar: { backgroundColor: colors.surfaceVariant },
  segment: { minWidth: 8, borderRadius: RADIUS.pill },
  dimmed: { opacity: 0.25 },
}));
