import { stemmer } from 'stemmer';

/** In capitals among lowercase text these are acronyms. Otherwise they are stop words. */
const EXPANSION_BY_ACRONYM: Record<string, string> = {
  AS: 'aortic stenosis',
  AT: 'antithrombin',
  NO: 'nitric oxide',
};

/** Applied to questions and documents alike, so a result only has to be consistent, not a real word. */
const SPELLING_RULES: [RegExp, string][] = [
  [/[ao]e(?=..)/g, 'e'],
  [/(...[iy])s(e|es|ed|er|ers|ing|ation|ations)$/, '$1z$2'],
  [/(...)our(s|ed|ing)?$/, '$1or$2'],
  [/([tb])re(s?)$/, '$1er$2'],
  [/sulph/, 'sulf'],
];

// Compiled at run time: in a literal each Unicode property adds 6 KB of Hermes bytecode.
const WORD_PATTERN = new RegExp(String.raw`\d+(\.\d+)?|\p{L}[\p{L}\d]*`, 'gu');

/** Dictation writes small numbers as words. Each word's index is its value. */
const NUMBER_WORDS = 'zero one two three four five six seven eight nine ten'.split(' ');

const MAX_CACHED_WORD_COUNT = 50_000;

const DETACHED_PREFIX_PATTERN =
  /\b(re|de|anti|hyper|hypo|micro|ultra|ha?emo|veno|thrombo|vaso|neuro)[-\u2010-\u2013 ](?=[a-z]{2})/g;

/** Splits `text` into lowercase words in American spelling, without accents, subscripts or prefix hyphens. */
export function splitWords(text: string): string[] {
  const expandedText = /[a-z]/.test(text)
    ? text.replace(/\b[A-Z]{2}\b/g, (word) => EXPANSION_BY_ACRONYM[word] ?? word)
    : text;
  const words = expandedText
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|['’](s|t|re|ve|ll|d|m)\b/g, '')
    .replace(DETACHED_PREFIX_PATTERN, '$1')
    .match(WORD_PATTERN);
  return (words ?? []).map(normalizeWord);
}

const normalizeWord = memoizeByWord((word) => {
  if (NUMBER_WORDS.includes(word)) return String(NUMBER_WORDS.indexOf(word));
  if (word.length < 5) return word;
  return SPELLING_RULES.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    word,
  );
});

export const stemWord = memoizeByWord((word) => {
  // The Porter stemmer reduces "oxygenator" to "oxygen", and reads the S of an acronym as a plural.
  if (word.startsWith('oxygenator')) return 'oxygenator';
  return word.length <= 3 ? word : stemmer(word);
});

function memoizeByWord(convertWord: (word: string) => string): (word: string) => string {
  const resultByWord = new Map<string, string>();
  return (word) => {
    let result = resultByWord.get(word);
    if (result === undefined) {
      if (resultByWord.size === MAX_CACHED_WORD_COUNT) resultByWord.clear();
      result = convertWord(word);
      resultByWord.set(word, result);
    }
    return result;
  };
}
