import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RADIUS, SPACING } from '../../constants/layout';
import { createStyles } from '../../constants/theme';
import type { Block, ListItem } from '../../services/markdown/syntaxTree';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { MarkdownTable } from './MarkdownTable';
import { MarkdownText } from './MarkdownText';

interface MarkdownBlocksProps {
  blocks: Block[];
  /** True if other blocks precede `blocks` in the same container. */
  isContinuation?: boolean;
}

/** Renders `blocks` as siblings. The parent sets the gap between them. */
export function MarkdownBlocks({ blocks, isContinuation = false }: MarkdownBlocksProps): ReactNode {
  return blocks.map((block, index) => (
    <MarkdownBlock key={index} block={block} isFirst={index === 0 && !isContinuation} />
  ));
}

function MarkdownBlock({ block, isFirst }: { block: Block; isFirst: boolean }): ReactNode {
  const styles = useStyles();
  switch (block.type) {
    case 'paragraph':
      return <MarkdownText spans={block.spans} />;
    case 'heading':
      return (
        <MarkdownText
          role="heading"
          spans={block.spans}
          variant={block.level <= 2 ? 'title' : 'bodyStrong'}
          style={!isFirst && styles.heading}
        />
      );
    case 'list':
      return (
        <View role="list" style={styles.list}>
          {block.items.map((item, index) => (
            <MarkdownListItem key={index} item={item} />
          ))}
        </View>
      );
    case 'quote':
      return (
        <View style={styles.quote}>
          <MarkdownBlocks blocks={block.blocks} />
        </View>
      );
    case 'code':
      return (
        <View style={styles.code}>
          <MarkdownText spans={[{ text: block.text, isCode: true }]} variant="caption" />
        </View>
      );
    case 'table':
      return <MarkdownTable header={block.header} rows={block.rows} />;
    case 'rule':
      return <View style={styles.rule} />;
  }
}

const MarkdownListItem = memo(
  function MarkdownListItem({ item }: { item: ListItem }): ReactNode {
    const styles = useStyles();
    return (
      <View role="listitem" style={styles.item}>
        <ListMarker item={item} />
        <View style={styles.itemContent}>
          <MarkdownBlocks blocks={item.blocks} />
        </View>
      </View>
    );
  },
  (previous, next) => previous.item.source === next.item.source,
);

function ListMarker({ item: { marker, isChecked } }: { item: ListItem }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  if (marker === undefined && isChecked === undefined) {
    return (
      <Text aria-hidden style={styles.bullet}>
        •
      </Text>
    );
  }
  return (
    <>
      {marker !== undefined && <Text isTabular>{marker}</Text>}
      {isChecked !== undefined && (
        <View
          accessible
          role="img"
          aria-label={t(isChecked ? 'sources.markdown.checked' : 'sources.markdown.unchecked')}
          style={styles.checkbox}
        >
          <Icon icon={isChecked ? SquareCheck : Square} size={16} color={isChecked ? 'accent' : undefined} />
        </View>
      )}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  heading: { marginTop: SPACING.sm },
  list: { gap: SPACING.xs },
  item: { flexDirection: 'row', alignItems: 'flex-start', gap: 6 },
  itemContent: { flex: 1, gap: SPACING.xs },
  bullet: { minWidth: 12 },
  checkbox: { paddingTop: 3 },
  quote: { gap: SPACING.sm, paddingLeft: SPACING.md, borderLeftWidth: 3, borderLeftColor: colors.primary },
  code: { padding: SPACING.md, borderRadius: RADIUS.input, backgroundColor: colors.surfaceVariant },
  rule: { height: 1, marginVertical: SPACING.xs, backgroundColor: colors.outline },
}));
