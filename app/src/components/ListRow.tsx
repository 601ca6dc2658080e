import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../constants/colors';
import { SIZE, SPACING } from '../constants/layout';
import { HighlightedText } from './HighlightedText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  titleColor?: ColorName;
  titleVariant?: 'bodyStrong' | 'title';
  subtitle?: string;
  subtitleLineCount?: number;
  /** Highlights its matches in the title and subtitle. */
  searchText?: string;
  /** Shown in a tinted tile. For anything else, use `leading`. */
  icon?: LucideIcon;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. It must not contain a control. */
  trailing?: ReactNode;
}

export function ListRow({
  title,
  titleColor,
  titleVariant = 'bodyStrong',
  subtitle,
  subtitleLineCount = 1,
  searchText = '',
  icon,
  leading,
  trailing,
  style,
  ...props
}: ListRowProps): ReactNode {
  const content = (
    <>
      {icon ? <IconTile icon={icon} /> : leading}
      <View style={styles.texts}>
        <HighlightedText
          text={title}
          searchText={searchText}
          variant={titleVariant}
          color={titleColor}
          numberOfLines={2}
        />
        {subtitle ? (
          <HighlightedText
            text={subtitle}
            searchText={searchText}
            variant="caption"
            color="textSecondary"
            numberOfLines={subtitleLineCount}
          />
        ) : null}
      </View>
      {trailing === undefined && props.onPress ? <Icon icon={ChevronRight} size={18} /> : trailing}
    </>
  );
  if (!props.onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Touchable style={[styles.row, style]} {...props}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZE.button,
    paddingHorizontal: 14,
    paddingVertical: 11,
  },
  texts: { flex: 1 },
});
