import { useEffect, useEffectEvent, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { deleteItemAutosave, writeItemAutosave, type ItemAutosave } from '../../database/itemAutosaves';
import { useDiscardConfirmation } from '../../hooks/useDiscardConfirmation';
import { useLocalMutation } from '../../hooks/useLocalMutation';
import type { ItemForm } from '../../services/sharedItems/itemForm';
import { useAccount } from '../../store/AuthContext';

interface AutosaveOptions extends Omit<ItemAutosave, 'form'> {
  /** True if the form's default values are from an autosave, and so are unsaved themselves. */
  isRestored: boolean;
}

interface Autosave {
  hasUnsavedEdits: boolean;
  /** Closes the screen without asking, for use after a save. */
  closeEditor(): void;
}

/**
 * Stores each change of `form` at once, because a phone kills an app without notice.
 * Closing the screen asks before it deletes them.
 */
export function useAutosave(
  form: UseFormReturn<ItemForm>,
  { target, baseVersion, isRestored }: AutosaveOptions,
): Autosave {
  const { database } = useAccount();
  const discard = useLocalMutation(deleteItemAutosave);
  const [initialJson] = useState(() => JSON.stringify(form.getValues()));
  const [hasUnsavedEdits, setHasUnsavedEdits] = useState(isRestored);
  const closeEditor = useDiscardConfirmation(hasUnsavedEdits, () => discard.mutate(target));

  const handleChange = useEffectEvent((values: ItemForm) => {
    const isUnsaved = isRestored || JSON.stringify(values) !== initialJson;
    setHasUnsavedEdits(isUnsaved);
    database
      .runTransaction((transaction) =>
        isUnsaved
          ? writeItemAutosave(transaction, { target, baseVersion, form: values })
          : deleteItemAutosave(transaction, target),
      )
      // The values stay in the form, and Save reports a storage failure.
      .catch(() => {});
  });
  useEffect(() => form.watch(() => handleChange(form.getValues())).unsubscribe, [form]);

  return { hasUnsavedEdits, closeEditor };
}
