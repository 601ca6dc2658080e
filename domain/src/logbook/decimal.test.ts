import { describe, expect, it } from 'vitest';
import { parseDecimal } from './decimal';

describe('parseDecimal', () => {
  it.each([
    ['28,5', 28.5],
    ['28.5', 28.5],
    [' 95 ', 95],
    ['28.', 28],
    ['.5', 0.5],
    ['-3', -3],
  ])('parses %j as %d', (text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
  });

  it.each(['', ' ', '.', '28abc', '0x1F', '1e2', 'Infinity', '1,2,3', '2 8'])(
    'returns NaN for %j',
    (text) => {
      expect(parseDecimal(text)).toBeNaN();
    },
  );
});
