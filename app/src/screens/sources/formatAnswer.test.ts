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
    ['- **Keep it** >480 s [2][5]', 'Keep it >480 s'],
    ['Flow [6-8] L/min [9].', 'Flow [6-8] L/min.'],
    ['- [x] Primed', 'Primed'],
    ['See [ELSO](https://example.test).', 'See ELSO.'],
  ])('converts %j to %j', (text, expectedLine) => {
    expect(formatAnswerForSpeech(buildAnswer({ text })).split('\n')[0]).toBe(expectedLine);
  });
});
