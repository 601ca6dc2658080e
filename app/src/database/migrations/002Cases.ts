import { defineRecordTable, defineSearchIndex } from './schemaTemplates';

export const CASES_MIGRATION = `
  ${defineRecordTable('cases', [
    "date TEXT AS (data ->> 'date')",
    "procedure_type TEXT AS (data ->> 'procedureType')",
    "role TEXT AS (data ->> 'role')",
    "created_at TEXT AS (data ->> 'createdAt')",
  ])}
  CREATE INDEX cases_date ON cases (date, created_at, procedure_type, role);
  ${defineSearchIndex('cases')}
`;
