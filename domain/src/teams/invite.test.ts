import { describe, expect, it } from 'vitest';
import { formatInviteCode, normalizeInviteCode } from './invite';

describe('normalizeInviteCode', () => {
  it.each(['7KQM4XRD', '7kqm4xrd', ' 7KQM 4XRD\n', '7kqm-4xrd', '7KQM\u20134XRD', '7KQM\u00a04XRD'])(
    'converts %j to 7KQM4XRD',
    (input) => {
      expect(normalizeInviteCode(input)).toBe('7KQM4XRD');
    },
  );
});

describe('formatInviteCode', () => {
  it('splits a code into two groups of four', () => {
    expect(formatInviteCode('7KQM4XRD')).toBe('7KQM 4XRD');
  });
});
