import {
  findFolder,
  flattenFolders,
  getChildPosition,
  type FolderNode,
  type FolderTree,
} from '@primed/domain';
import type { ListRenderItemInfo } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { CardSegment } from '../../components/Card';
import { SectionHeader } from '../../components/SectionHeader';
import { SyncRefreshControl } from '../../components/SyncRefreshControl';
import { VirtualList, type VirtualListRef } from '../../components/VirtualList';
import { FLOATING_BUTTON_CLEARANCE, SPACING } from '../../constants/layout';
import type { NoteSummary } from '../../database/notesList';
import { FolderRow } from './FolderRow';
import { NoteRow } from './NoteRow';
import { useFolderActions } from './useFolderActions';
import { useFolderExpansion } from './useFolderExpansion';
import { useNoteActions } from './useNoteActions';

type ListItem =
  | { section: 'folders'; id: string; node: FolderNode }
  | { section: 'notes' | 'results'; id: string; note: NoteSummary };

interface NoteListProps {
  tree: FolderTree;
  /** Undefined for the root. */
  folder?: FolderNode;
  notes: NoteSummary[];
  /** When not empty, `notes` are search results and no folders are shown. */
  searchText: string;
  /** Shown below the folders when `notes` is empty. */
  emptyState: ReactElement | null;
  onEndReached(): void;
}

/** The subfolders of `folder` as a tree, followed by `notes`. */
export function NoteList({
  tree,
  folder,
  notes,
  searchText,
  emptyState,
  onEndReached,
}: NoteListProps): ReactNode {
  const { t } = useTranslation();
  const listRef = useRef<VirtualListRef<ListItem>>(null);
  const { isExpanded, setExpanded } = useFolderExpansion(tree);
  const { showFolderActions } = useFolderActions({
    onCreate: (parent) => parent && setExpanded(parent, true),
  });
  const listNoteActions = useNoteActions(tree);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchText]);

  const nodes = searchText ? [] : flattenFolders(folder?.children ?? tree.roots, isExpanded);
  const hasNestedFolders = nodes.some((node) => node.children.length > 0);
  // `notes` and `tree` are read separately, so one of them can briefly be older than the other.
  const visibleNotes = searchText
    ? notes
    : notes.filter((note) => findFolder(tree, note.folderId) === folder);
  const items = [
    ...nodes.map((node): ListItem => ({ section: 'folders', id: node.id, node })),
    ...visibleNotes.map((note): ListItem => ({
      section: searchText ? 'results' : 'notes',
      id: note.id,
      note,
    })),
  ];

  function renderFolder(node: FolderNode): ReactNode {
    return (
      <FolderRow
        node={node}
        indentLevel={node.depth - getChildPosition(folder).depth}
        reservesToggleSpace={hasNestedFolders}
        isExpanded={isExpanded(node)}
        onToggle={() => setExpanded(node, !isExpanded(node))}
        onShowActions={() => showFolderActions(tree, node)}
      />
    );
  }

  function renderNote(note: NoteSummary): ReactNode {
    const folderName = searchText ? findFolder(tree, note.folderId)?.name : undefined;
    return (
      <NoteRow note={note} actions={listNoteActions(note)} searchText={searchText} folderName={folderName} />
    );
  }

  function renderItem({ item, index }: ListRenderItemInfo<ListItem>): ReactElement {
    const isFirst = items[index - 1]?.section !== item.section;
    return (
      <>
        {isFirst && <SectionHeader title={t(`notes.sections.${item.section}`)} />}
        <CardSegment isFirst={isFirst} isLast={items[index + 1]?.section !== item.section}>
          {item.section === 'folders' ? renderFolder(item.node) : renderNote(item.note)}
        </CardSegment>
      </>
    );
  }

  return (
    <VirtualList
      ref={listRef}
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.id}
      getItemType={(item) => item.section}
      refreshControl={<SyncRefreshControl />}
      contentContainerStyle={styles.content}
      ListFooterComponent={notes.length === 0 ? emptyState : null}
      ListFooterComponentStyle={styles.emptyState}
      onScrollBeginDrag={() => Keyboard.dismiss()}
      onEndReached={onEndReached}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  emptyState: { flexGrow: 1 },
});
