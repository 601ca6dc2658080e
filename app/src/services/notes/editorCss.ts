import type { Theme } from '../../constants/theme';
import { MAX_FONT_SCALE, TEXT_VARIANTS } from '../../constants/typography';

export const EDITOR_MARGIN = 20;

const FONT_FAMILY = 'NoteInter';
// Below the limit on the number of arguments of a call.
const BYTES_PER_CHUNK = 8192;

/** Builds the editor's style sheet. Selectors start with `#root`, which outranks TenTap's own rules. */
export function buildEditorCss({ colors, dark }: Theme, fontScale: number): string {
  const { fontSize, lineHeight } = TEXT_VARIANTS.body;
  const taskItem = '#root ul[data-type="taskList"] > li';
  return `
    html {
      color-scheme: ${dark ? 'dark' : 'light'};
      background: ${colors.background};
      color: ${colors.text};
      font: ${fontSize * Math.min(fontScale, MAX_FONT_SCALE)}px / ${lineHeight / fontSize} ${FONT_FAMILY}, system-ui, sans-serif;
      font-variant-ligatures: no-contextual;
      -webkit-text-size-adjust: none;
      -webkit-tap-highlight-color: transparent;
    }
    #root .ProseMirror { box-sizing: border-box; padding: 4px ${EDITOR_MARGIN}px 0; caret-color: ${colors.primary}; }
    #root .ProseMirror > :first-child { margin-top: 0; }
    #root .ProseMirror > :last-child { margin-bottom: 0; padding-bottom: 32px; }
    #root p { margin: 0 0 0.6rem; }
    #root strong { font-weight: 600; }
    #root :is(h1, h2, h3, h4, h5, h6) { margin: 1rem 0 0.5rem; font-size: 1rem; font-weight: 600; line-height: 1.3; }
    #root h1 { font-size: 1.4rem; }
    #root h2 { font-size: 1.2rem; }
    #root :is(ul, ol) { margin: 0 0 0.6rem; padding-left: 1.4rem; }
    #root ol { padding-left: 1.8rem; }
    #root li p { margin: 0 0 0.3rem; }
    #root a { color: ${colors.accent}; }
    #root code { background: ${colors.surfaceVariant}; color: inherit; }
    #root blockquote { margin: 0 0 0.6rem; border-color: ${colors.primary}; color: ${colors.textSecondary}; }
    #root .is-editor-empty:first-child::before { color: ${colors.textSecondary}; }
    #root .highlight-background { background: ${colors.accentContainer}; }
    #root ul[data-type="taskList"] { padding: 0; }
    ${taskItem} > label { margin: 0 0 0 -12px; padding: 12px; line-height: 0; }
    ${taskItem} > label > input { width: 1.34rem; height: 1.34rem; margin: 0; padding: 0; border-color: ${colors.textSecondary}; background: none; accent-color: ${colors.primary}; }
    ${taskItem} > div { min-width: 0; padding-top: 11px; }
    ${taskItem}[data-checked="true"] > div > p { color: ${colors.textSecondary}; }
  `;
}

/** Embeds `fontFile` in a rule, because the WebView cannot use the fonts that the app has loaded. */
export function buildFontFaceCss(fontFile: Uint8Array, weight: number): string {
  let binaryText = '';
  for (let offset = 0; offset < fontFile.length; offset += BYTES_PER_CHUNK)
    binaryText += String.fromCharCode(...fontFile.subarray(offset, offset + BYTES_PER_CHUNK));
  return `@font-face { font-family: ${FONT_FAMILY}; font-weight: ${weight}; src: url(data:font/ttf;base64,${btoa(binaryText)}); }`;
}
