import type { RichTextAdapter } from '../richText';

export const nativeRichText: RichTextAdapter = {};
