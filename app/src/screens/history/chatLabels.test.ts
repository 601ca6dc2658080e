import { afterEach, describe, expect, it, vi } from 'vitest';
import { createPreview, formatChatTime, formatSectionTitle } from './chatLabels';

describe('the labels of a chat’s date', () => {
  afterEach(() => void vi.useRealTimers());

  it.each([
    ['2027-01-07T23:59', 'Yesterday', 'Thu'],
    ['2027-01-02T08:00', 'Past week', 'Sat'],
    ['2027-01-01T23:00', 'January 2027', 'Jan 1'],
  ])('places %s under "%s" as "%s" on January 8', (localTime, expectedSection, expectedTime) => {
    vi.setSystemTime('2027-01-08T00:05');
    const time = Date.parse(localTime);

    expect([formatSectionTitle(time), formatChatTime(time)]).toEqual([expectedSection, expectedTime]);
  });
});

describe('createPreview', () => {
  const MARKDOWN = '**Keep the ACT >480 s.** [1]\n\nReverse with *protamine*. [2]';

  it('returns the first paragraph without markup or citation markers', () => {
    expect(createPreview(MARKDOWN, '')).toBe('Keep the ACT >480 s.');
  });

  it('returns the paragraph that matches the search', () => {
    expect(createPreview(MARKDOWN, 'protam')).toBe('Reverse with protamine.');
  });
});
