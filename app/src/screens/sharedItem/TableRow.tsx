import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MarkdownText } from '../../components/markdown/MarkdownText';
import { Text } from '../../components/Text';
import { RADIUS, SPACING } from '../../constants/layout';
import { createStyles } from '../../constants/theme';
import type { TableCell } from '../../services/markdown/syntaxTree';

interface TableRowProps {
  header: TableCell[];
  cells: TableCell[];
  isToday: boolean;
}

/** Shows the first cell as a title and each other cell as a labeled value, so any column count fits a phone. */
export function TableRow({ header, cells, isToday }: TableRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const [title = [], ...values] = cells;
  return (
    <View style={[styles.row, isToday && styles.today]}>
      <View style={styles.heading}>
        <MarkdownText spans={title} variant="bodyStrong" style={styles.title} />
        {isToday && (
          <View style={styles.marker}>
            <Text variant="badge" color="onPrimary">
              {t('common.today')}
            </Text>
          </View>
        )}
      </View>
      {values.map(
        (value, index) =>
          value.length > 0 && (
            <View key={index} style={styles.field}>
              <MarkdownText
                spans={header[index + 1] ?? []}
                variant="caption"
                color="textSecondary"
                style={styles.label}
              />
              <MarkdownText spans={value} style={styles.value} />
            </View>
          ),
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: { gap: 2, paddingHorizontal: 14, paddingVertical: SPACING.md },
  today: { backgroundColor: colors.accentContainer },
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  title: { flex: 1 },
  marker: {
    paddingHorizontal: SPACING.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.badge,
    backgroundColor: colors.primary,
  },
  field: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  label: { flex: 3 },
  value: { flex: 5 },
}));
