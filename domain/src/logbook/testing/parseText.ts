import { parseCaseFile } from '../caseFile/parseCaseFile';
import { TODAY } from './createCase';

export const DEFAULT_ANSWERS = { defaultProcedureType: 'CPB', defaultRole: 'primary' };

export function parseText(text, options = {}) {
  return parseCaseFile(new TextEncoder().encode(text), { today: TODAY, ...options });
}

export function parseLines(lines, options = DEFAULT_ANSWERS) {
  return parseText(lines.join('\r\n'), options);
}

/** Parses a file with a valid date and one more column. */
export function parseColumn(header, cell) {
  return parseLines([`Date,"${header}"`, `2026-03-31,"${cell}"`]);
}
