import { describe, expect, it } from 'vitest';
import { buildFileName } from './fileNames';

describe('buildFileName', () => {
  it.each([
    ['IMG_0001.HEIC', 'image/jpeg', 'IMG_0001.jpg'],
    ['Manual v2.1', 'application/pdf', 'Manual v2.1.pdf'],
    ['3/8" line: setup', 'image/png', '3 8 line setup.png'],
    ['../../notes', 'application/pdf', 'notes.pdf'],
    ['???', 'application/pdf', 'Document.pdf'],
  ] as const)('turns %j of type %s into %j', (title, mimeType, expected) => {
    expect(buildFileName(title, mimeType)).toBe(expected);
  });

  it('keeps a long title within 255 bytes', () => {
    expect(Buffer.byteLength(buildFileName('心'.repeat(200), 'application/pdf'))).toBeLessThanOrEqual(255);
  });
});
