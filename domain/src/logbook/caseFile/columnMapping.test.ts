import { describe, expect, it } from 'vitest';
import { createCase } from '../testing/createCase';
import { DEFAULT_ANSWERS, parseColumn, parseLines } from '../testing/parseText';

describe('proposed fields', () => {
  it.each([
    ['BYPASS TIME', '95', 'cpbMinutes'],
    ['Time on bypass', '1:35', 'cpbMinutes'],
    ['cpbMinutes', '95', 'cpbMinutes'],
    ['Total X-Clamp (min)', '60', 'crossClampMinutes'],
    ['X/C', '60', 'crossClampMinutes'],
    ['circ_arrest_minutes', '20', 'circArrestMinutes'],
    ['lowestTempC', '28', 'lowestTempC'],
    ['isPediatric', 'true', 'isPediatric'],
    ['Surgeon Name', 'Surgeon A', 'surgeon'],
    ['Consultant', 'Surgeon A', 'surgeon'],
    ['Ischämiezeit', '60', 'crossClampMinutes'],
    ['Primary/Secondary', 'Secondary', 'role'],
    ['Procedure', 'VA ECMO', 'procedureType'],
    ['Procedure', 'CABG x3', 'operationName'],
    ['Case type', 'AVR', 'operationName'],
    ['What was your role?', 'Student', 'role'],
    ['Cumulative Bypass Time', '95', 'cpbMinutes'],
    ['Aortic clamping time [min]', '60', 'crossClampMinutes'],
    ['Lowest Nasopharyngeal Temperature', '28', 'lowestTempC'],
    ['Was this a pediatric case?', 'Yes', 'isPediatric'],
    ['Which hospital?', 'Riverside', 'hospital'],
    ['LV function', 'Normal', null],
    ['Pump setup time', '20', null],
    ['Lowest myocardial temp', '12', null],
    ['Assistant surgeon', 'Surgeon B', null],
    ['DHCA flow (mL/min)', '600', null],
    ['Case performed by', 'Perfusionist A', null],
    ['Hospital stay', '6 days', null],
    ['Case type', 'Elective', null],
    ['Bypass On', '01:15', null],
    ['Clamp off time', '0915', null],
    ['Bypass', '08:15', null],
    ['DHCA', 'Yes', null],
    ['Cardioplegia temp', '12', null],
  ])('for %j holding %j is %s', (header, cell, expected) => {
    expect(parseColumn(header, cell).columns[1].proposedField).toBe(expected);
  });

  it.each([
    'Patient',
    'Patient Name',
    'Name',
    'MRN',
    'DOB',
    'Date of Birth',
    'Hospital #',
    'patient_id',
    'Fallnummer',
  ])('excludes the patient identifier %j', (header) => {
    expect(parseColumn(header, '1950-01-01').columns[1]).toMatchObject({
      proposedField: null,
      isPatientIdentifier: true,
    });
  });

  it('stores nothing from an unmapped column', () => {
    expect(parseColumn('Patient Name', 'Test Patient').cases).toEqual([createCase()]);
  });

  it('lists distinct non-blank sample values', () => {
    const { columns } = parseLines([
      'Date,XC',
      '2026-03-28,',
      '2026-03-29,60',
      '2026-03-30,60',
      '2026-03-31,45',
    ]);

    expect(columns[1].sampleValues).toEqual(['60', '45']);
  });
});

describe('options.mapping', () => {
  const lines = ['Date,CPB,Run,Bypass On', '2026-03-31,95,120,08:15'];

  it('leaves out a column mapped to null', () => {
    expect(parseLines(lines, { ...DEFAULT_ANSWERS, mapping: { 1: null } }).cases[0].cpbMinutes).toBeNull();
  });

  it('moves a field from its proposed column', () => {
    const { columns } = parseLines(lines, { mapping: { 2: 'cpbMinutes' } });

    expect(columns.map(({ field }) => field)).toEqual(['date', null, 'cpbMinutes', null]);
  });

  it('rejects a clock time mapped to a duration', () => {
    expect(parseLines(lines, { mapping: { 3: 'cpbMinutes' } }).rowErrors).toMatchObject([
      { code: 'clock_time' },
    ]);
  });

  it('imports a file whose headers are all unknown', () => {
    const { cases } = parseLines(['Päivä;Kesto', '2026-03-31;95'], {
      ...DEFAULT_ANSWERS,
      mapping: { 0: 'date', 1: 'cpbMinutes' },
    });

    expect(cases).toEqual([createCase({ cpbMinutes: 95 })]);
  });
});
