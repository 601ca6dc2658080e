import { describe, expect, it } from 'vitest';
import { createCaseFieldsSchema } from './caseEntry';

function listIssues(overrides) {
  const schema = createCaseFieldsSchema(() => '2027-01-08');
  const result = schema.safeParse({
    date: '2027-01-08',
    procedureType: 'CPB',
    role: 'primary',
    ...overrides,
  });
  return result.error?.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`) ?? [];
}

describe('createCaseFieldsSchema', () => {
  it.each([
    {},
    { cpbMinutes: 0 },
    { cpbMinutes: 1440 },
    { cpbMinutes: 90, crossClampMinutes: 90 },
    { crossClampMinutes: 120 },
    { lowestTempC: 10 },
    { lowestTempC: 40 },
    { caseRef: 'OR-123456' },
  ])('accepts %j', (overrides) => {
    expect(listIssues(overrides)).toEqual([]);
  });

  it.each([
    [{ date: '2027-01-09' }, 'date: date_in_future'],
    [{ date: '2026-02-31' }, 'date: date_invalid'],
    [{ cpbMinutes: -1 }, 'cpbMinutes: minutes_invalid'],
    [{ cpbMinutes: 1441 }, 'cpbMinutes: minutes_invalid'],
    [{ circArrestMinutes: 1.5 }, 'circArrestMinutes: minutes_invalid'],
    [{ cpbMinutes: 90, crossClampMinutes: 120 }, 'crossClampMinutes: cross_clamp_exceeds_cpb'],
    [{ lowestTempC: 9.9 }, 'lowestTempC: temperature_invalid'],
    [{ lowestTempC: 40.1 }, 'lowestTempC: temperature_invalid'],
    [{ lowestTempC: NaN }, 'lowestTempC: temperature_invalid'],
    [{ caseRef: 'MRN1234567' }, 'caseRef: record_number'],
    [{ caseRef: 'x'.repeat(41) }, 'caseRef: text_too_long'],
    [{ notes: 'a\0b' }, 'notes: text_unstorable'],
  ])('rejects %j with "%s"', (overrides, expected) => {
    expect(listIssues(overrides)).toEqual([expected]);
  });

  it('reports the cross-clamp issue while another field is invalid', () => {
    const issues = listIssues({ cpbMinutes: 90, crossClampMinutes: 120, lowestTempC: NaN });

    expect(issues).toContain('crossClampMinutes: cross_clamp_exceeds_cpb');
  });
});
