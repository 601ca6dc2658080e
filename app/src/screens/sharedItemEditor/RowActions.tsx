import { truncateText } from '@primed/domain';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ListPlus from 'lucide-react-native/icons/list-plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { playSelectionHaptic } from '../../services/haptics';
import { confirmAction } from '../../store/overlayStore';

const MAX_QUOTED_LENGTH = 80;

export interface RowCallbacks {
  onMove(toIndex: number): void;
  onInsertBelow(): void;
  onRemove(): void;
}

interface RowActionsProps extends RowCallbacks {
  rowIndex: number;
  rowCount: number;
  /** What the row holds. Removing a row that holds anything needs a confirmation. */
  text: string;
}

/** The buttons of the checklist step or table row that is being edited. */
export function RowActions({
  rowIndex,
  rowCount,
  text,
  onMove,
  onInsertBelow,
  onRemove,
}: RowActionsProps): ReactNode {
  const { t } = useTranslation();

  function moveRow(offset: number): void {
    playSelectionHaptic();
    onMove(rowIndex + offset);
  }

  async function confirmRemoval(): Promise<void> {
    const isConfirmed =
      text.trim() === '' ||
      (await confirmAction({
        title: t('sharedItem.editor.removeTitle', { name: truncateText(text, MAX_QUOTED_LENGTH) }),
        confirmLabel: t('sharedItem.editor.remove'),
        isDestructive: true,
      }));
    if (isConfirmed) onRemove();
  }

  const iconProps = { size: 20, color: 'textSecondary' } as const;
  return (
    <View style={styles.buttons}>
      <IconButton
        {...iconProps}
        icon={ArrowUp}
        label={t('sharedItem.editor.moveUp')}
        isDisabled={rowIndex === 0}
        onPress={() => moveRow(-1)}
      />
      <IconButton
        {...iconProps}
        icon={ArrowDown}
        label={t('sharedItem.editor.moveDown')}
        isDisabled={rowIndex === rowCount - 1}
        onPress={() => moveRow(1)}
      />
      <IconButton
        {...iconProps}
        icon={ListPlus}
        label={t('sharedItem.editor.insertBelow')}
        onPress={onInsertBelow}
      />
      <IconButton
        {...iconProps}
        color="error"
        icon={Trash}
        label={t('sharedItem.editor.remove')}
        onPress={confirmRemoval}
      />
    </View>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', justifyContent: 'flex-end' } });
