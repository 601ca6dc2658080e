import type { CaseFields } from '@primed/domain';
import type { SuggestedFieldName } from './caseFormValues';

const MAX_SUGGESTION_COUNT = 8;

/**
 * Lists the distinct values of the field `name` that contain `typedText`, in the order of `recentCases`.
 * Lists none once `typedText` is one of those values.
 */
export function listSuggestions(
  recentCases: CaseFields[],
  name: SuggestedFieldName,
  typedText: string,
): string[] {
  const values = recentCases.flatMap((fields) => fields[name] || []);
  if (values.includes(typedText)) return [];

  const searchText = typedText.trim().toLowerCase();
  const valuesByKey = new Map<string, string>();
  for (const value of values) {
    const key = value.toLowerCase();
    if (key.includes(searchText) && !valuesByKey.has(key)) valuesByKey.set(key, value);
  }
  return [...valuesByKey.values()].slice(0, MAX_SUGGESTION_COUNT);
}
