import type { CaseRole, ProcedureType } from '@primed/domain';
import { buildMatchQuery } from '../services/textSearch';
import { countRows, type Page, type Reader } from './localDatabase';
import { selectRecords, type LocalRecord } from './records';

/** Inclusive `YYYY-MM-DD` dates. Null leaves that end open. */
export interface DateRange {
  startDate: string | null;
  endDate: string | null;
}

/** An omitted or null member matches every case. */
export interface CaseFilter extends Partial<DateRange> {
  caseId?: string;
  procedureType?: ProcedureType | null;
  searchText?: string;
}

export interface ProcedureCount {
  procedureType: ProcedureType;
  caseCount: number;
}

/** The cases of one procedure type, role and month. */
export interface CaseGroup extends ProcedureCount {
  role: CaseRole;
  /** `YYYY-MM`. */
  month: string;
  cpbMinutes: number;
  /** The number of cases with a CPB time above zero. */
  cpbCaseCount: number;
}

/** Lists the cases that match `filter`, newest first. */
export function listCases(reader: Reader, filter: CaseFilter, page: Page): Promise<LocalRecord<'case'>[]> {
  const { whereClause, parameters } = buildWhereClause(filter);
  // Without INDEXED BY, SQLite reads and sorts every match of a type or search before it returns one page.
  return selectRecords(
    reader,
    'case',
    `INDEXED BY cases_date ${whereClause} ORDER BY date DESC, created_at DESC LIMIT ? OFFSET ?`,
    [...parameters, page.limit, page.offset],
  );
}

/** Lists the cases within `range`, oldest first. Without `range`, lists every case. */
export function listCasesInRange(reader: Reader, range?: DateRange | null): Promise<LocalRecord<'case'>[]> {
  return selectRecords(reader, 'case', 'WHERE date BETWEEN ? AND ? ORDER BY date, created_at', [
    range?.startDate ?? '0000-01-01',
    range?.endDate ?? '9999-12-31',
  ]);
}

export async function findEarliestCaseDate(reader: Reader): Promise<string | null> {
  const [row] = await reader.selectRows<{ date: string | null }>('SELECT min(date) AS date FROM cases');
  return row?.date ?? null;
}

/** Returns the case that was entered last, whatever its date. */
export async function findLastCreatedCase(reader: Reader): Promise<LocalRecord<'case'> | null> {
  const [record] = await selectRecords(
    reader,
    'case',
    'WHERE created_at = (SELECT max(created_at) FROM cases INDEXED BY cases_date) ORDER BY date DESC LIMIT 1',
  );
  return record ?? null;
}

export async function hasMatchingCase(reader: Reader, filter: CaseFilter): Promise<boolean> {
  const { whereClause, parameters } = buildWhereClause(filter);
  return (await countRows(reader, `(SELECT 1 FROM cases ${whereClause} LIMIT 1)`, parameters)) > 0;
}

export function countCasesByProcedure(reader: Reader, filter: CaseFilter): Promise<ProcedureCount[]> {
  const { whereClause, parameters } = buildWhereClause(filter);
  return reader.selectRows(
    `SELECT procedure_type AS procedureType, count(*) AS caseCount
     FROM cases INDEXED BY cases_totals ${whereClause} GROUP BY procedure_type`,
    parameters,
  );
}

export function listCaseGroups(reader: Reader, filter: CaseFilter): Promise<CaseGroup[]> {
  const { whereClause, parameters } = buildWhereClause(filter);
  return reader.selectRows(
    `SELECT procedure_type AS procedureType, role, month, count(*) AS caseCount,
       total(cpb_minutes) AS cpbMinutes, count(nullif(cpb_minutes, 0)) AS cpbCaseCount
     FROM cases INDEXED BY cases_totals ${whereClause} GROUP BY procedure_type, role, month`,
    parameters,
  );
}

function buildWhereClause(filter: CaseFilter): { whereClause: string; parameters: string[] } {
  const conditions = ['true'];
  const parameters: string[] = [];

  function addCondition(condition: string, parameter: string | null | undefined): void {
    if (!parameter) return;
    conditions.push(condition);
    parameters.push(parameter);
  }

  addCondition('id = ?', filter.caseId);
  addCondition('date >= ?', filter.startDate);
  addCondition('date <= ?', filter.endDate);
  addCondition('procedure_type = ?', filter.procedureType);
  addCondition(
    'row_id IN (SELECT rowid FROM cases_search WHERE cases_search MATCH ?)',
    buildMatchQuery(filter.searchText ?? ''),
  );
  return { whereClause: `WHERE ${conditions.join(' AND ')}`, parameters };
}
