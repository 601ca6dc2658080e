import type { CaseFields, CaseFileResult, CaseFileRowError, IgnoredRow } from '@primed/domain';
import { findNewCases } from '../../database/importCases';
import type { Reader } from '../../database/localDatabase';

interface InvalidRow {
  rowNumber: number;
  errors: CaseFileRowError[];
}

export interface ImportPreview {
  /** `newCases` and `duplicateCases`, in the file's order. */
  validCases: CaseFields[];
  newCases: CaseFields[];
  duplicateCases: CaseFields[];
  invalidRows: InvalidRow[];
  ignoredRows: IgnoredRow[];
}

export const PREVIEW_CATEGORIES = ['newCases', 'duplicateCases', 'invalidRows', 'ignoredRows'] as const;
export type PreviewCategory = (typeof PREVIEW_CATEGORIES)[number];
export type PreviewRow = ImportPreview[PreviewCategory][number];

/** Sorts the rows of `result`, whose questions must all be answered, by what an import does with them. */
export async function createImportPreview(reader: Reader, result: CaseFileResult): Promise<ImportPreview> {
  const newCases = await findNewCases(reader, result.cases);
  const newCaseSet = new Set(newCases);
  return {
    validCases: result.cases,
    newCases,
    duplicateCases: result.cases.filter((fields) => !newCaseSet.has(fields)),
    invalidRows: groupErrorsByRow(result.rowErrors),
    ignoredRows: result.ignoredRows,
  };
}

function groupErrorsByRow(sortedErrors: CaseFileRowError[]): InvalidRow[] {
  const rows: InvalidRow[] = [];
  for (const error of sortedErrors) {
    const lastRow = rows.at(-1);
    if (lastRow?.rowNumber === error.rowNumber) lastRow.errors.push(error);
    else rows.push({ rowNumber: error.rowNumber, errors: [error] });
  }
  return rows;
}
