import { describe, expect, it } from 'vitest';
import { buildCase } from '../../../testing/caseDatabase';
import { listSuggestions } from './suggestions';

const RECENT_CASES = ['CABG x3', null, 'AVR', 'cabg X3', 'AVR and CABG'].map((operationName) =>
  buildCase({ operationName }),
);

describe('listSuggestions', () => {
  it.each([
    ['lists each recent value once, in its latest spelling', '', ['CABG x3', 'AVR', 'AVR and CABG']],
    ['lists the values that contain the typed text', 'cab', ['CABG x3', 'AVR and CABG']],
    ['lists nothing once a recent value is chosen', 'AVR', []],
    ['lists nothing for a new value', 'Ross', []],
  ])('%s', (_title, typedText, expectedValues) => {
    expect(listSuggestions(RECENT_CASES, 'operationName', typedText)).toEqual(expectedValues);
  });

  it('lists at most eight values', () => {
    const cases = Array.from({ length: 20 }, (_, index) => buildCase({ surgeon: `Surgeon ${index}` }));

    expect(listSuggestions(cases, 'surgeon', '')).toHaveLength(8);
  });
});
