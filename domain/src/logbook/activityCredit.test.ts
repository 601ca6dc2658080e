import { describe, expect, it } from 'vitest';
import { getActivityCredit } from './activityCredit';
import { createCase } from './testing/createCase';

describe('getActivityCredit', () => {
  it.each([
    [{ procedureType: 'CPB' }, 'primary'],
    [{ procedureType: 'ECMO_VA' }, 'primary'],
    [{ procedureType: 'ECMO_VV' }, 'primary'],
    [{ procedureType: 'VAD' }, 'primary'],
    [{ procedureType: 'IABP' }, 'none'],
    [{ role: 'assist' }, 'secondary'],
    [{ role: 'assist', procedureType: 'VAD' }, 'none'],
    [{ role: 'student' }, 'none'],
    [{ isObserved: true }, 'none'],
    [{ isObserved: true, activityCredit: 'secondary' }, 'secondary'],
    [{ activityCredit: 'none' }, 'none'],
  ])('for %j returns %s', (overrides, expected) => {
    expect(getActivityCredit(createCase(overrides))).toBe(expected);
  });
});
