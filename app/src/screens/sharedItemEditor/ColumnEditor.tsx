import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { Section } from '../../components/SectionHeader';
import { SPACING } from '../../constants/layout';
import type { Table } from '../../services/sharedItems/markdownTable';
import { escapeCell } from '../../services/sharedItems/tableCells';
import { addColumn, moveColumn, removeColumn, renameColumn } from '../../services/sharedItems/tableEdits';
import { confirmAction, promptText, showActionSheet, type Action } from '../../store/overlayStore';
import { formatColumnName } from './tableText';

const MAX_COLUMN_NAME_LENGTH = 40;

export function ColumnEditor({ table, onChange }: { table: Table; onChange(table: Table): void }): ReactNode {
  const { t } = useTranslation();
  const columnNames = table.header.map(formatColumnName);
  const nameField = {
    fieldLabel: t('sharedItem.editor.table.columnName'),
    maxLength: MAX_COLUMN_NAME_LENGTH,
  };

  function promptNewColumn(): void {
    promptText({
      ...nameField,
      title: t('sharedItem.editor.table.addColumn'),
      message: t('sharedItem.editor.table.columnHint'),
      confirmLabel: t('sharedItem.editor.add'),
      onSubmit: async (name) => onChange(addColumn(table, escapeCell(name))),
    });
  }

  function promptRename(name: string, index: number): void {
    promptText({
      ...nameField,
      title: t('sharedItem.editor.table.renameColumn'),
      initialValue: name,
      confirmLabel: t('common.rename'),
      onSubmit: async (newName) => onChange(renameColumn(table, index, escapeCell(newName))),
    });
  }

  async function confirmRemoval(name: string, index: number): Promise<void> {
    const isConfirmed =
      table.rows.every((cells) => !cells[index]) ||
      (await confirmAction({
        title: t('sharedItem.editor.removeTitle', { name }),
        message: t('sharedItem.editor.table.removeColumnMessage'),
        confirmLabel: t('sharedItem.editor.remove'),
        isDestructive: true,
      }));
    if (isConfirmed) onChange(removeColumn(table, index));
  }

  function openColumnMenu(name: string, index: number): void {
    const actions: (Action | false)[] = [
      { icon: Pencil, label: t('common.rename'), onPress: () => promptRename(name, index) },
      index > 0 && {
        icon: ArrowLeft,
        label: t('sharedItem.editor.table.moveEarlier'),
        onPress: () => onChange(moveColumn(table, index, index - 1)),
      },
      index < columnNames.length - 1 && {
        icon: ArrowRight,
        label: t('sharedItem.editor.table.moveLater'),
        onPress: () => onChange(moveColumn(table, index, index + 1)),
      },
      columnNames.length > 1 && {
        icon: Trash,
        label: t('sharedItem.editor.remove'),
        isDestructive: true,
        onPress: () => confirmRemoval(name, index),
      },
    ];
    showActionSheet({ title: name, actions: actions.filter((action) => action !== false) });
  }

  return (
    <Section title={t('sharedItem.editor.table.columns')}>
      <View style={styles.chips}>
        {columnNames.map((name, index) => (
          <Chip
            key={index}
            hasMenu
            label={name}
            accessibilityLabel={t('sharedItem.editor.table.columnLabel', { name })}
            onPress={() => openColumnMenu(name, index)}
          />
        ))}
        <Chip icon={Plus} label={t('sharedItem.editor.table.addColumn')} onPress={promptNewColumn} />
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
