import type { SharedItem } from '@primed/domain';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RowGroup } from '../../components/Card';
import { Markdown } from '../../components/markdown/Markdown';
import { MarkdownBlocks } from '../../components/markdown/MarkdownBlocks';
import { Text } from '../../components/Text';
import { SPACING } from '../../constants/layout';
import { lexMarkdown } from '../../services/markdown/lexMarkdown';
import { isTableKind, type Attachment } from '../../services/sharedItems/itemForm';
import { AttachmentRow } from './AttachmentRow';
import { StepList } from './StepList';
import { TableCard } from './TableCard';

interface ItemContentProps {
  content: Pick<SharedItem, 'kind' | 'body' | 'items'>;
  attachment: Attachment | null;
}

/** The body, steps and attachment of an item, a past version or a preview. The parent spaces them. */
export function ItemContent({ content: { kind, body, items }, attachment }: ItemContentProps): ReactNode {
  const { t } = useTranslation();
  const hasBody = body.trim() !== '';
  if (!hasBody && !items?.length && !attachment?.fileUrl) {
    return <Text color="textSecondary">{t('sharedItem.noContent')}</Text>;
  }
  return (
    <>
      {hasBody && (
        <View style={styles.body}>
          {isTableKind(kind) ? (
            <TableBody body={body} isSchedule={kind === 'schedule'} />
          ) : (
            <Markdown text={body} />
          )}
        </View>
      )}
      {items?.length ? <StepList steps={items} /> : null}
      {attachment?.fileUrl ? (
        <RowGroup>
          <AttachmentRow attachment={attachment} />
        </RowGroup>
      ) : null}
    </>
  );
}

export function ItemHeading({ title, byline }: { title: string; byline?: string }): ReactNode {
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="screenTitle">
        {title}
      </Text>
      {byline ? (
        <Text variant="caption" color="textSecondary">
          {byline}
        </Text>
      ) : null}
    </View>
  );
}

function TableBody({ body, isSchedule }: { body: string; isSchedule: boolean }): ReactNode {
  const blocks = useMemo(() => lexMarkdown(body), [body]);
  return blocks.map((block, index) =>
    block.type === 'table' && block.rows.length > 0 ? (
      <TableCard key={index} table={block} isSchedule={isSchedule} />
    ) : (
      <MarkdownBlocks key={index} blocks={[block]} isContinuation={index > 0} />
    ),
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.xs },
  body: { gap: SPACING.md, paddingVertical: SPACING.xs },
});
