import type { ReactNode } from 'react';
import { StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { Text as PaperText } from 'react-native-paper';
import type { ColorName } from '../constants/colors';
import { useTheme } from '../constants/theme';
import { MAX_FONT_SCALE, TEXT_VARIANTS, type TextVariant } from '../constants/typography';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Uses figures of equal width, for counts. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isCentered,
  isTabular,
  style,
  children,
  ...props
}: TextProps): ReactNode {
  const { colors } = useTheme();
  return (
    <PaperText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        TEXT_VARIANTS[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...props}
    >
      {children}
    </PaperText>
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
