import type { CaseFields } from '@primed/domain';
import { useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { CaseFormValues } from './caseFormValues';

// Longer than the pause between two keys, so the "3" of a temperature of 32 shows no error.
const ERROR_DELAY_MS = 700;

/**
 * After a change, clears corrected errors at once and shows new ones when typing pauses. The `delayError`
 * option of `useForm` has one timer for all fields, so typing in the next field cancels a pending error.
 */
export function useDelayedValidation(form: UseFormReturn<CaseFormValues, unknown, CaseFields>): void {
  const { getFieldState, trigger, watch } = form;
  useEffect(() => {
    let timeoutId: ReturnType<typeof setTimeout> | undefined;
    const subscription = watch((values) => {
      const names = Object.keys(values) as (keyof CaseFormValues)[];
      const invalidNames = names.filter((name) => getFieldState(name).invalid);
      if (invalidNames.length > 0) void trigger(invalidNames);
      clearTimeout(timeoutId);
      timeoutId = setTimeout(() => void trigger(), ERROR_DELAY_MS);
    });
    return () => {
      subscription.unsubscribe();
      clearTimeout(timeoutId);
    };
  }, [getFieldState, trigger, watch]);
}
