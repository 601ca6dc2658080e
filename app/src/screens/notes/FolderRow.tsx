import type { FolderNode } from '@primed/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Folder from 'lucide-react-native/icons/folder';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { SIZE, SPACING } from '../../constants/layout';
import { formatCount } from '../../localization/formatters';
import { useAppNavigation } from '../../navigation/screenParams';

const INDENT_WIDTH = 22;

interface FolderRowProps {
  node: FolderNode;
  indentLevel: number;
  /** Leaves the width of a toggle free, which aligns a folder without children with the other rows. */
  reservesToggleSpace: boolean;
  isExpanded: boolean;
  onToggle(): void;
  onShowActions(): void;
}

export function FolderRow({
  node,
  indentLevel,
  reservesToggleSpace,
  isExpanded,
  onToggle,
  onShowActions,
}: FolderRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { name, noteCount } = node;
  const hasChildren = node.children.length > 0;

  function openFolder(): void {
    // The second tap of a double tap must not push the folder again.
    if (navigation.isFocused()) navigation.push('Folder', { folderId: node.id });
  }

  return (
    <View style={[styles.row, { paddingLeft: indentLevel * INDENT_WIDTH }]}>
      {hasChildren && (
        <IconButton
          icon={isExpanded ? ChevronDown : ChevronRight}
          size={16}
          color="textSecondary"
          label={t(isExpanded ? 'notes.folder.collapse' : 'notes.folder.expand', { name })}
          onPress={onToggle}
        />
      )}
      <Touchable
        aria-label={t('notes.folder.label', { name, count: noteCount })}
        style={[styles.folder, !hasChildren && (reservesToggleSpace ? styles.alignedLeaf : styles.leaf)]}
        onPress={openFolder}
        onLongPress={onShowActions}
      >
        <Icon icon={hasChildren && isExpanded ? FolderOpen : Folder} color="accent" />
        <Text variant="bodyStrong" numberOfLines={2} style={styles.name}>
          {name}
        </Text>
        <Text variant="caption" color="textSecondary" isTabular>
          {formatCount(noteCount)}
        </Text>
      </Touchable>
      <IconButton
        icon={Ellipsis}
        size={18}
        color="textSecondary"
        label={t('notes.folder.actions', { name })}
        onPress={onShowActions}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  folder: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: SIZE.input,
    paddingVertical: SPACING.sm,
  },
  leaf: { paddingLeft: SPACING.lg },
  alignedLeaf: { paddingLeft: SIZE.touchTarget },
  name: { flex: 1 },
});
