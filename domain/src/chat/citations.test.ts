import { describe, expect, it } from 'vitest';
import { listCitedSources, parseCitationMarkers, removeCitationMarkers } from './citations';
import { findUnsupportedNumbers } from './unsupportedNumbers';

const SOURCES = [
  {
    citationIndex: 1,
    kind: 'guideline',
    id: 'sts-anticoagulation-2018',
    title: 'CPB',
    passage: 'Over 480 s.',
  },
  { citationIndex: 2, kind: 'teamItem', id: 'a', title: 'Prime', passage: 'Add 10000 units at 0.5 mL/min.' },
  { citationIndex: 3, kind: 'teamItem', id: 'b', title: 'Former team', passage: '' },
];

describe('listCitedSources', () => {
  it.each([
    ['[1]', [1]],
    ['[2][1][2]', [2, 1]],
    ['[1, 3]', [1, 3]],
    ['STS [1] says so', [1]],
    ['INR [2-3].', []],
    ['[2] L/min, [3]% and [1] °C', []],
    ['[9]', []],
    ['[0, 2] [1, 50] [1.5]', []],
    ['[1](https://example.test)', []],
  ])('reads %s as %j', (text, expectedIndexes) => {
    expect(listCitedSources(text, SOURCES).map((source) => source.citationIndex)).toEqual(expectedIndexes);
  });
});

describe('parseCitationMarkers', () => {
  it('returns the offsets of a marker', () => {
    expect(parseCitationMarkers('ACT [1, 2].')).toEqual([
      { startIndex: 4, endIndex: 10, citationIndexes: [1, 2] },
    ]);
  });
});

describe('removeCitationMarkers', () => {
  it('keeps bracketed values that are not markers', () => {
    expect(removeCitationMarkers('Cool to [32-34] °C [1][2].')).toBe('Cool to [32-34] °C.');
  });
});

describe('findUnsupportedNumbers', () => {
  it.each([
    ['Keep it over 450 s [1].', ['450']],
    ['400-480s [1]', ['400']],
    ['Add 10,000 units at .50 mL/min [2].', []],
    ['Watch DO2, SvO₂ and P2Y12 [1].', []],
    ['STS 2018 says 480 [1].', []],
    ['1. 480 [1]\n2. 480 [2]', ['480']],
    ['| ACT | 480 | [1] |\n| Prime | 5,000 | [2] |', ['5,000']],
    ['480 [1]\n\nUncited 300.', []],
    ['300 [9]', []],
    ['300 [3]', []],
  ])('returns for %j: %j', (text, expectedNumbers) => {
    expect(findUnsupportedNumbers(text, SOURCES)).toEqual(expectedNumbers);
  });
});
