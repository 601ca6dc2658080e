import { listCitedSources } from '@primed/domain';
import { describe, expect, it } from 'vitest';
import { renumberMarkers } from './citationNumbers';
import { buildAnswer } from './testing/answerFixtures';

describe('renumberMarkers with sources 2 and 5', () => {
  it.each([
    ['a [5]. b [2], c [5]', 'a [1]. b [2], c [1]'],
    ['a [5] b [2][5]', 'a [1] b [1][2]'],
    ['a [2, 5] [2].', 'a [1][2].'],
    ['a [2, 9]', 'a [1][9]'],
    ['a [9] b [2]', 'a [9] b [1]'],
    ['Flow [6-8] L/min at [32-34] °C', 'Flow [6-8] L/min at [32-34] °C'],
    ['a [2].5 mg', 'a [1].5 mg'],
  ])('rewrites %j as %j', (text, expectedText) => {
    expect(renumberMarkers(text, listCitedSources(text, buildAnswer().sources))).toBe(expectedText);
  });
});
