import type { CaseFields } from '../caseEntry';
import { formatCaseRow } from './formatCaseFile';

/** Two cases are equal if they export to the same row, so ids and timestamps do not matter. */
function getCaseKey(fields: CaseFields): string {
  return JSON.stringify(formatCaseRow(fields));
}

/** Returns the multiset difference: each of `existingCases` cancels one equal case of `importedCases`. */
export function selectNewCases(importedCases: CaseFields[], existingCases: CaseFields[]): CaseFields[] {
  const unmatchedCounts = new Map<string, number>();
  for (const key of existingCases.map(getCaseKey))
    unmatchedCounts.set(key, (unmatchedCounts.get(key) ?? 0) + 1);

  const existingDates = new Set(existingCases.map(({ date }) => date));
  return importedCases.filter((fields) => {
    // Most files hold earlier years, whose cases need no key.
    if (!existingDates.has(fields.date)) return true;
    const key = getCaseKey(fields);
    const unmatchedCount = unmatchedCounts.get(key) ?? 0;
    if (unmatchedCount > 0) unmatchedCounts.set(key, unmatchedCount - 1);
    return unmatchedCount === 0;
  });
}
