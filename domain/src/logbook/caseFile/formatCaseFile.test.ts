import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { containsRecordNumber, truncateText } from '../../text';
import { ACTIVITY_CREDITS, CASE_ROLES, PROCEDURE_TYPES } from '../caseEntry';
import { createCase, TODAY } from '../testing/createCase';
import { parseText } from '../testing/parseText';
import { formatCaseFile } from './formatCaseFile';

function getExportedRow(overrides) {
  return Papa.parse(formatCaseFile([createCase(overrides)]), { header: true }).data[0];
}

describe('formatCaseFile', () => {
  it('starts with a byte order mark', () => {
    expect(formatCaseFile([])).toMatch(/^\uFEFFDate,/);
  });

  it('writes a header and one row for each case', () => {
    const text = formatCaseFile([createCase(), createCase(), createCase()]);

    expect(text.trim().split('\r\n')).toHaveLength(4);
  });

  it('writes labels instead of enum values', () => {
    const row = getExportedRow({ procedureType: 'ECMO_VA', role: 'assist', isPediatric: true });

    expect(row).toMatchObject({ 'Procedure type': 'VA ECMO', Role: 'Assist', Pediatric: 'Yes' });
  });

  it('writes the calendar date unchanged', () => {
    expect(getExportedRow({ date: '2026-03-31' }).Date).toBe('2026-03-31');
  });

  it.each(['18 °C, Müller', '3/8" line\nsecond line', "'tis"])('keeps %j intact in one cell', (notes) => {
    expect(getExportedRow({ notes }).Notes).toBe(notes);
  });

  it.each(['=2+2', '-200 mL', '+1', '@SUM(A1)', '\t=1', '\r=1', ' =1'])('escapes the formula %j', (notes) => {
    expect(getExportedRow({ notes }).Notes).toBe(`'${notes}`);
  });
});

describe('export and import round trip', () => {
  const fragments = [
    "'",
    "'=1",
    '"',
    ',',
    ';',
    '|',
    '\t',
    ' ',
    '\r',
    '\n',
    'a\r\nb',
    '=2+2',
    '-200 mL',
    '-',
    'N/A',
    'Total',
    'Date',
    'sep=;',
    '\uFEFF',
    `\n2026-01-02${','.repeat(17)}`,
  ];

  function createTextArbitrary(maxLength) {
    const unit = fc.oneof(fc.constantFrom(...fragments), fc.string({ unit: 'binary', maxLength: 2 }));
    return fc.array(unit, { maxLength: 5 }).map((parts) => truncateText(parts.join(''), maxLength));
  }

  const detail = createTextArbitrary(120).map((text) => text || null);
  const minutes = fc.option(fc.nat(1440));
  const caseArbitrary = fc
    .record({
      date: fc
        .date({ min: new Date('1900-01-01'), max: new Date(TODAY), noInvalidDate: true })
        .map((date) => date.toISOString().slice(0, 10)),
      procedureType: fc.constantFrom(...PROCEDURE_TYPES),
      role: fc.constantFrom(...CASE_ROLES),
      cpbMinutes: minutes,
      crossClampMinutes: minutes,
      circArrestMinutes: minutes,
      lowestTempC: fc.option(fc.double({ min: 10, max: 40, noNaN: true })),
      operationName: detail,
      hospital: detail,
      surgeon: detail,
      cannulationSite: detail,
      cardioplegia: detail,
      notes: createTextArbitrary(2000),
      caseRef: createTextArbitrary(40).filter((text) => !containsRecordNumber(text)),
      isPediatric: fc.boolean(),
      isObserved: fc.boolean(),
      activityCredit: fc.option(fc.constantFrom(...ACTIVITY_CREDITS)),
    })
    .filter(({ cpbMinutes, crossClampMinutes }) => cpbMinutes === null || crossClampMinutes <= cpbMinutes);

  it.each(fragments)('preserves the text %j', (text) => {
    const cases = [createCase({ surgeon: text, notes: text })];

    expect(parseText(formatCaseFile(cases)).cases).toEqual(cases);
  });

  it('preserves any valid cases', () => {
    const property = fc.property(fc.array(caseArbitrary, { minLength: 1 }), (cases) => {
      expect(parseText(formatCaseFile(cases)).cases).toEqual(cases);
    });

    fc.assert(property, { seed: 1, numRuns: 500 });
  });
});
