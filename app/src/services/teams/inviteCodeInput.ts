import { INVITE_CODE_ALPHABET, INVITE_CODE_LENGTH, normalizeInviteCode } from '@primed/domain';

const CODE_GROUP = `[${INVITE_CODE_ALPHABET}]{${INVITE_CODE_LENGTH / 2}}`;
const CODE_PATTERN = new RegExp(`\\b${CODE_GROUP}[ -]?${CODE_GROUP}\\b`, 'g');

/** Returns the normalized code, possibly incomplete, in typed text or in a pasted invitation. */
export function extractInviteCode(text: string): string {
  // The last match, because a team name in capitals can look like a code and precedes it in an invitation.
  const codeText = text.match(CODE_PATTERN)?.at(-1) ?? text;
  return normalizeInviteCode(codeText)
    .replace(/[^A-Z0-9]/g, '')
    .slice(0, INVITE_CODE_LENGTH);
}

/** Returns true if `code` has a look-alike character that no invite contains. */
export function hasExcludedCharacter(code: string): boolean {
  return [...code].some((character) => !INVITE_CODE_ALPHABET.includes(character));
}
