import { expect, it } from 'vitest';
import { normalizeLinkUrl } from './linkUrl';

it.each([
  ['example.test/Page', 'https://example.test/Page'],
  ['Http://example.test/Page', 'http://example.test/Page'],
  ['tel:5550100', 'tel:5550100'],
  ['javascript:run()', 'https://javascript:run()'],
])('normalizeLinkUrl converts %s to %s', (address, expectedUrl) => {
  expect(normalizeLinkUrl(address)).toBe(expectedUrl);
});
