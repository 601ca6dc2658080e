import { MAX_IMAGE_SIDE_PIXELS } from '@primed/domain';
import { filetypemime, register } from 'magic-bytes.js';

/** The number of leading bytes that `selectConversion` needs. */
export const HEADER_LENGTH = 64;

// About 290 dpi for a photographed letter page, so that small print stays legible.
const MAX_DOCUMENT_SIDE_PIXELS = 3200;

// The viewer decodes at full size, and Android crashes on drawing a bitmap of more than 100 MB.
const MAX_PIXEL_COUNT = 16_000_000;

// The library lacks "ftypheix", the signature of a 10-bit HEIC photo.
register('heif', ['0x66', '0x74', '0x79', '0x70', '0x68', '0x65', '0x69', '0x78'], { mime: 'image/heif' }, 4);

export type ImportPurpose = 'question' | 'document';

export interface ImageEncoding {
  format: 'jpeg' | 'png';
  maxSidePixels: number;
}

/** `none` stores the file unchanged. No image has it: re-encoding is what removes EXIF. */
type Conversion = ImageEncoding | 'none';

const QUESTION_PHOTO: ImageEncoding = { format: 'jpeg', maxSidePixels: MAX_IMAGE_SIDE_PIXELS };
const DOCUMENT_PHOTO: ImageEncoding = { format: 'jpeg', maxSidePixels: MAX_DOCUMENT_SIDE_PIXELS };

const CONVERSIONS: Record<ImportPurpose, Record<string, Conversion>> = {
  question: { 'image/jpeg': QUESTION_PHOTO, 'image/heif': QUESTION_PHOTO },
  document: {
    'image/jpeg': DOCUMENT_PHOTO,
    'image/heif': DOCUMENT_PHOTO,
    // A scrolling screenshot is tall and narrow, and would be illegible if its longest side were limited.
    'image/png': { format: 'png', maxSidePixels: Infinity },
    'application/pdf': 'none',
  },
};

/** Returns undefined if `purpose` does not accept the file that starts with `header`. */
export function selectConversion(header: Uint8Array, purpose: ImportPurpose): Conversion | undefined {
  return filetypemime(header)
    .map((mimeType) => CONVERSIONS[purpose][mimeType])
    .find(Boolean);
}

/** Returns the new length of the longer side, or null if the image fits `maxSidePixels` and MAX_PIXEL_COUNT. */
export function getResizeTarget(
  { width, height }: { width: number; height: number },
  maxSidePixels: number,
): { width: number } | { height: number } | null {
  const longerSide = Math.max(width, height);
  const maxLongerSide = Math.min(
    maxSidePixels,
    Math.floor(longerSide * Math.sqrt(MAX_PIXEL_COUNT / (width * height))),
  );
  if (longerSide <= maxLongerSide) return null;
  return width >= height ? { width: maxLongerSide } : { height: maxLongerSide };
}
