import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/layout';
import { lexMarkdown, splitMarkdownBlocks } from '../../services/markdown/lexMarkdown';
import { MarkdownBlocks } from './MarkdownBlocks';
import { TextRendererContext, type TextRenderer } from './MarkdownText';

interface MarkdownProps {
  text: string;
  /** Decorates each run of text. A new function renders every block again, so keep it stable. */
  renderText?: TextRenderer;
}

/** When `text` grows, only its last block is lexed and rendered again. */
export const Markdown = memo(function Markdown({ text, renderText }: MarkdownProps): ReactNode {
  return (
    <TextRendererContext value={renderText}>
      <View style={styles.container}>
        {splitMarkdownBlocks(text).map((source, index) => (
          <TopLevelBlock key={index} source={source.trimEnd()} isFirst={index === 0} />
        ))}
      </View>
    </TextRendererContext>
  );
});

interface TopLevelBlockProps {
  source: string;
  isFirst: boolean;
}

const TopLevelBlock = memo(function TopLevelBlock({ source, isFirst }: TopLevelBlockProps): ReactNode {
  return <MarkdownBlocks blocks={lexMarkdown(source)} isContinuation={!isFirst} />;
});

const styles = StyleSheet.create({ container: { gap: SPACING.sm } });
