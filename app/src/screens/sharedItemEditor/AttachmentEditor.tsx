import Paperclip from 'lucide-react-native/icons/paperclip';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { RowGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Section } from '../../components/SectionHeader';
import type { ItemForm } from '../../services/sharedItems/itemForm';
import { showActionSheet } from '../../store/overlayStore';
import type { DocumentPicker } from '../files/useDocumentPicker';
import { AttachmentRow } from '../sharedItem/AttachmentRow';

interface AttachmentEditorProps {
  control: Control<ItemForm>;
  picker: DocumentPicker;
}

export function AttachmentEditor({ control, picker }: AttachmentEditorProps): ReactNode {
  const { t } = useTranslation();
  const { value: attachment, onChange } = useController({ control, name: 'attachment' }).field;

  function openPicker(): void {
    showActionSheet({ title: t('sharedItem.editor.attach'), actions: picker.actions });
  }

  return (
    <>
      <Section title={t('sharedItem.editor.attachment')}>
        {attachment ? (
          <RowGroup>
            <AttachmentRow attachment={attachment} />
            <View style={styles.buttons}>
              <Button
                isCompact
                variant="text"
                label={t('sharedItem.editor.replaceAttachment')}
                isLoading={picker.isProcessing}
                style={styles.button}
                onPress={openPicker}
              />
              <Button
                isCompact
                variant="destructiveText"
                label={t('sharedItem.editor.removeAttachment')}
                style={styles.button}
                onPress={() => onChange(null)}
              />
            </View>
          </RowGroup>
        ) : (
          <RowGroup>
            <ListRow
              icon={Paperclip}
              title={t('sharedItem.editor.attach')}
              subtitle={t('sharedItem.editor.attachHint')}
              trailing={picker.isProcessing ? <ActivityIndicator aria-hidden /> : undefined}
              aria-busy={picker.isProcessing}
              onPress={openPicker}
            />
          </RowGroup>
        )}
      </Section>
      {picker.banner}
    </>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row' }, button: { flex: 1 } });
