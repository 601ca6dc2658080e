const PLAIN_CHARACTERS = '0123456789+-−=()';
const SUPERSCRIPT_CHARACTERS = '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻⁼⁽⁾';
const SUBSCRIPT_CHARACTERS = '₀₁₂₃₄₅₆₇₈₉₊₋₋₌₍₎';

// Ordinal suffixes and symbols read the same on the baseline.
const NON_EXPONENT_PATTERN = /^(st|nd|rd|th|[^\p{L}\p{N}]*)$/u;

/** Writes raised `text` without markup: "9" becomes "⁹", and "0.725" becomes "^(0.725)". */
export function formatSuperscript(text: string): string {
  return (
    mapCharacters(text, SUPERSCRIPT_CHARACTERS) ?? (NON_EXPONENT_PATTERN.test(text) ? text : `^(${text})`)
  );
}

/** Writes lowered `text` without markup: "2" becomes "₂", "1/2" becomes "_(1/2)", and "max" stays. */
export function formatSubscript(text: string): string {
  return mapCharacters(text, SUBSCRIPT_CHARACTERS) ?? (/\d/.test(text) ? `_(${text})` : text);
}

/** Returns null if a character of `text` has no counterpart in `targetCharacters`. */
function mapCharacters(text: string, targetCharacters: string): string | null {
  const characters = [...text].map((character) =>
    /\s/.test(character) ? character : targetCharacters[PLAIN_CHARACTERS.indexOf(character)],
  );
  return characters.includes(undefined) ? null : characters.join('');
}
