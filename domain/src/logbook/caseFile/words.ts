// No header or label is longer. Matching a cell of megabytes overflows the regular expression stack.
const MAX_LABEL_LENGTH = 200;

/** Splits the start of `text` into lowercase words and digit runs, without accents or punctuation. */
export function splitWords(text: string): string[] {
  const foldedText = text
    .slice(0, MAX_LABEL_LENGTH)
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
  return foldedText.match(/\d+|\p{L}+/gu) ?? [];
}

/** Inverts a table of space-separated aliases into a map from alias to value. */
export function createAliasMap<Value extends string>(
  aliasesByValue: Record<Value, string>,
): Map<string, Value> {
  const entries = Object.entries(aliasesByValue) as [Value, string][];
  return new Map(entries.flatMap(([value, aliases]) => aliases.split(' ').map((alias) => [alias, value])));
}
