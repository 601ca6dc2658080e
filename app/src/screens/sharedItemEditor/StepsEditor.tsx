import { MAX_CHECKLIST_ITEM_COUNT } from '@primed/domain';
import { randomUUID } from 'expo-crypto';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useCallback, useState, type ReactNode } from 'react';
import { useFieldArray, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FieldError } from '../../components/Field';
import { Section } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { SPACING } from '../../constants/layout';
import type { ItemForm } from '../../services/sharedItems/itemForm';
import { StepField } from './StepField';

export const StepsEditor = memo(function StepsEditor({ control }: { control: Control<ItemForm> }): ReactNode {
  const { t } = useTranslation();
  const { fields, insert, move, remove, replace } = useFieldArray({ control, name: 'steps' });
  const [activeStepId, setActiveStepId] = useState<string>();

  const insertSteps = useCallback(
    (index: number, texts: string[]) => {
      insert(index, texts.map(createStep), { focusName: `steps.${index + texts.length - 1}.text` });
    },
    [insert],
  );

  function removeStep(index: number): void {
    if (fields.length > 1) remove(index);
    else replace([createStep('')]);
  }

  return (
    <Section title={t('sharedItem.checklist.steps')}>
      <Card style={styles.card}>
        {fields.map(({ id, stepId }, index) => (
          <StepField
            key={id}
            control={control}
            rowIndex={index}
            stepId={stepId}
            actions={
              stepId === activeStepId
                ? {
                    rowCount: fields.length,
                    onMove: (toIndex) => move(index, toIndex),
                    onRemove: () => removeStep(index),
                  }
                : undefined
            }
            onFocus={setActiveStepId}
            onInsertSteps={insertSteps}
          />
        ))}
        {fields.length > MAX_CHECKLIST_ITEM_COUNT && (
          <FieldError
            message={t('sharedItem.editor.errors.tooManySteps', { limit: MAX_CHECKLIST_ITEM_COUNT })}
          />
        )}
        <Button
          isCompact
          variant="tonal"
          icon={Plus}
          label={t('sharedItem.editor.steps.add')}
          isDisabled={fields.length >= MAX_CHECKLIST_ITEM_COUNT}
          onPress={() => insertSteps(fields.length, [''])}
        />
        <Text variant="caption" color="textSecondary">
          {t('sharedItem.editor.steps.hint')}
        </Text>
      </Card>
    </Section>
  );
});

function createStep(text: string): ItemForm['steps'][number] {
  return { stepId: randomUUID(), text };
}

const styles = StyleSheet.create({ card: { gap: SPACING.sm } });
