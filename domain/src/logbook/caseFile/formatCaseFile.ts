import Papa from 'papaparse';
import type { ActivityCredit, CaseFields, CaseRole, ProcedureType } from '../caseEntry';
import { formatTextCell } from './textCell';

const PROCEDURE_TYPE_LABELS: Record<ProcedureType, string> = {
  CPB: 'CPB',
  ECMO_VA: 'VA ECMO',
  ECMO_VV: 'VV ECMO',
  VAD: 'VAD',
  IABP: 'IABP',
  other: 'Other',
};
const ROLE_LABELS: Record<CaseRole, string> = { primary: 'Primary', assist: 'Assist', student: 'Student' };
const CREDIT_LABELS: Record<ActivityCredit, string> = {
  primary: 'Primary',
  secondary: 'Secondary',
  none: 'None',
};

type ExportColumn = [header: string, formatCell: (fields: CaseFields) => string | number | null];

// Keyed by field so that a field without a column is a type error.
const COLUMNS_BY_FIELD: Record<keyof CaseFields, ExportColumn> = {
  date: ['Date', ({ date }) => date],
  procedureType: ['Procedure type', ({ procedureType }) => PROCEDURE_TYPE_LABELS[procedureType]],
  role: ['Role', ({ role }) => ROLE_LABELS[role]],
  operationName: ['Operation', ({ operationName }) => formatTextCell(operationName ?? '')],
  hospital: ['Hospital', ({ hospital }) => formatTextCell(hospital ?? '')],
  surgeon: ['Surgeon', ({ surgeon }) => formatTextCell(surgeon ?? '')],
  cpbMinutes: ['CPB time (min)', ({ cpbMinutes }) => cpbMinutes],
  crossClampMinutes: ['Cross-clamp time (min)', ({ crossClampMinutes }) => crossClampMinutes],
  circArrestMinutes: ['Circulatory arrest time (min)', ({ circArrestMinutes }) => circArrestMinutes],
  lowestTempC: ['Lowest temperature (°C)', ({ lowestTempC }) => lowestTempC],
  cannulationSite: ['Cannulation site', ({ cannulationSite }) => formatTextCell(cannulationSite ?? '')],
  cardioplegia: ['Cardioplegia', ({ cardioplegia }) => formatTextCell(cardioplegia ?? '')],
  isPediatric: ['Pediatric', ({ isPediatric }) => (isPediatric ? 'Yes' : 'No')],
  isObserved: ['Observed', ({ isObserved }) => (isObserved ? 'Yes' : 'No')],
  activityCredit: [
    'Activity credit',
    ({ activityCredit }) => activityCredit && CREDIT_LABELS[activityCredit],
  ],
  caseRef: ['Case reference', ({ caseRef }) => formatTextCell(caseRef)],
  notes: ['Notes', ({ notes }) => formatTextCell(notes)],
};

const EXPORT_COLUMNS = Object.values(COLUMNS_BY_FIELD);

/** Every field of a case, in the order of the export's columns. */
export const CASE_FIELDS = Object.keys(COLUMNS_BY_FIELD) as (keyof CaseFields)[];
export const EXPORT_HEADERS = EXPORT_COLUMNS.map(([header]) => header);

export function formatCaseRow(fields: CaseFields): (string | number | null)[] {
  return EXPORT_COLUMNS.map(([, formatCell]) => formatCell(fields));
}

/** Formats `cases` as CSV in the given order. The byte order mark makes Excel decode it as UTF-8. */
export function formatCaseFile(cases: CaseFields[]): string {
  const rows = [EXPORT_HEADERS, ...cases.map(formatCaseRow)];
  // Some spreadsheets also split unquoted cells at semicolons and tabs.
  const csv = Papa.unparse(rows, { quotes: (cell) => /[;\t]/.test(cell) });
  return `${Papa.BYTE_ORDER_MARK}${csv}\r\n`;
}
