import { useCallback, useEffect, useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { ItemForm } from '../../services/sharedItems/itemForm';
import { createCaret, type Selection, type TextState } from '../../services/sharedItems/textSelection';

export type MarkdownFieldName = 'introduction' | 'text';

/** The state that a MarkdownField shares with the MarkdownToolbar above the keyboard. */
export interface TextFormatting {
  activeField: MarkdownFieldName | null;
  selection: Selection;
  /** Set for one render after `applyEdit`. An input whose selection is always controlled loses fast keystrokes. */
  requestedSelection: Selection | undefined;
  activateField(name: MarkdownFieldName): void;
  deactivateField(): void;
  setSelection(selection: Selection): void;
  applyEdit(name: MarkdownFieldName, state: TextState): void;
}

export function useTextFormatting({ setValue, setFocus }: UseFormReturn<ItemForm>): TextFormatting {
  const [activeField, setActiveField] = useState<MarkdownFieldName | null>(null);
  const [selection, setSelection] = useState(createCaret(0));
  const [requestedSelection, setRequestedSelection] = useState<Selection>();
  const deactivateField = useCallback(() => setActiveField(null), []);

  useEffect(() => setRequestedSelection(undefined), [requestedSelection]);
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidHide', deactivateField);
    return () => subscription.remove();
  }, [deactivateField]);

  return {
    activeField,
    selection,
    requestedSelection,
    activateField: setActiveField,
    deactivateField,
    setSelection,
    applyEdit(name, state) {
      setValue(name, state.text);
      setSelection(state.selection);
      setRequestedSelection(state.selection);
      setFocus(name);
    },
  };
}
