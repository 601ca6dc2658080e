import { describe, expect, it } from 'vitest';
import { buildCase } from '../../../testing/caseDatabase';
import { createCaseFormSchema, createFormValues, formatFieldError } from './caseFormValues';

const caseFormSchema = createCaseFormSchema();

function buildValues(overrides) {
  return { ...createFormValues(buildCase()), ...overrides };
}

describe('createCaseFormSchema', () => {
  it.each([
    ['lowestTempC', '28,5', 28.5],
    ['lowestTempC', '28.5', 28.5],
    ['cpbMinutes', '0', 0],
    ['cpbMinutes', ' ', null],
    ['surgeon', ' Surgeon A ', 'Surgeon A'],
    ['surgeon', ' ', null],
  ])('parses %s "%s" as %o', (name, text, expectedValue) => {
    expect(caseFormSchema.parse(buildValues({ [name]: text }))[name]).toBe(expectedValue);
  });

  it.each([
    ['2999-01-01', true],
    ['2999-01-02', false],
  ])('with a saved date of 2999-01-01, validates the date %s as %s', (date, isExpectedValid) => {
    expect(createCaseFormSchema('2999-01-01').safeParse(buildValues({ date })).success).toBe(isExpectedValid);
  });

  it('returns the fields of a case unchanged when nothing is edited', () => {
    const { createdAt, ...fields } = buildCase({
      cpbMinutes: 94,
      crossClampMinutes: 68,
      circArrestMinutes: 0,
      lowestTempC: 32.5,
      operationName: 'AVR',
      hospital: 'General',
      surgeon: 'Surgeon A',
      cannulationSite: 'Aorta',
      cardioplegia: 'del Nido',
      caseRef: 'OR-1',
      notes: 'Two\nlines',
      isPediatric: true,
      isObserved: true,
      activityCredit: 'secondary',
    });

    expect(caseFormSchema.parse(createFormValues(fields))).toEqual(fields);
  });
});

describe('formatFieldError', () => {
  it.each([
    ['The date can’t be in the future.', { date: '2999-01-01' }],
    ['CPB time must be whole minutes from 0 to 1,440.', { cpbMinutes: '1441' }],
    ['Cross-clamp must be whole minutes from 0 to 1,440.', { crossClampMinutes: '12.5' }],
    ['Circulatory arrest must be whole minutes from 0 to 1,440.', { circArrestMinutes: '1e2' }],
    ['Cross-clamp can’t be longer than CPB (90 min).', { cpbMinutes: '90', crossClampMinutes: '91' }],
    ['Lowest temperature must be from 10 to 40 °C.', { lowestTempC: '9,9' }],
    ['Shorten this to 120 characters or fewer.', { hospital: 'x'.repeat(121) }],
    ['Shorten this to 40 characters or fewer.', { caseRef: 'x'.repeat(41) }],
    ['Shorten this to 2,000 characters or fewer.', { notes: 'x'.repeat(2001) }],
  ])('explains an invalid value with "%s"', (expectedMessage, overrides) => {
    const values = buildValues(overrides);

    const { issues } = caseFormSchema.safeParse(values).error;

    expect(issues.map((issue) => formatFieldError(issue.path[0], issue, values))).toEqual([expectedMessage]);
  });
});
