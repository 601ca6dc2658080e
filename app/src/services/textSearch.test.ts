import { describe, expect, it } from 'vitest';
import { buildMatchQuery, createSnippet, normalizeSearchText, splitByMatches } from './textSearch';

describe('buildMatchQuery', () => {
  it.each([
    ['alpha-stat NOT', '"alpha stat"* "NOT"*'],
    ['"del', '"del"*'],
    ['SvO₂', '"SvO2"*'],
    [' *" ', null],
  ])('converts %s to %s', (searchText, expected) => {
    expect(buildMatchQuery(searchText)).toBe(expected);
  });
});

describe('normalizeSearchText', () => {
  it('keeps superscripts', () => {
    expect(normalizeSearchText('10⁹')).toBe('10⁹');
  });
});

describe('splitByMatches', () => {
  it.each([
    ['Cold Cardioplegia', 'cardiopleg', ['Cardioplegia']],
    ['Low SvO₂', 'svo2', ['SvO₂']],
    ['Hôpital Nord', 'hopital', ['Hôpital']],
    ['exact', 'act', []],
  ])('in "%s", matches "%s" to %j', (text, searchText, expected) => {
    const matches = splitByMatches(text, searchText).filter((segment) => segment.isMatch);

    expect(matches.map((segment) => segment.text)).toEqual(expected);
  });
});

describe('createSnippet', () => {
  it('starts at a word boundary shortly before the first match', () => {
    expect(createSnippet('The usual loading dose is 10,000 units of\nheparin.', 'heparin')).toBe(
      '…units of heparin.',
    );
  });
});
