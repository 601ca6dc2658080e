import { MAX_ITEM_TITLE_LENGTH, supportsReviewDueDate } from '@primed/domain';
import type { ReactNode } from 'react';
import { Controller, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { DateField } from '../../components/DateField';
import { TextField } from '../../components/TextField';
import { SPACING } from '../../constants/layout';
import { isTableKind, type ItemForm } from '../../services/sharedItems/itemForm';
import type { DocumentPicker } from '../files/useDocumentPicker';
import { AttachmentEditor } from './AttachmentEditor';
import { MarkdownField } from './MarkdownField';
import { StepsEditor } from './StepsEditor';
import { TableEditor } from './TableEditor';
import type { TextFormatting } from './useTextFormatting';

const MIN_REVIEW_DATE = '2000-01-01';

interface ItemFieldsProps {
  control: Control<ItemForm>;
  initialValues: ItemForm;
  formatting: TextFormatting;
  picker: DocumentPicker;
}

export function ItemFields({ control, initialValues, formatting, picker }: ItemFieldsProps): ReactNode {
  const { t } = useTranslation();
  const { kind, introduction } = initialValues;
  const hasRows = kind === 'checklist' || isTableKind(kind);
  const markdownProps = { control, formatting };
  return (
    <>
      <Card>
        <Controller
          control={control}
          name="title"
          render={({ field, fieldState }) => (
            <TextField
              ref={field.ref}
              label={t('sharedItem.editor.title')}
              enterKeyHint="done"
              maxLength={MAX_ITEM_TITLE_LENGTH}
              error={fieldState.error && t('sharedItem.editor.errors.titleRequired')}
              value={field.value}
              onChangeText={field.onChange}
              onFocus={formatting.deactivateField}
            />
          )}
        />
        {introduction !== '' && (
          <MarkdownField {...markdownProps} name="introduction" label={t('sharedItem.editor.introduction')} />
        )}
        {!hasRows && (
          <MarkdownField {...markdownProps} isPrimary name="text" label={t('sharedItem.editor.body')} />
        )}
      </Card>
      {hasRows && (
        <>
          {/* The focus event of every step and cell input bubbles up to this view. */}
          <View style={styles.rows} onFocus={formatting.deactivateField}>
            {kind === 'checklist' ? (
              <StepsEditor control={control} />
            ) : (
              <TableEditor control={control} isSchedule={kind === 'schedule'} />
            )}
          </View>
          <Card>
            <MarkdownField {...markdownProps} name="text" label={t('sharedItem.editor.notes')} />
          </Card>
        </>
      )}
      <AttachmentEditor control={control} picker={picker} />
      {supportsReviewDueDate(kind) && (
        <Card>
          <Controller
            control={control}
            name="reviewDueDate"
            render={({ field }) => (
              <DateField
                label={t('sharedItem.editor.reviewDate')}
                hint={t('sharedItem.editor.reviewDateHint')}
                date={field.value}
                minDate={MIN_REVIEW_DATE}
                onChange={field.onChange}
                onClear={() => field.onChange(null)}
              />
            )}
          />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({ rows: { gap: SPACING.sm } });
