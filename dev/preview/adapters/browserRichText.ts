import type { RichTextAdapter } from '@primed/app/src/device/richText';

export const browserRichText: RichTextAdapter = {};
