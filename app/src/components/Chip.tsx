import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { RADIUS, SIZE, SPACING } from '../constants/layout';
import { createStyles } from '../constants/theme';
import { formatCount } from '../localization/formatters';
import { playSelectionHaptic } from '../services/haptics';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  accessibilityLabel?: string;
  icon?: LucideIcon;
  dotColor?: string;
  count?: number;
  /** When defined, the chip is a filter that is on or off. */
  isSelected?: boolean;
  /** Shows a chevron: the chip opens a sheet of choices. */
  hasMenu?: boolean;
}

export function Chip({
  label,
  onPress,
  accessibilityLabel,
  icon,
  dotColor,
  count,
  isSelected,
  hasMenu,
}: ChipProps): ReactNode {
  const styles = useStyles();
  const isToggle = isSelected !== undefined && !hasMenu;
  return (
    <Touchable
      role={isToggle ? 'checkbox' : 'button'}
      aria-checked={isToggle ? isSelected : undefined}
      aria-label={accessibilityLabel}
      style={styles.target}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon icon={icon} size={15} color="accent" />}
        {dotColor && <View style={[styles.dot, { backgroundColor: dotColor }]} />}
        <Text
          variant={isSelected ? 'captionStrong' : 'label'}
          color={isSelected ? 'accent' : 'text'}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
        {count !== undefined && (
          <Text variant="label" color={isSelected ? 'accent' : 'textSecondary'} isTabular>
            {formatCount(count)}
          </Text>
        )}
        {hasMenu && <Icon icon={ChevronDown} size={14} color="text" />}
      </View>
    </Touchable>
  );
}

/** A row of chips that scrolls to the edges of a parent with a padding of SPACING.lg. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  target: {
    minHeight: SIZE.touchTarget,
    minWidth: SIZE.touchTarget,
    maxWidth: '100%',
    flexShrink: 1,
    justifyContent: 'center',
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.accentContainer },
  label: { flexShrink: 1 },
  dot: { width: 8, height: 8, borderRadius: RADIUS.pill },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  rowContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
}));
