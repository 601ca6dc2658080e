import { LIGHT_COLORS } from '../../constants/colors';

export const PAPER_SIZES = ['letter', 'a4'] as const;
export type PaperSize = (typeof PAPER_SIZES)[number];

/** Landscape, in points. */
export const PAPER_DIMENSIONS = {
  letter: { width: 792, height: 612 },
  a4: { width: 842, height: 595 },
} as const;

/**
 * In CSS pixels. Chromium prints a pixel as 0.75 pt and WebKit as 0.8 pt, so the content is laid out for the
 * smallest page of either: the width of US Letter and the height of A4 in WebKit.
 */
export const PAGE = { width: 990, height: 743, margin: 40, headerHeight: 30 } as const;
export const CELL = { fontSize: 11, lineHeight: 14, paddingX: 5, paddingY: 4, borderWidth: 1 } as const;

/** The margins are padding, because expo-print's `margins` option exists on iOS only. */
export function formatStyleSheet(paperSize: PaperSize): string {
  const { width, height } = PAPER_DIMENSIONS[paperSize];
  const { text, textSecondary, accent, accentContainer, outline, primary } = LIGHT_COLORS;
  return `
    @page { size: ${width}pt ${height}pt; margin: 0; }
    * { box-sizing: border-box; margin: 0; }
    body {
      min-width: ${PAGE.width}px; color: ${text}; font: 13px/18px Helvetica, Roboto, Arial, sans-serif;
      overflow-wrap: break-word; -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact;
    }
    section { padding: ${PAGE.margin}px ${PAGE.margin}px 0; }
    section + section { page-break-before: always; }
    header { display: flex; gap: 24px; height: ${PAGE.headerHeight}px; white-space: nowrap; }
    header :first-child { flex: 1; overflow: hidden; text-overflow: ellipsis; }
    header, small { color: ${textSecondary}; font-size: 11px; }
    h1, h2 { color: ${accent}; font-size: 11px; letter-spacing: 0.6px; text-transform: uppercase; }
    h1 { margin-top: 12px; font-size: 13px; }
    h2 { padding-bottom: 5px; border-bottom: 2px solid ${primary}; }
    .author { margin: 4px 0; font-size: 26px; line-height: 32px; font-weight: bold; }
    .figures { display: flex; gap: 32px; margin: 32px 0; }
    .figures > div { flex: 1; }
    .figures p { display: flex; justify-content: space-between; padding: 5px 0; border-bottom: 1px solid ${outline}; }
    .figures small { display: block; padding-top: 5px; }
    .signatures { display: grid; grid-template-columns: 5fr 2fr 5fr; gap: 48px 32px; margin: 52px 0 28px; }
    .signatures small { padding-top: 3px; border-top: 1px solid ${text}; }
    .signatures :nth-child(3) { grid-column: 1; }
    table { width: 100%; border-spacing: 0; table-layout: fixed; }
    th, td {
      padding: ${CELL.paddingY}px ${CELL.paddingX}px; border-bottom: ${CELL.borderWidth}px solid ${outline};
      font-size: ${CELL.fontSize}px; line-height: ${CELL.lineHeight}px; text-align: left; vertical-align: top;
    }
    th { color: ${accent}; background: ${accentContainer}; vertical-align: middle; }
    tr { page-break-inside: avoid; }
    .numeric { text-align: right; }
  `;
}
