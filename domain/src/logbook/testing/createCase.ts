import { createCaseFieldsSchema } from '../caseEntry';

export const TODAY = '2027-01-08';

const schema = createCaseFieldsSchema(() => TODAY);

export function createCase(overrides = {}) {
  return schema.parse({ date: '2026-03-31', procedureType: 'CPB', role: 'primary', ...overrides });
}
