import { describe, expect, it } from 'vitest';
import { applyResult, formatTranscript } from './transcript';

function mergeResults(typedText, results) {
  return formatTranscript(results.reduce(applyResult, { committedText: typedText, interimText: '' }));
}

describe('transcript merging', () => {
  it('replaces an interim segment with the next result', () => {
    const results = [
      { text: 'target a', isFinal: false },
      { text: 'Target ACT', isFinal: true },
    ];

    expect(mergeResults('', results)).toBe('Target ACT');
  });

  it('appends the segment that follows a final one', () => {
    const results = [
      { text: 'Target ACT', isFinal: true },
      { text: ' on bypass', isFinal: false },
    ];

    expect(mergeResults('', results)).toBe('Target ACT on bypass');
  });

  it.each([
    ['Adult', 'on ECMO', 'Adult on ECMO'],
    ['Adult ', 'on ECMO', 'Adult on ECMO'],
    ['Adult\n', 'on ECMO', 'Adult\non ECMO'],
    ['On ECMO', '?', 'On ECMO?'],
    ['Dose 2', '.5 mg', 'Dose 2 .5 mg'],
  ])('joins typed %j and spoken %j as %j', (typedText, text, expected) => {
    expect(mergeResults(typedText, [{ text, isFinal: true }])).toBe(expected);
  });
});
