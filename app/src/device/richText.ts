export type RichTextAdapter = Record<never, never>;
