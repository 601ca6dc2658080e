import { decode } from 'html-entities';

const BASELINE_CHARACTERS = '0123456789+-−=()';
const SUPERSCRIPT_CHARACTERS = '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻⁼⁽⁾';
const SUBSCRIPT_CHARACTERS = '₀₁₂₃₄₅₆₇₈₉₊₋₋₌₍₎';

/** Converts `<br>`, `<sup>`, `<sub>` and entities to Unicode text. Every other tag stays as written. */
export function decodeInlineHtml(html: string): string {
  const text = html
    .replace(/ ?<br ?\/?>[ \n]?/gi, '\n')
    .replace(/<sup>([^<]+)<\/sup>/gi, (_match, content: string) => formatSuperscript(content))
    .replace(/<sub>([^<]+)<\/sub>/gi, (_match, content: string) => formatSubscript(content));
  return decodeEntities(text);
}

function formatSuperscript(content: string): string {
  const isOrdinalOrCitation = /^(?:st|nd|rd|th|\[.+\])$/.test(content);
  return isOrdinalOrCitation ? content : (mapCharacters(content, SUPERSCRIPT_CHARACTERS) ?? `^(${content})`);
}

function formatSubscript(content: string): string {
  const isWord = /^[a-z]+$/i.test(content);
  return isWord ? content : (mapCharacters(content, SUBSCRIPT_CHARACTERS) ?? `_(${content})`);
}

/** Returns undefined if a character of `content` has no equivalent in `alphabet`. */
function mapCharacters(content: string, alphabet: string): string | undefined {
  const characters = [...decodeEntities(content)].map(
    (character) => alphabet[BASELINE_CHARACTERS.indexOf(character)],
  );
  return characters.includes(undefined) ? undefined : characters.join('');
}

function decodeEntities(text: string): string {
  // The strict scope requires the semicolon, so "flow&times" is not read as "flow×".
  return decode(text, { scope: 'strict' });
}
