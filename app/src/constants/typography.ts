import type { TextStyle } from 'react-native';

/** One family per weight: Android ignores `fontWeight` for a font that is loaded at run time. */
export const FONTS = {
  regular: 'Inter_400Regular',
  italic: 'Inter_400Regular_Italic',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const TEXT_VARIANTS = {
  screenTitle: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.6 },
  heading: { fontFamily: FONTS.semibold, fontSize: 22, lineHeight: 28, letterSpacing: -0.4 },
  title: { fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
  button: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.semibold, fontSize: 15, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 22 },
  captionStrong: { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 18 },
  badge: { fontFamily: FONTS.semibold, fontSize: 11, lineHeight: 16 },
  overline: {
    fontFamily: FONTS.semibold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export const MAX_FONT_SCALE = 2;
/** The limit for text in bars and tiles of a fixed size. */
export const MAX_COMPACT_FONT_SCALE = 1.3;
