import type { sources } from '../../localization/en/sources';
import { t } from '../../localization/i18n';

// Applied in order: an earlier pattern consumes symbols that a later one would misread.
const SYMBOL_PATTERNS: [RegExp, keyof typeof sources.speech][] = [
  [/→|->/g, 'to'],
  [/≥|>=/g, 'atLeast'],
  [/≤|<=/g, 'atMost'],
  [/>/g, 'greaterThan'],
  [/</g, 'lessThan'],
  [/±|\+\/-/g, 'plusOrMinus'],
  [/(?<=m)²/g, 'squared'],
  [/\^|\*\*|(?<=\d)(?=[⁻⁰¹²³⁴-⁹])/g, 'power'],
  [/(?<=\d)(?:-| ?[–~] ?)(?=\d)/g, 'to'],
  [/[~≈]/g, 'about'],
  [/(?<![\p{L}\p{N}%])[-⁻](?=\p{N})|−/gu, 'minus'],
  [/×|(?<=[\w)])(?:\*| \* )(?=[\w(])/g, 'times'],
  [/\/(?=(?:min|h|hr|hour|day|kg|[dm]?L|m)\b)/g, 'per'],
  [/°C/g, 'celsius'],
];

/** Replaces the symbols that speech engines skip or misread, so that "<400" is never spoken as "400". */
export function spellOutSymbols(text: string): string {
  return SYMBOL_PATTERNS.reduce(
    (result, [pattern, key]) => result.replace(pattern, ` ${t(`sources.speech.${key}`)} `),
    text,
  )
    .replace(/[⁰¹²³⁴-⁹₀-₉]/g, (digit) => digit.normalize('NFKC'))
    .replace(/ +/g, ' ')
    .replace(/^ | $| (?=[.,;:)](?!\d))/gm, '');
}
