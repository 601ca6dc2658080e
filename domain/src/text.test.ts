import { describe, expect, it } from 'vitest';
import { containsRecordNumber, removeUnstorableCharacters, truncateText } from './text';

describe('containsRecordNumber', () => {
  it.each([
    ['MRN1234567', true],
    ['１２３４５６７', true],
    ['123456', false],
    ['2027-0108', false],
  ])('for %s returns %s', (text, expected) => {
    expect(containsRecordNumber(text)).toBe(expected);
  });
});

describe('removeUnstorableCharacters', () => {
  it('removes NUL and lone surrogates and keeps surrogate pairs', () => {
    expect(removeUnstorableCharacters('a\0b\uD83Ec🫀')).toBe('abc🫀');
  });
});

describe('truncateText', () => {
  it('drops a surrogate pair that crosses maxLength', () => {
    expect(truncateText('ab🫀', 3)).toBe('ab');
  });
});
