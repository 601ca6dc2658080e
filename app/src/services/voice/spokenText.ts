import { collapseWhitespace } from '@primed/domain';
import { t } from '../../localization/i18n';

const WORDS = t('voice.spoken', { returnObjects: true });
const UNITS: Record<string, readonly [singular: string, plural: string]> = WORDS.units;

// Longest first, so that "mm Hg" is not matched as "mm".
const UNIT = `(?:${Object.keys(UNITS)
  .sort((first, second) => second.length - first.length)
  .join('|')})(?![A-Za-z0-9])`;
const NUMBER = String.raw`\.?\d+(?:[.,]\d+)*`;

const QUANTITY_PATTERN = new RegExp(`(${NUMBER}) ?(${UNIT})`, 'g');
const NUMERATOR_PATTERN = new RegExp(`(^|[ (])(${UNIT})(?=/${UNIT})`, 'g');
const DENOMINATOR_PATTERN = new RegExp(`/(${UNIT})`, 'g');
const PER_QUANTITY_PATTERN = new RegExp(`([A-Za-z])/(?=${NUMBER} ?${UNIT})`, 'g');
const RANGE_PATTERN = new RegExp(`(\\d(?: ?(?:%|${UNIT}))?)(?:[-–~]| [-–~] )(?=[-−]?\\.?\\d)`, 'g');
// In a formula, a spaced dash before "=" or before a name is a subtraction. Elsewhere it is a range or a pause.
const SUBTRACTION_PATTERN = / [-–] (?=[\d. ]*=|[A-Za-z(])/g;
const NEGATIVE_SIGN_PATTERN = /(^|[ (:,/[])[-–](?=\.?\d)/g;
const MULTIPLICATION_PATTERN = /([\w)]) ?\* ?(?=[\w(])|(\d) ?x ?(?=\d)/g;
const RATIO_PATTERN = /(\d):(?=\d)/g;
const EXPONENT_PATTERN = /(\d)(?:(?:\^|\*\*)(-?\d+)|(⁻?[⁰¹²³⁴-⁹]+))/g;
const INVERSE_UNIT_PATTERN = /(?: ?[·⋅] ?| )([A-Za-z]+)⁻(?:¹|(²))/g;

// ISO dates, times of day, decades and fractions resemble ranges, ratios and units, but need no rewriting.
const VERBATIM_PATTERN =
  /(\b\d{4}-\d\d-\d\d\b|\b\d\d:\d\d\b|\b\d:\d\d ?[ap]\.?m\b|\b(?:19|20)\d0s\b|[¼-¾⅐-⅞])/i;

// A synthesizer reads these as words: "act", "map", "pack-o-two".
const INITIALISM_PATTERN = /\b(?:ACT|MAP|aPTT|IABP|VA|VV|Xa|(?:Fi|Fd|Pa|Pv|Sa|Sp|Sv|Scv|rS|[pPDV])C?O2i?)\b/g;

/** Rewrites plain `text` as sentences in which ranges, operators and units are words. */
export function toSpokenText(text: string): string {
  return text
    .split('\n')
    .map((line) => expandLine(line.replace(/^\s*[-•] /, '')))
    .filter(Boolean)
    .map((line) => (/[.,:;?!]$/.test(line) ? line : `${line}.`))
    .join(' ');
}

function expandLine(line: string): string {
  const parts = line.split(VERBATIM_PATTERN);
  return collapseWhitespace(
    parts.map((part) => (VERBATIM_PATTERN.test(part) ? part : expandNotation(part))).join(''),
  );
}

function expandNotation(line: string): string {
  // NFKC turns superscripts and subscripts into plain digits, so exponents are expanded before it.
  const normalizedLine = line
    .replace(EXPONENT_PATTERN, `$1 ${WORDS.power} $2$3`)
    .replace(INVERSE_UNIT_PATTERN, '/$1$2')
    .normalize('NFKC')
    .replace(/m\^(?=[23])/g, 'm')
    .replaceAll('^', ` ${WORDS.power} `)
    .replace(/[‐‒]/g, '-');
  return expandUnits(expandOperators(normalizedLine))
    .replace(INITIALISM_PATTERN, (initialism) => [...initialism.toUpperCase()].join(' '))
    .replace(/ +(?=[.,;:)](?!\d))/g, '');
}

function expandOperators(line: string): string {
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
    .replace(PER_QUANTITY_PATTERN, `$1 ${WORDS.per} `)
    .replace(QUANTITY_PATTERN, (_match, amount, unit) => `${amount} ${getUnitName(unit, amount !== '1')}`)
    .replace(NUMERATOR_PATTERN, (_match, prefix, unit) => prefix + getUnitName(unit, true))
    .replace(DENOMINATOR_PATTERN, (_match, unit) => ` ${WORDS.per} ${getUnitName(unit, false)}`);
}

function getUnitName(unit: string, isPlural: boolean): string {
  return UNITS[unit]?.[isPlural ? 1 : 0] ?? unit;
}
