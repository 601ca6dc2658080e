import type { ReactNode, Ref } from 'react';
import { TextInput as NativeTextInput, type TextInputProps as NativeTextInputProps } from 'react-native';
import { createStyles, useTheme } from '../constants/theme';
import { FONTS, MAX_FONT_SCALE, TEXT_VARIANTS } from '../constants/typography';

export interface TextInputProps extends NativeTextInputProps {
  ref?: Ref<NativeTextInput>;
}

/** A themed input without a box or label. Its container shows the focus. */
export function TextInput({ style, ...props }: TextInputProps): ReactNode {
  const styles = useStyles();
  const { colors, dark } = useTheme();
  return (
    <NativeTextInput
      placeholderTextColor={colors.textSecondary}
      selectionColor={colors.primary}
      keyboardAppearance={dark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[styles.input, style]}
      {...props}
    />
  );
}

const useStyles = createStyles((colors) => ({
  // No lineHeight: iOS would move the text of a single-line input off center.
  input: {
    minWidth: 0,
    padding: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
    fontFamily: FONTS.regular,
    fontSize: TEXT_VARIANTS.body.fontSize,
    color: colors.text,
  },
}));
