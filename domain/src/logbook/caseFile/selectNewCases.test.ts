import { describe, expect, it } from 'vitest';
import { createCase } from '../testing/createCase';
import { selectNewCases } from './selectNewCases';

describe('selectNewCases', () => {
  it.each([
    [2, 0, 2],
    [2, 1, 1],
    [2, 2, 0],
    [1, 2, 0],
  ])('of %i identical cases with %i stored selects %i', (importedCount, existingCount, expected) => {
    const newCases = selectNewCases(
      Array(importedCount).fill(createCase()),
      Array(existingCount).fill(createCase()),
    );

    expect(newCases).toHaveLength(expected);
  });

  it('ignores the id and timestamps of a stored case', () => {
    const storedCase = { id: 'a', createdAt: '2026-04-01T00:00:00Z', ...createCase() };

    expect(selectNewCases([createCase()], [storedCase])).toEqual([]);
  });

  it('selects a case that differs in one field', () => {
    const changedCase = createCase({ cpbMinutes: 0 });

    expect(selectNewCases([changedCase, createCase()], [createCase()])).toEqual([changedCase]);
  });
});
