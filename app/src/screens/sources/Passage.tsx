import { useCallback, type ReactNode } from 'react';
import { View } from 'react-native';
import { Markdown } from '../../components/markdown/Markdown';
import { Text } from '../../components/Text';
import { RADIUS, SPACING } from '../../constants/layout';
import { createStyles } from '../../constants/theme';
import { HighlightedTerms } from './HighlightedTerms';

/** Above this length the action precedes the passage, which would push it off a small screen. */
const SHORT_PASSAGE_LENGTH = 240;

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
  const renderText = useCallback(
    (run: string) => <HighlightedTerms text={run} query={question} />,
    [question],
  );
  if (text === '') return action;
  const isShort = text.length <= SHORT_PASSAGE_LENGTH;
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
