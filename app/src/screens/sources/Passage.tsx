import { useCallback, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Markdown } from '../../components/markdown/Markdown';
import { Text } from '../../components/Text';
import { RADIUS, SHORT_SCREEN_HEIGHT, SPACING } from '../../constants/layout';
import { createStyles } from '../../constants/theme';
import { HighlightedTerms } from './HighlightedTerms';

/** Above this length the action precedes the passage, which would push it off the screen. */
const MAX_VISIBLE_LENGTH = { shortScreen: 160, regularScreen: 600 };

// The end of a printed line in the middle of a sentence.
const LINE_WRAP_PATTERN = /(?<![.:])\n(?=[a-z]{2}|a )/g;

interface PassageProps {
  text: string;
  question: string;
  isMarkdown?: boolean;
  /** The button that opens the source. */
  action: ReactNode;
}

/** The text that the assistant was given, with the terms of `question` highlighted. */
export function Passage({ text, question, isMarkdown, action }: PassageProps): ReactNode {
  const styles = useStyles();
  const isShortScreen = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;
  const renderText = useCallback(
    (run: string) => <HighlightedTerms text={run} query={question} />,
    [question],
  );
  if (text === '') return action;
  const isShort = text.length <= MAX_VISIBLE_LENGTH[isShortScreen ? 'shortScreen' : 'regularScreen'];
  return (
    <>
      {!isShort && action}
      <View style={styles.box}>
        {isMarkdown ? (
          <Markdown text={text} renderText={renderText} />
        ) : (
          text
            .split('\n\n')
            .map((paragraph, index) => (
              <Text key={index}>{renderText(paragraph.replace(LINE_WRAP_PATTERN, ' '))}</Text>
            ))
        )}
      </View>
      {isShort && action}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  box: { gap: SPACING.sm, padding: 14, borderRadius: RADIUS.input, backgroundColor: colors.surfaceVariant },
}));
