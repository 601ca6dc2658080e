import { describe, expect, it } from 'vitest';
import { findGuideline, listGuidelines } from './catalog';
import { searchGuidelines } from './searchGuidelines';

const listIds = (query, filter?) => searchGuidelines(query, filter).map(({ guideline }) => guideline.id);

describe('findGuideline', () => {
  it('finds every guideline by its own id', () => {
    expect(listGuidelines().map(({ id }) => findGuideline(id))).toEqual(listGuidelines());
  });
});

describe('searchGuidelines', () => {
  it('lists the whole catalog for a blank query', () => {
    expect(listIds(' ')).toHaveLength(listGuidelines().length);
  });

  it.each([
    ['protam', 'sts-anticoagulation-2018'],
    ['activated clot', 'sts-anticoagulation-2018'],
    ['bivalirduin', 'sts-anticoagulation-2018'],
    ['renal', 'sts-aki-2023'],
    ['re-warmi', 'sts-temperature-2015'],
    ['anaemia', 'sts-pbm-2021'],
    ['PaO₂', 'elso-neuro-2024'],
    ['"elso transpo', 'elso-transport-2022'],
  ])('ranks first for %s: %s', (query, expectedId) => {
    expect(listIds(query)[0]).toBe(expectedId);
  });

  it('returns only the key points that match', () => {
    expect(searchGuidelines('txa')[0].matchingKeyPoints).toMatchObject([
      { text: expect.stringContaining('tranexamic') },
    ]);
  });

  it('applies the topic and the society together', () => {
    expect(listIds('', { topic: 'anticoagulation', society: 'ELSO' })).toEqual(['elso-anticoagulation-2021']);
  });

  it('returns nothing when one word has no match', () => {
    expect(listIds('heparin lasagna')).toEqual([]);
  });
});
