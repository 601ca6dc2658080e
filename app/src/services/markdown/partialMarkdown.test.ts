import { describe, expect, it } from 'vitest';
import { closeOpenMarkup, hidePendingMarkup } from './partialMarkdown';

describe('closeOpenMarkup', () => {
  it.each([
    ['**Keep the ', '**Keep the**'],
    ['**Done** and **more', '**Done** and **more**'],
    ['```\n2*3', '```\n2*3\n```'],
    ['10**9', '10**9'],
    ['2 ** 3', '2 ** 3'],
    ['Over 480 [4', 'Over 480 [4'],
  ])('converts %j to %j', (markdown, expectedMarkdown) => {
    expect(closeOpenMarkup(markdown)).toBe(expectedMarkdown);
  });
});

describe('hidePendingMarkup', () => {
  it.each([
    ['Over 480 [1, ', 'Over 480'],
    ['Use **', 'Use'],
    ['**Done*', '**Done**'],
    ['**Done**', '**Done**'],
    ['Limits\n\n| A | B', 'Limits'],
    ['Limits\n\n| A | B |\n| -', 'Limits'],
    ['| A | B |\n| - | - |\n| 1', '| A | B |\n| - | - |\n| 1'],
  ])('converts %j to %j', (markdown, expectedMarkdown) => {
    expect(hidePendingMarkup(markdown)).toBe(expectedMarkdown);
  });
});
