import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardSegment } from '../../components/Card';
import { FormFooter } from '../../components/FormLayout';
import { ListRow } from '../../components/ListRow';
import { VirtualList } from '../../components/VirtualList';
import { SPACING } from '../../constants/layout';
import type { PreviewRow } from './importPreview';
import { describePreviewRow } from './importText';

interface RowListLayoutProps {
  rows: PreviewRow[];
  footer: ReactNode;
  /** Scrolls with the list, above its first row. */
  children: ReactNode;
}

/** A step whose body is a virtualized list of the file's rows. */
export function RowListLayout({ rows, footer, children }: RowListLayoutProps): ReactNode {
  return (
    <>
      <VirtualList
        data={rows}
        contentContainerStyle={styles.content}
        ListHeaderComponent={<View style={styles.header}>{children}</View>}
        renderItem={({ item, index }) => {
          const { title, lines } = describePreviewRow(item);
          return (
            <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
              <ListRow title={title} subtitle={lines.join('\n')} subtitleLineCount={0} />
            </CardSegment>
          );
        }}
      />
      <FormFooter>{footer}</FormFooter>
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  header: { gap: SPACING.md, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
});
