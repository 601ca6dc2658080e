import { describe, expect, it } from 'vitest';
import { isReviewOverdue, sharedItemContentSchema } from './sharedItem';

describe('sharedItemContentSchema', () => {
  const first = { id: 'a', text: 'Circuit de-aired', order: 0 };
  const second = { id: 'b', text: 'Sensors armed', order: 1 };

  it('sorts checklist items by order', () => {
    const content = sharedItemContentSchema.parse({ title: 'Setup', body: '', items: [second, first] });

    expect(content.items).toEqual([first, second]);
  });

  it('rejects checklist items with the same id', () => {
    const result = sharedItemContentSchema.safeParse({ title: 'Setup', body: '', items: [first, first] });

    expect(result.error.issues[0].message).toBe('id_duplicated');
  });
});

describe('isReviewOverdue', () => {
  it.each([
    ['2027-01-07', true],
    ['2027-01-08', false],
    [null, false],
  ])('on 2027-01-08, for reviewDueDate %s returns %s', (reviewDueDate, expected) => {
    expect(isReviewOverdue(reviewDueDate, '2027-01-08')).toBe(expected);
  });
});
