import { createContext, use, type ReactNode } from 'react';
import { Text as NativeText, Platform } from 'react-native';
import { createStyles } from '../../constants/theme';
import { FONTS } from '../../constants/typography';
import type { Span } from '../../services/markdown/syntaxTree';
import { Text, type TextProps } from '../Text';
import { openWebPage } from './openWebPage';

/** Returns content that is valid inside a Text. */
export type TextRenderer = (text: string) => ReactNode;

export const TextRendererContext = createContext<TextRenderer | undefined>(undefined);

interface MarkdownTextProps extends Omit<TextProps, 'children'> {
  spans: Span[];
}

export function MarkdownText({ spans, ...props }: MarkdownTextProps): ReactNode {
  const styles = useStyles();
  const renderText = use(TextRendererContext) ?? ((text) => text);
  return (
    <Text {...props}>
      {spans.map(({ text, url, isBold, isItalic, isCode, isStrikethrough }, index) => (
        <NativeText
          key={index}
          role={url ? 'link' : undefined}
          style={[
            isItalic && styles.italic,
            isBold && styles.bold,
            isCode && styles.code,
            url !== undefined && styles.link,
            isStrikethrough && styles.strikethrough,
          ]}
          onPress={url ? () => openWebPage(url) : undefined}
        >
          {renderText(insertNoBreakSpaces(text))}
        </NativeText>
      ))}
    </Text>
  );
}

/** Prevents a line break inside a temperature such as "30 °C". */
function insertNoBreakSpaces(text: string): string {
  return text.replaceAll(' °', '\u00a0°');
}

const useStyles = createStyles((colors) => ({
  bold: { fontFamily: FONTS.semibold },
  italic: { fontFamily: FONTS.italic },
  code: {
    fontFamily: Platform.select({ ios: 'Menlo', default: 'monospace' }),
    fontSize: 13,
    backgroundColor: colors.surfaceVariant,
  },
  link: { color: colors.accent, textDecorationLine: 'underline' },
  strikethrough: { color: colors.textSecondary, textDecorationLine: 'line-through' },
}));
