import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { createCase } from '../testing/createCase';
import { DEFAULT_ANSWERS, parseLines, parseText } from '../testing/parseText';
import { MAX_CASE_FILE_BYTES, MAX_CASE_FILE_ROW_COUNT } from './fileLimits';
import { parseCaseFile } from './parseCaseFile';

describe('file layout', () => {
  it.each([
    ['semicolons', 'Date;Temp\n2026-03-31;28,5'],
    ['tabs', 'Temp\tDate\n28.5\t2026-03-31'],
    ['a sep line', 'sep=;\r\nDate;Temp\r\n2026-03-31;28,5'],
    ['CR row endings', 'Date,Temp\r2026-03-31,28.5\r'],
    ['mixed row endings', 'Log\r\nDate,Temp\n2026-03-31,28.5\r\n'],
    ['titles', 'Log, 2026, Q1\nPrinted;2026-04-01\n\nDate;Temp\n2026-03-31;28,5'],
    ['a row of units', 'Date,Temp\n-,°F\n2026-03-31,83.3'],
    ['a leading empty column', ',Date,Temp\n,2026-03-31,28.5'],
  ])('parses a file with %s', (_name, text) => {
    const result = parseText(text, DEFAULT_ANSWERS);

    expect(result).toMatchObject({ cases: [createCase({ lowestTempC: 28.5 })], rowErrors: [] });
  });

  it.each([
    ['Total,95', 'total'],
    ['March total: 1 case,95', 'total'],
    ['April 2026,', 'title'],
    ['DATE,CPB', 'repeatedHeader'],
    [',FALSE', 'unfilled'],
    [',0:00', 'unfilled'],
    [',#VALUE!', 'unfilled'],
  ])('lists %j as ignored', (line, reason) => {
    expect(parseLines(['Date,CPB', '2026-03-31,95', line]).ignoredRows).toMatchObject([
      { rowNumber: 3, reason },
    ]);
  });

  it('lists a row with only a sequence number as ignored', () => {
    expect(parseLines(['No.,Date,CPB', '1,2026-03-31,95', '2,,0']).ignoredRows).toMatchObject([
      { rowNumber: 3, reason: 'unfilled' },
    ]);
  });

  it('lists a total whose label follows a sum as ignored', () => {
    expect(parseLines(['CPB,Date', '95,2026-03-31', '95,Total']).ignoredRows).toMatchObject([
      { reason: 'total' },
    ]);
  });

  it('omits a placeholder in the row of units from the header', () => {
    expect(parseLines(['Date,Case #', '-,-', '2026-03-31,7']).columns[1].header).toBe('Case #');
  });

  it('lists a title above the header as ignored', () => {
    expect(parseLines(['Case log', 'Date,CPB', '2026-03-31,95']).ignoredRows).toEqual([
      { rowNumber: 1, reason: 'title', text: 'Case log' },
    ]);
  });
});

describe('row errors', () => {
  it('numbers rows as a spreadsheet does', () => {
    const { rowErrors } = parseLines(['sep=,', 'Log', '', 'Date,Notes', '2026-03-31,"a\nb"', '', 'soon,c']);

    expect(rowErrors).toMatchObject([{ rowNumber: 6 }]);
  });

  it('reports each invalid field of a row', () => {
    const { rowErrors } = parseLines(['Date,CPB,XC', 'soon,90,120']);

    expect(rowErrors.map(({ code }) => code)).toEqual(['date_invalid', 'cross_clamp_exceeds_cpb']);
  });

  it.each([
    [',Total arch replacement,18', 'date_missing'],
    ['31/02/2026,,', 'date_invalid'],
    ['2026-03-31,AVR,28,5', 'extra_cells'],
    ['2026-03-31,"Redo "AVR" x",28', 'broken_quoting'],
  ])('rejects the row %j with %s', (line, code) => {
    expect(parseLines(['Date,Operation,Temp', line]).rowErrors).toMatchObject([{ rowNumber: 2, code }]);
  });
});

