import type { CaseFields, CaseIssueCode, CaseRole, ProcedureType } from '../caseEntry';

export type CaseField = keyof CaseFields;
export type DateOrder = 'monthFirst' | 'dayFirst' | 'yearFirst';
export type ColumnUnit = 'hours' | 'seconds' | 'minutesAndSeconds' | 'fahrenheit';

export const ECMO_TYPE_CHOICES = ['ECMO_VA', 'ECMO_VV', 'other'] as const;

export interface CaseFileOptions {
  /** The latest allowed case date, as `YYYY-MM-DD`. Defaults to the local date. */
  today?: string;
  /** Overrides of the proposed fields, by column index. Null leaves the column out. */
  mapping?: Record<number, CaseField | null>;
  dateOrder?: DateOrder;
  defaultProcedureType?: ProcedureType;
  defaultRole?: CaseRole;
  /** The type of the rows that name ECMO without VA or VV. */
  ecmoType?: (typeof ECMO_TYPE_CHOICES)[number];
}

export interface CaseFileColumn {
  index: number;
  header: string;
  sampleValues: string[];
  proposedField: CaseField | null;
  /** The field after `options.mapping`. No two columns have the same one. */
  field: CaseField | null;
  /** The unit in the header, if values are converted from it. */
  unit: ColumnUnit | null;
  isPatientIdentifier: boolean;
}

export interface DateOrderExample {
  exampleValue: string;
  /** What `exampleValue` means in each possible order. `date` is null if it is invalid in that order. */
  choices: { dateOrder: DateOrder; date: string | null }[];
}

/** `kind` is the name of the option that answers the question. `rowCount` rows wait for it. */
export type CaseFileQuestion =
  | ({ kind: 'dateOrder'; rowCount: number } & DateOrderExample)
  | { kind: 'defaultProcedureType' | 'defaultRole' | 'ecmoType'; rowCount: number };

export type RowErrorCode =
  | CaseIssueCode
  | 'date_missing'
  | 'procedure_type_unknown'
  | 'role_unknown'
  | 'credit_unknown'
  | 'flag_invalid'
  | 'clock_time'
  | 'number_ambiguous'
  | 'extra_cells'
  | 'broken_quoting';

export interface CaseFileRowError {
  /** The 1-based row that a spreadsheet shows. A row has one error for each invalid field. */
  rowNumber: number;
  /** Null for `extra_cells` and `broken_quoting`, which concern the whole row. */
  field: CaseField | null;
  value: string;
  code: RowErrorCode;
}

export interface IgnoredRow {
  rowNumber: number;
  reason: 'title' | 'total' | 'repeatedHeader' | 'unfilled';
  text: string;
}

export type CaseFileErrorCode =
  | 'file_too_large'
  | 'too_many_rows'
  | 'not_utf8'
  | 'workbook'
  | 'empty'
  | 'no_header'
  | 'header_changed'
  | 'broken_quoting';

export interface CaseFileError {
  code: CaseFileErrorCode;
  message: string;
  /** Set for `header_changed` and `broken_quoting`. */
  rowNumber: number | null;
}

/** Each non-blank row besides the header is in one of `cases`, `rowErrors`, `pendingRowNumbers` and `ignoredRows`. */
export interface CaseFileResult {
  cases: CaseFields[];
  rowErrors: CaseFileRowError[];
  /** The rows that wait for an answer to one of `questions`. */
  pendingRowNumbers: number[];
  ignoredRows: IgnoredRow[];
  columns: CaseFileColumn[];
  questions: CaseFileQuestion[];
  /** If set, every list is empty. */
  fileError: CaseFileError | null;
}
