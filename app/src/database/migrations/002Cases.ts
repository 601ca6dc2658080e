import { defineRecordTable, defineSearchIndex } from './schemaTemplates';

export const CASES_MIGRATION = `
  ${defineRecordTable('cases', [
    "date TEXT AS (data ->> 'date')",
    'month TEXT AS (substr(date, 1, 7))',
    "procedure_type TEXT AS (data ->> 'procedureType')",
    "role TEXT AS (data ->> 'role')",
    "cpb_minutes INTEGER AS (data ->> 'cpbMinutes')",
    "created_at TEXT AS (data ->> 'createdAt')",
  ])}
  CREATE INDEX cases_date ON cases (date, created_at, procedure_type);
  -- In the order of the GROUP BY clauses, so that counts and totals need neither a sort nor the table.
  CREATE INDEX cases_totals ON cases (procedure_type, role, month, date, cpb_minutes);
  ${defineSearchIndex('cases')}
`;
