import { MAX_CASE_FILE_BYTES, MAX_CASE_FILE_ROW_COUNT } from './fileLimits';
import type { CaseFileErrorCode } from './types';

const MESSAGES: Record<CaseFileErrorCode, string> = {
  file_too_large: `The file exceeds ${MAX_CASE_FILE_BYTES / 1024 ** 2} MB. Split it into smaller files.`,
  too_many_rows: `The file exceeds ${MAX_CASE_FILE_ROW_COUNT} rows. Split it into smaller files.`,
  not_utf8: 'The file is not encoded as UTF-8. Save it as "CSV UTF-8".',
  workbook: 'The file is a spreadsheet workbook or an archive, not CSV. Save the sheet as "CSV UTF-8".',
  empty: 'The file has no data rows. Save the sheet that holds the cases as "CSV UTF-8".',
  no_header: 'The file has no header row. Add a row of column names, such as "Date", above the cases.',
  header_changed: 'This header differs from the first header. Save each table as its own file.',
  broken_quoting: 'A quotation mark opens a cell and is not closed in that row. Close or remove it.',
};

/** Aborts parsing. `parseCaseFile` converts it to `fileError`. */
export class InvalidFileError extends Error {
  readonly code: CaseFileErrorCode;
  readonly rowNumber: number | null;

  constructor(code: CaseFileErrorCode, rowNumber: number | null = null) {
    super(rowNumber === null ? MESSAGES[code] : `Row ${rowNumber}: ${MESSAGES[code]}`);
    this.code = code;
    this.rowNumber = rowNumber;
  }
}
