import type { ReactNode } from 'react';
import { Text as NativeText } from 'react-native';
import { createStyles } from '../constants/theme';
import { FONTS } from '../constants/typography';
import { splitByMatches } from '../services/textSearch';
import { Text, type TextProps } from './Text';

interface HighlightedTextProps extends Omit<TextProps, 'children'> {
  text: string;
  searchText: string;
}

export function HighlightedText({ text, searchText, ...props }: HighlightedTextProps): ReactNode {
  const styles = useStyles();
  return (
    <Text {...props}>
      {splitByMatches(text, searchText).map((segment, index) =>
        segment.isMatch ? (
          <NativeText key={index} style={styles.match}>
            {segment.text}
          </NativeText>
        ) : (
          segment.text
        ),
      )}
    </Text>
  );
}

const useStyles = createStyles((colors) => ({
  match: { fontFamily: FONTS.semibold, color: colors.accent, backgroundColor: colors.accentContainer },
}));
