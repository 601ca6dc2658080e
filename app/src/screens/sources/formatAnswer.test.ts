import { describe, expect, it } from 'vitest';
import { formatAnswerAsMarkdown, formatAnswerAsText, formatAnswerForSpeech } from './formatAnswer';
import { buildAnswer, TEAM_SOURCE } from './testing/answerFixtures';

const FOOTER = 'Educational reference — verify against your protocols.';

describe.each([formatAnswerAsMarkdown, formatAnswerAsText, formatAnswerForSpeech])('%o', (formatAnswer) => {
  it('ends with the footer', () => {
    expect(formatAnswer(buildAnswer()).split('\n').at(-1)).toBe(FOOTER);
  });

  it.each([
    { finishReason: 'stopped' },
    { finishReason: 'truncated' },
    { status: 'failed', finishReason: null },
  ])('says that an answer with %j is incomplete', (overrides) => {
    expect(formatAnswer(buildAnswer(overrides))).toContain('This answer is incomplete.');
  });

  it('lists the numbers that the cited text lacks', () => {
    expect(formatAnswer(buildAnswer({ text: 'Over 450 s [2]' }))).toContain(
      'Not found in the cited text: 450',
    );
  });

  it('says that no source backs an answer whose marker matches none', () => {
    expect(formatAnswer(buildAnswer({ text: 'Over 480 s [9]' }))).toContain('No source from the library');
  });

  it('says that a stopped answer ended before its sources arrived', () => {
    const message = buildAnswer({ finishReason: 'stopped', sources: [] });

    expect(formatAnswer(message)).toContain('before its sources arrived');
  });
});

describe('formatAnswerAsText', () => {
  it('numbers the markers and the sources in the order of first citation', () => {
    expect(formatAnswerAsText(buildAnswer()).split(/\n+/)).toEqual([
      'Repeat every 30 min [1].',
      '• Keep it >480 s [2]',
      'Sources',
      '[1] Heparin dosing (Team document · version 4 · page 2)',
      '[2] Anticoagulation during CPB (STS / SCA / AmSECT · 2018) https://doi.org/10.1016/j.athoracsur.2017.09.061',
      FOOTER,
    ]);
  });

  it('keeps Markdown characters in the title of a source', () => {
    const title = '*New* <br> [ACT] &lt; _480_';

    expect(formatAnswerAsText(buildAnswer({ sources: [{ ...TEAM_SOURCE, title }] }))).toContain(title);
  });
});

describe('formatAnswerForSpeech', () => {
  it.each([
    ['- **Keep it** >480 s [2][5]', 'Keep it greater than 480 s.'],
    ['Flow [6-8] L/min [9].', 'Flow [6 to 8] L per min.'],
    ['<400 or ≥600', 'less than 400 or at least 600.'],
    ['32~34 °C for 20–30 min', '32 to 34 degrees Celsius for 20 to 30 min.'],
    ['~2.4 L/min/m²', 'about 2.4 L per min per m squared.'],
    ['100 × 10<sup>9</sup>/L', '100 times 10 to the power of 9 per L.'],
    ['10⁻³ at -40 mmHg', '10 to the power of minus 3 at minus 40 mmHg.'],
    ['2.4*1.9 ± .5', '2.4 times 1.9 plus or minus .5.'],
    ['Alpha-stat and SvO₂', 'Alpha-stat and SvO2.'],
    ['See [ELSO](https://example.test).', 'See ELSO.'],
  ])('speaks %j as %j', (text, expectedLine) => {
    expect(formatAnswerForSpeech(buildAnswer({ text })).split('\n')[0]).toBe(expectedLine);
  });
});
