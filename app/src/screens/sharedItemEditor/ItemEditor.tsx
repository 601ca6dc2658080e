import {
  MAX_CHECKLIST_ITEM_COUNT,
  MAX_ITEM_FILE_NAME_LENGTH,
  truncateText,
  type SharedItem,
} from '@primed/domain';
import { randomUUID } from 'expo-crypto';
import FilePen from 'lucide-react-native/icons/file-pen';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FormLayout } from '../../components/FormLayout';
import { SegmentedControl } from '../../components/SegmentedControl';
import { showToast } from '../../components/toasts';
import {
  getAutosaveId,
  type BaseVersion,
  type EditTarget,
  type ItemAutosave,
} from '../../database/itemAutosaves';
import type { LocalItem } from '../../database/sharedItemsView';
import { useLocalMutation } from '../../hooks/useLocalMutation';
import { createFormResolver } from '../../services/formResolver';
import { playSuccessHaptic } from '../../services/haptics';
import {
  convertFormToContent,
  createItemForm,
  hasTooManySteps,
  itemFormSchema,
  type Attachment,
  type ItemForm,
} from '../../services/sharedItems/itemForm';
import { saveItemForm } from '../../services/sharedItems/saveItemForm';
import { useIsOnline } from '../../store/connectivityStore';
import { useDocumentPicker, type ImportedFile } from '../files/useDocumentPicker';
import { ItemContent, ItemHeading } from '../sharedItem/ItemContent';
import { formatAuthor } from '../sharedItem/itemText';
import { ItemFields } from './ItemFields';
import { MarkdownToolbar } from './MarkdownToolbar';
import { useAutosave } from './useAutosave';
import { useTextFormatting } from './useTextFormatting';

const MODES = ['write', 'preview'] as const;
type Mode = (typeof MODES)[number];

interface ItemEditorProps {
  target: EditTarget;
  /** Read once into the form: a sync that changes or deletes the item keeps what the user typed. */
  localItem: LocalItem | null;
  autosave: ItemAutosave | null;
}

export function ItemEditor({ target, localItem, autosave }: ItemEditorProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [mode, setMode] = useState<Mode>('write');
  const [unusedId] = useState(randomUUID);
  const [{ baseVersion, form: initialValues }] = useState(
    () => autosave ?? createInitialState(target, localItem),
  );
  const form = useForm<ItemForm>({
    defaultValues: initialValues,
    resolver: createFormResolver(itemFormSchema),
  });
  const formatting = useTextFormatting(form);
  const { hasUnsavedEdits, closeEditor } = useAutosave(form, {
    target,
    baseVersion,
    isRestored: autosave !== null,
  });
  const save = useLocalMutation(saveItemForm);
  const picker = useDocumentPicker({
    recoveryKey: getAutosaveId(target),
    onPick: (file) => form.setValue('attachment', convertToAttachment(file)),
  });
  const serverItem = localItem?.serverItem;

  function changeMode(newMode: Mode): void {
    formatting.deactivateField();
    setMode(newMode);
  }

  function handleSaved(): void {
    playSuccessHaptic();
    showToast(t(isOnline ? 'sharedItem.editor.saved' : 'sharedItem.editor.savedOffline'));
    closeEditor();
  }

  function saveValues(values: ItemForm): void {
    // Saving without a change would flag the item as updated for the whole team.
    if (!hasUnsavedEdits && serverItem && !localItem.edit) closeEditor();
    else save.mutate({ ...target, unusedId, form: values }, { onSuccess: handleSaved });
  }

  function showErrors(): void {
    setMode('write');
    // This error has no field that could take the focus and scroll into view.
    if (hasTooManySteps(form.getValues('steps'))) {
      showToast(t('sharedItem.editor.errors.tooManySteps', { limit: MAX_CHECKLIST_ITEM_COUNT }), 'error');
    }
  }

  const saveProps = {
    label: t('common.save'),
    isDisabled: picker.isProcessing,
    isLoading: save.isPending || save.isSuccess,
    onPress: form.handleSubmit(saveValues, showErrors),
  };
  const footer = formatting.activeField ? (
    <MarkdownToolbar
      control={form.control}
      name={formatting.activeField}
      formatting={formatting}
      saveProps={saveProps}
    />
  ) : (
    <Button {...saveProps} />
  );
  return (
    <FormLayout footer={footer}>
      <SegmentedControl
        label={t('sharedItem.editor.mode')}
        options={MODES.map((value) => ({ value, label: t(`sharedItem.editor.${value}`) }))}
        value={mode}
        onChange={changeMode}
      />
      {autosave && <Banner icon={FilePen} tone="accent" message={t('sharedItem.autosave.restored')} />}
      {serverItem && baseVersion && isSuperseded(baseVersion, serverItem) && (
        <Banner
          icon={TriangleAlert}
          message={t('sharedItem.editor.outdated', {
            version: serverItem.version,
            author: formatAuthor(serverItem.updatedByName),
          })}
        />
      )}
      {mode === 'write' ? (
        <ItemFields
          control={form.control}
          initialValues={initialValues}
          formatting={formatting}
          picker={picker}
        />
      ) : (
        <ItemPreview values={form.getValues()} />
      )}
    </FormLayout>
  );
}

function ItemPreview({ values }: { values: ItemForm }): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ItemHeading title={values.title.trim() || t('sharedItem.editor.untitled')} />
      <ItemContent
        content={{ kind: values.kind, ...convertFormToContent(values) }}
        attachment={values.attachment}
      />
    </>
  );
}

/** Prefers a rejected save to the server's version, because the next save replaces that draft. */
function createInitialState({ kind }: EditTarget, localItem: LocalItem | null): Omit<ItemAutosave, 'target'> {
  const item = localItem?.edit?.isDeletion === false ? localItem.edit.item : (localItem?.item ?? null);
  return {
    baseVersion: item && { version: item.version, updatedAt: item.updatedAt },
    form: createItemForm(kind, item, randomUUID),
  };
}

/** An equal `updatedAt` means that the newer version is `base` itself, a queued save that has synced since. */
function isSuperseded(base: BaseVersion, serverItem: SharedItem): boolean {
  return serverItem.version !== base.version && serverItem.updatedAt !== base.updatedAt;
}

function convertToAttachment({ url, fileName, mimeType, sizeBytes }: ImportedFile): Attachment {
  return {
    fileUrl: url,
    fileName: truncateText(fileName, MAX_ITEM_FILE_NAME_LENGTH),
    mimeType,
    sizeBytes,
    pageCount: null,
  };
}
