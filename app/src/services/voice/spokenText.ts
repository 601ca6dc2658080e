import { collapseWhitespace } from '@primed/domain';
import { t } from '../../localization/i18n';

const WORDS = t('voice.spoken', { returnObjects: true });
const UNITS: Record<string, readonly [singular: string, plural: string]> = WORDS.units;

// Longest first, so that "mm Hg" is not matched as "mm".
const UNIT = `(?:${Object.keys(UNITS)
  .sort((first, second) => second.length - first.length)
  .join('|')})(?![A-Za-z0-9])`;
const NUMBER = String.raw`\d*\.?\d+(?:,\d{3})*`;

const QUANTITY_PATTERN = new RegExp(`(${NUMBER}) ?(${UNIT})`, 'g');
const NUMERATOR_PATTERN = new RegExp(`(^|[ (])(${UNIT})(?=/${UNIT})`, 'g');
const DENOMINATOR_PATTERN = new RegExp(`/(${UNIT})`, 'g');
const RANGE_PATTERN = new RegExp(
  String.raw`(\d(?: ?(?:%|${UNIT}))?)(?:[-~]| ?– ?| [-~] )(?=[-−]?\.?\d)`,
  'g',
);
const SUBTRACTION_PATTERN = / [-–] /g;
const NEGATIVE_SIGN_PATTERN = /(^|[ (])[-–](?=\.?\d)/g;
const MULTIPLICATION_PATTERN = /([\w)]) ?\* ?(?=[\w(])|(\d) ?x ?(?=\d)/g;
const RATIO_PATTERN = /\b(\d{1,2}):(?=(?:\d|\d{3,})\b)/g;
const EXPONENT_PATTERN = /(\d)(?:\^(-?\d+)|(⁻?[⁰¹²³⁴-⁹]+))/g;

// A synthesizer reads these as words: "act", "map", "pack-o-two".
const INITIALISM_PATTERN = /\b(?:ACT|MAP|aPTT|IABP|VA|VV|Xa|(?:Fi|Fd|Pa|Pv|Sa|Sp|Sv|Scv|rS|[pPDV])C?O2i?)\b/g;

/** Rewrites plain `text` as sentences in which ranges, operators and units are words. */
export function toSpokenText(text: string): string {
  return text
    .split('\n')
    .map((line) => collapseWhitespace(expandNotation(line.replace(/^\s*[-•] /, ''))))
    .filter(Boolean)
    .map((line) => (/[.,:;?!]$/.test(line) ? line : `${line}.`))
    .join(' ');
}

function expandNotation(line: string): string {
  // NFKC turns superscripts and subscripts into plain digits, so exponents are expanded before it.
  const normalizedLine = line
    .replace(EXPONENT_PATTERN, `$1 ${WORDS.power} $2$3`)
    .normalize('NFKC')
    .replace(/m\^(?=[23])/g, 'm')
    .replace(/[‐‒]/g, '-');
  return expandUnits(expandOperators(normalizedLine))
    .replace(INITIALISM_PATTERN, (initialism) => [...initialism.toUpperCase()].join(' '))
    .replace(/ +(?=[.,;:)](?!\d))/g, '');
}

function expandOperators(line: string): string {
  // A spaced dash is a subtraction in a formula, and otherwise a range or a pause.
  let text = line.includes('=') ? line.replace(SUBTRACTION_PATTERN, ` ${WORDS.minus} `) : line;
  text = text
    .replace(RANGE_PATTERN, `$1 ${WORDS.range} `)
    .replace(RATIO_PATTERN, `$1 ${WORDS.range} `)
    .replace(MULTIPLICATION_PATTERN, `$1$2 ${WORDS.times} `);
  for (const [symbol, words] of Object.entries(WORDS.symbols)) text = text.replaceAll(symbol, ` ${words} `);
  return text.replace(NEGATIVE_SIGN_PATTERN, `$1${WORDS.minus} `);
}

function expandUnits(line: string): string {
  return line
    .replace(QUANTITY_PATTERN, (_match, amount, unit) => `${amount} ${getUnitName(unit, amount !== '1')}`)
    .replace(NUMERATOR_PATTERN, (_match, prefix, unit) => prefix + getUnitName(unit, true))
    .replace(DENOMINATOR_PATTERN, (_match, unit) => ` ${WORDS.per} ${getUnitName(unit, false)}`);
}

function getUnitName(unit: string, isPlural: boolean): string {
  return UNITS[unit]?.[isPlural ? 1 : 0] ?? unit;
}
