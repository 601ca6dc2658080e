import BookOpen from 'lucide-react-native/icons/book-open';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { RADIUS, SIZE, SPACING } from '../../constants/layout';
import { createStyles } from '../../constants/theme';
import { MAX_COMPACT_FONT_SCALE } from '../../constants/typography';

interface ReferenceRowProps {
  title: string;
  details: string;
  /** Undefined for further reading, which the answer does not cite. */
  displayNumber?: number;
  statusLabel?: string;
  onPress(): void;
}

export function ReferenceRow({
  title,
  details,
  displayNumber,
  statusLabel,
  onPress,
}: ReferenceRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCited = displayNumber !== undefined;
  const name = isCited ? t('sources.rowLabel', { number: displayNumber, title }) : title;
  return (
    <Touchable
      aria-label={[name, details, statusLabel].filter(Boolean).join(', ')}
      style={[styles.row, isCited ? styles.filled : styles.outlined]}
      onPress={onPress}
    >
      {isCited ? (
        <View style={styles.number}>
          <Text variant="badge" color="onPrimary" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {displayNumber}
          </Text>
        </View>
      ) : (
        <Icon icon={BookOpen} size={19} />
      )}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text variant="captionStrong" numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          {statusLabel ? <Badge label={statusLabel} tone="warning" /> : null}
        </View>
        <Text variant="caption" color="textSecondary">
          {details}
        </Text>
      </View>
      <Icon icon={ChevronRight} size={16} />
    </Touchable>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: SIZE.button,
    paddingHorizontal: 10,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.input,
  },
  filled: { backgroundColor: colors.surfaceVariant },
  outlined: { borderWidth: 1, borderColor: colors.outline },
  number: {
    alignItems: 'center',
    minWidth: 20,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 2,
    borderRadius: RADIUS.badge,
    backgroundColor: colors.primary,
  },
  texts: { flex: 1 },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  title: { flexShrink: 1 },
}));
