import { collapseWhitespace } from '@primed/domain';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { lexMarkdown } from '../markdown/lexMarkdown';
import { getSpanText } from '../markdown/syntaxTree';
import { joinBody, splitBody } from './markdownTable';
import { escapeCell, unescapeCell } from './tableCells';
import { addColumn, createTable, insertRow, moveColumn, moveRow, removeColumn } from './tableEdits';

const TABLE = '| Item | Quantity |\n| --- | ---: |\n| **Clamps** | 8 |\n| A \\| B |  |';
const typedTextArbitrary = fc.string({ unit: fc.constantFrom(...'ab1 |\\*_`[]()<>~&;#-') });

function formatTable(table) {
  return joinBody({ introduction: '', table, text: '' });
}

describe('splitBody and joinBody', () => {
  it.each([
    ['a table alone', TABLE],
    ['text around a table', `## Cart\n\nCheck weekly.\n\n${TABLE}\n\n_Restock after use._`],
    ['two tables', `${TABLE}\n\nSpare:\n\n${TABLE}`],
    ['no table', 'Ask biomed | extension 4410'],
  ])('preserve %s', (_name, body) => {
    expect(joinBody(splitBody(body))).toBe(body);
  });

  it('skips a table inside a code block', () => {
    expect(splitBody(`\`\`\`\n${TABLE}\n\`\`\``).table).toBeNull();
  });

  it('keeps the cells of a row that is longer than the header', () => {
    const { table } = splitBody('Item | Quantity\r\n--- | ---\r\nClamps | 8 | sterile');

    expect(table).toMatchObject({ header: ['Item', 'Quantity', ''], rows: [['Clamps', '8', 'sterile']] });
  });

  it('leaves out blank rows', () => {
    expect(formatTable({ ...createTable(['Item']), rows: [[' '], ['Clamps']] })).toBe(
      '| Item |\n| --- |\n| Clamps |',
    );
  });
});

describe('a typed cell', () => {
  it('is displayed as typed', () => {
    fc.assert(
      fc.property(typedTextArbitrary, (text) => {
        const markdown = formatTable({ ...createTable(['A', 'B']), rows: [[escapeCell(text), 'end']] });

        expect(lexMarkdown(markdown)[0].rows[0].map(getSpanText)).toEqual([collapseWhitespace(text), 'end']);
      }),
    );
  });

  it('is edited as typed', () => {
    fc.assert(
      fc.property(typedTextArbitrary, (text) => {
        expect(unescapeCell(escapeCell(text))).toBe(text);
      }),
    );
  });
});

describe('table edits', () => {
  const { table } = splitBody('| A | B |\n| :-- | --: |\n| 1 | 2 |\n| 3 | 4 |');

  it.each([
    ['addColumn', addColumn(table, 'C'), '| A | B | C |\n| :-- | --: | --- |\n| 1 | 2 |  |\n| 3 | 4 |  |'],
    ['moveColumn', moveColumn(table, 1, 0), '| B | A |\n| --: | :-- |\n| 2 | 1 |\n| 4 | 3 |'],
    ['removeColumn', removeColumn(table, 0), '| B |\n| --: |\n| 2 |\n| 4 |'],
    ['moveRow', moveRow(table, 0, 1), '| A | B |\n| :-- | --: |\n| 3 | 4 |\n| 1 | 2 |'],
  ])('%s keeps each value under its column', (_name, editedTable, expected) => {
    expect(formatTable(editedTable)).toBe(expected);
  });

  it('dates the first row of a schedule today and the next one a day later', () => {
    const schedule = insertRow(createTable(['Date', 'First call']), 0, '2026-12-31');

    expect(insertRow(schedule, 1, '2026-12-31').rows).toEqual([
      ['Thu, Dec 31, 2026', ''],
      ['Fri, Jan 1, 2027', ''],
    ]);
  });
});
