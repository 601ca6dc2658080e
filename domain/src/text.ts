const RECORD_NUMBER_PATTERN = /\p{Nd}{7}/u;

// With the u flag, a valid surrogate pair is one code point, so the range matches lone surrogates only.
const UNSTORABLE_CHARACTER_PATTERN = /[\0\uD800-\uDFFF]/gu;

/** Returns true if `text` has 7 or more consecutive digits, the shape of a medical record number. */
export function containsRecordNumber(text: string): boolean {
  return RECORD_NUMBER_PATTERN.test(text);
}

/** Removes NUL and lone surrogates, which PostgreSQL rejects. */
export function removeUnstorableCharacters(text: string): string {
  return text.replace(UNSTORABLE_CHARACTER_PATTERN, '');
}

/** Cuts `text` to at most `maxLength` UTF-16 code units without splitting a surrogate pair. */
export function truncateText(text: string, maxLength: number): string {
  return removeUnstorableCharacters(text.slice(0, maxLength));
}

export function collapseWhitespace(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}
