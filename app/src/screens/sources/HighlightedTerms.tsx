import type { ReactNode } from 'react';
import { Text as NativeText } from 'react-native';
import { createStyles } from '../../constants/theme';
import { FONTS } from '../../constants/typography';
import { splitByTerms } from './splitByTerms';

/** Highlights the terms of `query` in `text`. Must be rendered inside a Text, whose size it inherits. */
export function HighlightedTerms({ text, query }: { text: string; query: string }): ReactNode {
  const styles = useStyles();
  return splitByTerms(text, query).map((segment, index) => (
    <NativeText key={index} style={segment.isMatch && styles.term}>
      {segment.text}
    </NativeText>
  ));
}

const useStyles = createStyles((colors) => ({
  term: { fontFamily: FONTS.semibold, color: colors.accent, backgroundColor: colors.accentContainer },
}));
