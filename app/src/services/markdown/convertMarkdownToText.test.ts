import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { convertMarkdownToText } from './convertMarkdownToText';

describe('convertMarkdownToText', () => {
  it.each([
    '32~34 °C for 20~30 min',
    '~5 mL (~10%)~',
    '32~~34 and 20~~30',
    '2.4*1.9*1000',
    '2.4 * 1.9 * 1000',
    'CI*BSA*10',
    '2.4 *BSA* 10',
    '(1.34*[Hb]*SaO2)*(10)',
    '2*-3*.5*4',
    '10**9 and 10**6',
    'x**n + y**n',
    'ACT <target and MAP >60',
    '<ACT:480>',
    '<div>300</div><div>400</div>',
    '<!-- 480 -->',
    '>480 s',
    '> 480 s',
    '>= 2.2',
    '> baseline',
    '> ULN',
    '> Keep it\n> 37 °C',
    '> Target: reduce\n< Target: increase',
    '[1]: 480',
    '[2](3+4)',
    'DO2\n=',
    '+ 200 mL',
    '-200 mL',
    '1. Prime\n1. Cool\n5. Rewarm',
    '07) Clamp',
    '480.',
    'a_1 + b_2',
    'flow&times 2',
  ])('keeps every character of %j', (markdown) => {
    expect(convertMarkdownToText(markdown)).toBe(markdown);
  });

  it.each([
    ['- >480 s', '• >480 s'],
    ['1. > Target', '1. > Target'],
    ['> **Note:** check twice', 'Note: check twice'],
    ['**ACT <400** or **MAP >60**', 'ACT <400 or MAP >60'],
    ['**2.4*1.9*1000**', '2.4*1.9*1000'],
    ['*Flow is 2.4*BSA*', 'Flow is 2.4*BSA'],
    ['10<sup>9</sup>/L', '10⁹/L'],
    ['10<sup>&minus;3</sup>', '10⁻³'],
    ['W<sup>0.425</sup>', 'W^(0.425)'],
    ['P<sub>a</sub>O<sub>2</sub> and t<sub>1/2</sub>', 'PaO₂ and t_(1/2)'],
    ['&ge;480 &lt;600 &#177;5 &amp;lt;', '≥480 <600 ±5 &lt;'],
    ['`&lt; 2*3*4`', '&lt; 2*3*4'],
    ['300\n400', '300\n400'],
    ['300<br>400', '300\n400'],
    ['Every ~~45~~ 30 min', 'Every (crossed out: 45) 30 min'],
    ['```480 s\n300\n```', '480 s\n300'],
    ['## Steps\n\n- [x] Prime\n- [ ] Cool\n  - Slowly\n\n---', 'Steps\n\n☑ Prime\n☐ Cool\n  • Slowly'],
    ['[ELSO](https://example.test/a)', 'ELSO (https://example.test/a)'],
    ['<https://example.test/a>', 'https://example.test/a'],
  ])('converts %j to %j', (markdown, expectedText) => {
    expect(convertMarkdownToText(markdown)).toBe(expectedText);
  });

  it.each([
    ['labels each cell', '| 300 | 400 |\n| 1 | 2 |', 'Dose: 300; ACT: 400\nDose: 1; ACT: 2'],
    ['keeps surplus cells', '| 300 | 400 | 500 \\| 600 |', 'Dose: 300; ACT: 400; 500 | 600'],
    ['shows a missing cell', '| 300 |', 'Dose: 300; ACT:'],
    ['breaks a line at <br>', '| 300<br/>350 | >400 |', 'Dose: 300\n350; ACT: >400'],
    ['keeps a header without rows', '', 'Dose; ACT'],
  ])('%s in a table', (_title, rows, expectedText) => {
    expect(convertMarkdownToText(`| Dose | ACT |\n| - | - |\n${rows}`)).toBe(expectedText);
  });

  it('keeps the text of a list that is nested thousands of levels deep', () => {
    expect(convertMarkdownToText(`${'- '.repeat(5000)}480`)).toMatch(/480$/);
  });

  it('keeps any arithmetic expression in any container', () => {
    const operand = fc.constantFrom('2', '0.5', '480', '1,000', 'BSA', '(a+1)');
    const operator = fc.constantFrom('*', '~', '<', '>', '=', '+', '-', '/', '^', ' * ', ' ~', ' <', ' >');
    const expression = fc
      .tuple(fc.constantFrom('', '>', '<', '~', '-'), operand, fc.array(fc.tuple(operator, operand)))
      .map((parts) => parts.flat(2).join(''));
    const container = fc.constantFrom('@', '- @', '3. @', '## @', '**Use @ now**', '| A |\n| - |\n| @ |');

    fc.assert(
      fc.property(expression, container, (text, template) => {
        expect(convertMarkdownToText(template.replace('@', text))).toContain(text);
      }),
      { numRuns: 1000, seed: 1 },
    );
  });
});