describe('default type and role', () => {
  it('are asked when the file has neither column', () => {
    expect(parseText('Date,CPB\n2026-03-31,95')).toMatchObject({
      cases: [],
      pendingRowNumbers: [2],
      questions: [
        { kind: 'defaultProcedureType', rowCount: 1 },
        { kind: 'defaultRole', rowCount: 1 },
      ],
    });
  });

  it('fill only blank cells', () => {
    const { cases } = parseLines(['Date,Role', '2026-03-30,Student', '2026-03-31,']);

    expect(cases.map(({ role }) => role)).toEqual(['student', 'primary']);
  });
});

describe('file errors', () => {
  const createRows = (rowCount) => `Date,CPB\n${'2026-03-31,95\n'.repeat(rowCount)}`;

  it.each([
    ['more than 20 MB', 'file_too_large', new Uint8Array(MAX_CASE_FILE_BYTES + 1)],
    ['50,001 rows', 'too_many_rows', Buffer.from(createRows(MAX_CASE_FILE_ROW_COUNT + 1))],
    ['Windows-1252', 'not_utf8', Buffer.from('Date,Surgeon\n2026-03-31,Müller', 'latin1')],
    ['UTF-16', 'not_utf8', Buffer.from(`\uFEFF${createRows(1)}`, 'utf16le')],
    ['xlsx', 'workbook', Buffer.from('504b03041400', 'hex')],
    ['xls', 'workbook', Buffer.from('d0cf11e0a1b1', 'hex')],
    ['zero bytes', 'empty', new Uint8Array()],
    ['a header without rows', 'empty', Buffer.from(createRows(0))],
    ['rows without a header', 'no_header', Buffer.from('2026-03-30,CPB\n2026-03-31,CPB')],
    [
      'a second header in another order',
      'header_changed',
      Buffer.from('Date,CPB,XC\n2026-03-31,9,6\nDate,XC,CPB'),
    ],
  ])('refuses %s with %s', (_name, code, bytes) => {
    expect(parseCaseFile(bytes)).toMatchObject({ cases: [], fileError: { code } });
  });

  it('accepts exactly 50,000 rows', () => {
    expect(parseText(createRows(MAX_CASE_FILE_ROW_COUNT), DEFAULT_ANSWERS).cases).toHaveLength(
      MAX_CASE_FILE_ROW_COUNT,
    );
  });

  it.each(['plain', '"quoted"', 'line 3/8"'])('refuses an unclosed quote followed by the cell %j', (cell) => {
    const { fileError } = parseLines(['Date,CPB,Notes', '2026-03-30,95,"open', `2026-03-31,80,${cell}`]);

    expect(fileError).toMatchObject({ code: 'broken_quoting', rowNumber: 2 });
  });
});

describe('arbitrary input', () => {
  const cell = fc.constantFrom('2026-03-31', '03/04/26', 'CPB', 'Total', 'Primary', '95', '1:35', 'N/A', 'x');

  it('accounts for every row exactly once', () => {
    const line = fc.array(cell, { minLength: 1, maxLength: 5 }).map((cells) => cells.join());
    const property = fc.property(fc.array(line), (lines) => {
      const { cases, rowErrors, pendingRowNumbers, ignoredRows } = parseLines(
        ['Date,Type,Role,XC', '2026-03-31,CPB', ...lines],
        {},
      );

      const invalidRowCount = new Set(rowErrors.map(({ rowNumber }) => rowNumber)).size;
      expect(cases.length + invalidRowCount + pendingRowNumbers.length + ignoredRows.length).toBe(
        lines.length + 1,
      );
    });

    fc.assert(property, { seed: 1, numRuns: 300 });
  });

  it('rejects a label of several megabytes', () => {
    const { rowErrors } = parseLines(['Date,Role', `2026-03-31,${'日'.repeat(6_500_000)}`]);

    expect(rowErrors[0].code).toBe('role_unknown');
  });

  it('never throws', () => {
    const fragment = fc.oneof(
      cell,
      fc.constantFrom('Date', ',', ';', '"', '\n', '\r', 'sep='),
      fc.string({ unit: 'binary', maxLength: 2 }),
    );
    const property = fc.property(fc.array(fragment, { size: 'medium' }), (fragments) => {
      expect(() => parseText(fragments.join(''))).not.toThrow();
    });

    fc.assert(property, { seed: 1, numRuns: 1000 });
  });
});
