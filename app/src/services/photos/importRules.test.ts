import { describe, expect, it } from 'vitest';
import { getResizeTarget, selectConversion } from './importRules';

const HEADERS = {
  JPEG: '\xFF\xD8\xFF\xE1',
  HEIC: '\0\0\0\x18ftypheic',
  '10-bit HEIC': '\0\0\0\x18ftypheix',
  PNG: '\x89PNG\r\n\x1A\n',
  GIF: 'GIF89a',
  PDF: '%PDF-1.7',
  MP4: '\0\0\0\x18ftypmp42',
  empty: '',
};

function selectConversionOf(type, purpose) {
  return selectConversion(Buffer.from(HEADERS[type], 'latin1'), purpose);
}

describe('selectConversion', () => {
  it.each(['JPEG', 'HEIC', '10-bit HEIC'])('encodes %s for a question as a JPEG of 1,600 pixels', (type) => {
    expect(selectConversionOf(type, 'question')).toEqual({ format: 'jpeg', maxSidePixels: 1600 });
  });

  it.each(['PNG', 'GIF', 'PDF', 'MP4', 'empty'])('rejects %s content for a question', (type) => {
    expect(selectConversionOf(type, 'question')).toBeUndefined();
  });

  it.each([
    ['JPEG', 'jpeg'],
    ['HEIC', 'jpeg'],
    ['PNG', 'png'],
  ])('encodes a %s document as %s', (type, format) => {
    expect(selectConversionOf(type, 'document')).toMatchObject({ format });
  });

  it.each(['GIF', 'MP4', 'empty'])('rejects %s content for a document', (type) => {
    expect(selectConversionOf(type, 'document')).toBeUndefined();
  });
});

describe('getResizeTarget', () => {
  it.each([
    [3024, 4032, { height: 1600 }],
    [4032, 3024, { width: 1600 }],
    [1601, 1601, { width: 1600 }],
    [1600, 1200, null],
    [640, 480, null],
  ])('for %i×%i returns %j', (width, height, expected) => {
    expect(getResizeTarget({ width, height }, 1600)).toEqual(expected);
  });

  it('limits the pixel count of an image without a side limit', () => {
    expect(getResizeTarget({ width: 4000, height: 16_000 }, Infinity)).toEqual({ height: 8000 });
  });
});
