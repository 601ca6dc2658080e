import { describe, expect, it } from 'vitest';
import { compareItems } from './compareItems';

const CONTENT = {
  title: 'Heparin',
  body: '',
  items: null,
  fileUrl: null,
  fileName: null,
  reviewDueDate: null,
};
const SIGNS = { removed: '-', added: '+' };

/** Formats each change as "field: text [-removed] [+added]". */
function listChanges(previous, current) {
  return compareItems({ ...CONTENT, ...previous }, { ...CONTENT, ...current }).map(({ field, passage }) => {
    const segments = passage.map(({ type, text }) => (SIGNS[type] ? ` [${SIGNS[type]}${text}]` : text));
    return `${field}: ${segments.join('').trim()}`;
  });
}

function listBodyChanges(previousBody, currentBody) {
  return listChanges({ body: previousBody }, { body: currentBody }).map((line) => line.replace('body: ', ''));
}

function buildSteps(...texts) {
  return { items: texts.map((text, order) => ({ id: text, text, order })) };
}

describe('compareItems', () => {
  it.each([
    ['2.4', '2.6'],
    ['10,000', '15,000'],
    ['-20', '20'],
    ['.5', '5'],
    ['7:00', '7:30'],
    ['2.2–2.4', '2.2–2.6'],
    ['>400', '<400'],
    ['mg/kg', 'mcg/kg'],
  ])('changes %s to %s as one word', (previous, current) => {
    expect(listBodyChanges(`Set it to ${previous}.`, `Set it to ${current}.`)).toEqual([
      `Set it to [-${previous}] [+${current}].`,
    ]);
  });

  it('shows only the changed sentence, without Markdown', () => {
    const body = '## On bypass\n\n- Repeat the **ACT** every _45_ minutes. Record each result.';

    expect(listBodyChanges(body, body.replace('45', '30'))).toEqual([
      'Repeat the ACT every [-45] [+30] minutes.',
    ]);
  });

  it('keeps a title and an initial in their sentence', () => {
    expect(listBodyChanges('Use St. Thomas solution A.', 'Use St. Thomas solution B.')).toEqual([
      'Use St. Thomas solution [-A] [+B].',
    ]);
  });

  it('ignores list items that are only renumbered', () => {
    expect(listBodyChanges('1. Clamp\n2. Vent', '1. Stop\n2. Clamp\n3. Vent')).toEqual(['[+Stop]']);
  });

  it('finds no change in wording when only the formatting differs', () => {
    expect(listBodyChanges('Stop the pump.', '**Stop** the pump.')).toEqual([]);
  });

  it('pairs a reworded sentence with its original when a similar one before it is removed', () => {
    const previous = 'Give adults 300 units per kg.\nGive small children 400 units per kg.';

    expect(listBodyChanges(previous, 'Give small children 450 units per kg.')).toEqual([
      '[-Give adults 300 units per kg.]',
      'Give small children [-400] [+450] units per kg.',
    ]);
  });

  it('names the column of a changed table cell', () => {
    const body = '| Item | Quantity |\n| --- | --- |\n| Clamps | 8 |\n| Sheaths | 2 |';

    expect(listBodyChanges(body, body.replace('8', '6'))).toEqual(['Item: Clamps; Quantity: [-8] [+6]']);
  });

  it('reports every line of a long text in which every line changed', () => {
    const buildBody = (unit) =>
      Array.from({ length: 2500 }, (_, index) => `Give ${index} ${unit}.`).join('\n');

    const changes = listBodyChanges(buildBody('mg'), buildBody('mcg'));

    expect(changes).toHaveLength(2500);
    expect(changes.at(-1)).toBe('Give 2499 [-mg] [+mcg].');
  });

  it('replaces a very long sentence as a whole when it has too many edits to compare', () => {
    const words = Array.from({ length: 8000 }, (_, index) => `w${index}`);
    const [previous, current] = [words.join(' '), words.toReversed().join(' ')];

    expect(listBodyChanges(previous, current)).toEqual([`[-${previous}] [+${current}]`]);
  });

  it.each([
    [{}, { title: 'Heparin dosing' }, 'title: Heparin [+dosing]'],
    [buildSteps('Prime', 'De-air'), buildSteps('Prime'), 'steps: [-De-air]'],
    [{}, { fileUrl: '/media/1', fileName: 'A.pdf' }, 'attachment: [+A.pdf]'],
    [
      { fileUrl: '/media/1', fileName: 'A.pdf' },
      { fileUrl: '/media/2', fileName: 'A.pdf' },
      'attachment: [-A.pdf] [+A.pdf (new file)]',
    ],
    [{ reviewDueDate: '2027-03-01' }, {}, 'reviewDueDate: [-Mar 1, 2027]'],
  ])('reports the change from %j to %j', (previous, current, expected) => {
    expect(listChanges(previous, current)).toEqual([expected]);
  });
});
