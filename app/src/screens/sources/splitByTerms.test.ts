import { describe, expect, it } from 'vitest';
import { splitByTerms } from './splitByTerms';

describe('splitByTerms', () => {
  it.each([
    [
      'What is the ACT?',
      'The activated clotting time (ACT) is no activity.',
      ['activated clotting time', 'ACT'],
    ],
    ['CPB', 'On bypass, go on.', ['bypass']],
    ['haemodilution', 'Limit hemodilution.', ['hemodilution']],
    ['SvO2', 'Keep SvO₂ above 70%.', ['SvO₂']],
    ['rewarm to 37', 'Rewarming to 37.7 or 37', ['Rewarming', '37']],
    ['protam', 'Give protamine.', ['protamine']],
    ['', 'Any text', []],
  ])('for %j in %j matches %j', (query, text, expectedMatches) => {
    const matches = splitByTerms(text, query).filter((segment) => segment.isMatch);

    expect(matches.map((segment) => segment.text)).toEqual(expectedMatches);
  });

  it('keeps every character when terms share a hyphenated word', () => {
    const text = 'A heparin-protamine titration: ½ of 10,000 U, 10⁹/L.';

    const segments = splitByTerms(text, 'protamine or heparin 10');

    expect(segments.map((segment) => segment.text).join('')).toBe(text);
  });
});
